import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useAppConfig } from '../../../shared/context/appConfig';
import {
  Button,
  ListCard,
  MenuRow,
  Sheet,
  Text,
  useOpenUrl,
  useToast,
} from '../../../shared/ui';
import { useAuth } from '../../auth';
import { useSync } from '../../sync';
import { DeletionSheet } from './DeletionSheet';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const auth = useAuth();
  const { showToast, showWriteError } = useToast();

  function signOut() {
    onClose();
    auth
      .signOut()
      .then(
        () => showToast({ message: 'ログアウトしました。' }),
        showWriteError,
      );
  }

  return (
    <Sheet
      title="ログアウトしますか？"
      onClose={onClose}
      footer={
        <>
          <Button label="ログアウトする" onPress={signOut} />
          <Button label="キャンセル" variant="text" onPress={onClose} />
        </>
      }
    >
      <Text>
        学習データはこの端末に残り、そのまま学習を続けられます。もう一度ログインするまで、同期は止まります。
      </Text>
    </Sheet>
  );
}

function AccountDeletionSheet({ onClose }: { onClose: () => void }) {
  const sync = useSync();
  const { oidc } = useAppConfig();
  const openUrl = useOpenUrl();
  return (
    <DeletionSheet
      title="アカウントを削除しますか？"
      message="クラウドとすべての端末の学習データを削除して、ログアウトします。続いて開くページで、アカウントの削除を完了してください。"
      footnote="月額プランは自動では解約されません。ストアで解約してください。"
      confirmLabel="削除して続ける"
      onDeleted={async () => {
        await sync.resetToGuest();
        openUrl(oidc.accountUrl);
      }}
      onClose={onClose}
    />
  );
}

/** Sign-out and account deletion, each behind a confirmation. */
export function AccountActions() {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <ListCard>
        <MenuRow
          icon={LogOut}
          label="ログアウト"
          description="学習データはこの端末に残ります"
          onPress={() => setOpenSheet('signOut')}
        />
        <MenuRow
          icon={UserRoundX}
          label="アカウントを削除"
          description="学習データもすべて削除します"
          onPress={() => setOpenSheet('deletion')}
        />
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && (
        <AccountDeletionSheet onClose={closeSheet} />
      )}
    </>
  );
}
