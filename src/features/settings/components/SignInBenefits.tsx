import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { InfoRow, ListCard, Section } from '../../../shared/ui';

export function SignInBenefits() {
  return (
    <Section title="ログインするとできること（無料）">
      <ListCard>
        <InfoRow
          icon={TabletSmartphone}
          label="どの端末でも続きから"
          description="現場ではスマホ、家ではタブレット。記録は自動で同期されます。"
        />
        <InfoRow
          icon={CloudUpload}
          label="機種変更や故障でも安心"
          description="解答の記録と保存した問題が、クラウドに残ります。"
        />
        <InfoRow
          icon={ShieldCheck}
          label="記録は自分専用"
          description="ほかの利用者に公開されることはありません。"
        />
      </ListCard>
    </Section>
  );
}
