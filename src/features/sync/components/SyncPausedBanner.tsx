import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { COLUMN_CLASSES, Icon, Text } from '../../../shared/ui';
import { useSignIn } from '../../auth';
import { isPaused, type PausedStatus } from '../domain/syncStatus';
import { useSyncStatus } from '../hooks/useSync';
import { STATUS_DESCRIPTIONS } from './statusDescriptions';

// The banner is fixed, so larger text would leave no room for the screen above it.
const MAX_FONT_SCALE = 1.3;

const REASONS: Record<PausedStatus, string> = {
  signedOut: 'ログアウトしています',
  unauthorized: '再ログインが必要です',
  recordLimitExceeded: 'クラウドが満杯です',
};

export function SyncPausedBanner() {
  const status = useSyncStatus();
  const navigation = useAppNavigation();
  const { signIn, isSigningIn } = useSignIn();
  if (!isPaused(status)) {
    return null;
  }
  const action =
    status === 'recordLimitExceeded'
      ? {
          label: 'データ管理',
          onPress: () => navigation.navigate('DataManagement'),
        }
      : { label: 'ログイン', onPress: signIn };
  const textProps = {
    color: 'warning',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View className="bg-warning-surface">
      <View className={`${COLUMN_CLASSES} flex-row items-center gap-3 pl-4`}>
        <Icon glyph={CloudOff} color="warning" />
        <View accessible aria-live="polite" className="flex-1 py-1.5">
          <Text size="sm" isBold {...textProps}>
            {STATUS_DESCRIPTIONS[status].title}
          </Text>
          <Text size="xs" {...textProps}>
            {REASONS[status]}
          </Text>
        </View>
        <Pressable
          role="button"
          disabled={isSigningIn}
          onPress={action.onPress}
          className="min-h-12 justify-center px-4 active:opacity-70"
        >
          <Text size="sm" isBold className="underline" {...textProps}>
            {action.label}
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
