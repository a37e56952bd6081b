import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import {
  Button,
  ListCard,
  MenuRow,
  Sheet,
  Text,
  useToast,
} from '../../../shared/ui';
import { useSync } from '../../sync';

/** For a signed-out user who cannot or will not sign in again. */
export function GuestResetRow() {
  const sync = useSync();
  const { showWriteError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  function resetToGuest() {
    closeSheet();
    sync.resetToGuest().catch(showWriteError);
  }

  return (
    <>
      <ListCard>
        <MenuRow
          icon={Unlink}
          label="この端末から連携を外す"
          description="この端末の学習データを消します"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <Sheet
          title="連携を外しますか？"
          onClose={closeSheet}
          footer={
            <>
              <Button
                label="消して連携を外す"
                variant="destructive"
                onPress={resetToGuest}
              />
              <Button label="キャンセル" variant="text" onPress={closeSheet} />
            </>
          }
        >
          <Text>
            この端末の学習データを消して、ログインする前の状態に戻します。クラウドのデータは残ります。
          </Text>
          <Text isBold color="destructive">
            まだ同期していない解答は、元に戻せません。
          </Text>
        </Sheet>
      )}
    </>
  );
}
