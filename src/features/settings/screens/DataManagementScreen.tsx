import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  ListCard,
  MenuRow,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  useToast,
} from '../../../shared/ui';
import { useAccount } from '../../auth';
import { ContributionSection } from '../../contribution';
import { SyncStatusCard } from '../../sync';
import { DeletionSheet } from '../components/DeletionSheet';

export function DataManagementScreen() {
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletionScope =
    useAccount().status === 'guest' ? 'この端末' : 'クラウドとすべての端末';
  return (
    <Screen header={<StackHeader title="データ管理" />}>
      <ScrollBody>
        <Section title="同期">
          <SyncStatusCard />
        </Section>
        <ContributionSection />
        <Section title="削除">
          <ListCard>
            <MenuRow
              icon={Trash}
              label="学習データを削除"
              description={`${deletionScope}から削除します`}
              onPress={() => setIsConfirming(true)}
            />
          </ListCard>
        </Section>
      </ScrollBody>
      {isConfirming && (
        <DeletionSheet
          title="学習データを削除しますか？"
          message={`解答の記録、保存した問題、復習リスト、模擬試験の結果を、${deletionScope}から削除します。`}
          footnote="Proの購入と設定は残ります。送信済みの匿名の解答は削除されません。"
          confirmLabel="削除する"
          onDeleted={() => showToast({ message: '学習データを削除しました。' })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
