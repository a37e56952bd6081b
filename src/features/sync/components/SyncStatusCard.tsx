import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { useDevice } from '../../../shared/context/device';
import { useStore } from '../../../shared/hooks/useStore';
import { Button, Card, Icon, Text, TONES } from '../../../shared/ui';
import { useSignIn } from '../../auth';
import type { SyncStatus } from '../domain/syncStatus';
import { useManualSync } from '../hooks/useManualSync';
import { useSync, useSyncStatus } from '../hooks/useSync';
import { STATUS_DESCRIPTIONS } from './statusDescriptions';

const SIGN_IN_STATUSES: SyncStatus[] = ['guest', 'signedOut', 'unauthorized'];

function LastSyncTime() {
  const { clock } = useDevice();
  const { lastSyncAt } = useStore(useSync().state);
  const time = lastSyncAt
    ? formatInTimeZone(lastSyncAt, clock.getTimeZone(), 'M月d日 H:mm')
    : 'まだありません';
  return (
    <Text size="xs" color="muted-foreground">
      最終同期：{time}
    </Text>
  );
}

/** The sync status, the last sync time and the action that fits the status. */
export function SyncStatusCard() {
  const status = useSyncStatus();
  const { signIn, isSigningIn } = useSignIn();
  const { startSync, isSyncing } = useManualSync();
  const { icon, tone, title, message } = STATUS_DESCRIPTIONS[status];
  const { surfaceClass, color } = TONES[tone];
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <View className={`rounded-lg p-2 ${surfaceClass}`}>
          <Icon glyph={icon} color={color} />
        </View>
        <View className="flex-1">
          <Text isBold>{title}</Text>
          {status !== 'guest' && <LastSyncTime />}
        </View>
      </View>
      <Text size="sm" color="muted-foreground">
        {message}
      </Text>
      {SIGN_IN_STATUSES.includes(status) ? (
        <Button
          label="ログイン"
          variant="secondary"
          icon={LogIn}
          isBusy={isSigningIn}
          onPress={signIn}
        />
      ) : (
        <Button
          label="今すぐ同期"
          variant="secondary"
          icon={RefreshCw}
          isDisabled={status === 'offline'}
          isBusy={isSyncing}
          onPress={startSync}
        />
      )}
    </Card>
  );
}
