import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { IconGlyph, Tone } from '../../../shared/ui';
import type { SyncStatus } from '../domain/syncStatus';

interface StatusDescription {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  message: string;
}

const PAUSED = {
  icon: CloudOff,
  tone: 'warning',
  title: '同期を一時停止中',
} as const;

const AUTOMATIC_SYNC_MESSAGE =
  '学習データは、同じアカウントの端末と自動で同期されます。';

export const STATUS_DESCRIPTIONS: Record<SyncStatus, StatusDescription> = {
  guest: {
    icon: Smartphone,
    tone: 'neutral',
    title: 'この端末だけに保存中',
    message:
      'ログインすると、学習データをクラウドに保存して、ほかの端末と同期できます。',
  },
  synced: {
    icon: CloudCheck,
    tone: 'success',
    title: '同期済み',
    message: AUTOMATIC_SYNC_MESSAGE,
  },
  syncing: {
    icon: RefreshCw,
    tone: 'accent',
    title: '同期中…',
    message: AUTOMATIC_SYNC_MESSAGE,
  },
  offline: {
    icon: WifiOff,
    tone: 'neutral',
    title: 'オフラインです',
    message: 'このまま学習できます。通信が戻ると自動で同期します。',
  },
  unavailable: {
    icon: CloudAlert,
    tone: 'warning',
    title: 'サーバーに接続できません',
    message: '記録はこの端末に保存されています。自動でもう一度試します。',
  },
  storageFailed: {
    icon: CloudAlert,
    tone: 'destructive',
    title: '端末に保存できません',
    message: '端末の空き容量を確認してください。',
  },
  signedOut: {
    ...PAUSED,
    message:
      'ログアウト済みです。同じアカウントでログインすると、同期を再開します。',
  },
  unauthorized: {
    ...PAUSED,
    message:
      'ログイン情報を確認できませんでした。もう一度ログインしてください。',
  },
  recordLimitExceeded: {
    ...PAUSED,
    message:
      'クラウドに保存できる件数の上限に達しました。新しい記録はこの端末だけに保存されます。学習データを削除すると、同期を再開します。',
  },
};
