import { View } from 'react-native';
import { useStore } from '../../../shared/hooks/useStore';
import {
  ListCard,
  Section,
  SwitchRow,
  Text,
  useToast,
} from '../../../shared/ui';
import { useContribution } from '../hooks/useContribution';

const DISCLOSURES = [
  {
    title: '送るもの',
    body: '問題ID、選んだ番号、正誤、アプリのバージョン、二重に数えないためのランダムなID',
  },
  {
    title: '送らないもの',
    body: 'アカウント情報、模擬試験の解答、過去の解答',
  },
];

export function ContributionSection() {
  const contribution = useContribution();
  const { contributeAnonymous } = useStore(contribution.settings);
  const { showWriteError } = useToast();
  return (
    <Section title="みんなの正答率への協力">
      <ListCard>
        <SwitchRow
          label="解答を匿名で送る"
          description="オフでも正答率は見られます"
          isOn={contributeAnonymous}
          onChange={isOn => contribution.setEnabled(isOn).catch(showWriteError)}
        />
        <View className="gap-3 p-4">
          {DISCLOSURES.map(({ title, body }) => (
            <View key={title} accessible>
              <Text size="sm" isBold>
                {title}
              </Text>
              <Text size="sm" color="muted-foreground">
                {body}
              </Text>
            </View>
          ))}
        </View>
      </ListCard>
    </Section>
  );
}
