import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useAppNavigation } from '../../../shared/navigation';
import { COLUMN_CLASSES, Icon, Text } from '../../../shared/ui';
import { useSignIn } from '../../auth';
import { isPaused, type PausedStatus } from '../domain/syncStatus';
import { useSyncStatus } from '../hooks/useSync';
import { STATUS_DESCRIPTIONS } from './statusDescriptions';

const REASONS: Record<PausedStatus, string> = {
  signedOut: 'ログアウト済みです',
  unauthorized: '再ログインが必要です',
  recordLimitExceeded: '保存の上限に達しました',
};

export function SyncPausedBanner() {
  const status = useSyncStatus();
  const navigation = useAppNavigation();
  const { signIn, isSigningIn } = useSignIn();
  useAnnouncement(
    isPaused(status) ? STATUS_DESCRIPTIONS[status].title : undefined,
  );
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

  return (
    <View className="bg-warning-surface">
      <View className={`${COLUMN_CLASSES} flex-row items-center gap-3 pl-4`}>
        <Icon glyph={CloudOff} color="warning" />
        <View accessible className="flex-1 py-1.5">
          <Text size="sm" isBold color="warning">
            {STATUS_DESCRIPTIONS[status].title}
          </Text>
          <Text size="xs" color="warning">
            {REASONS[status]}
          </Text>
        </View>
        <Pressable
          role="button"
          disabled={isSigningIn}
          onPress={action.onPress}
          className="min-h-12 justify-center px-4 active:opacity-70"
        >
          <Text size="sm" isBold className="underline" color="warning">
            {action.label}
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
