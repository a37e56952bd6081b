import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookA from 'lucide-react-native/icons/book-a';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Database from 'lucide-react-native/icons/database';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useDevice } from '../../../shared/context/device';
import { formatLongDate } from '../../../shared/domain/calendar';
import type { ScreenProps } from '../../../shared/navigation';
import {
  ListCard,
  MenuRow,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  Text,
} from '../../../shared/ui';
import { useAccount } from '../../auth';
import { ProStatusCard } from '../../billing';
import { LEGAL_DOCUMENTS } from '../../legal';
import { ReminderRow } from '../../mission';
import {
  TEXT_SIZE_LABELS,
  usePreferences,
  useUpcomingExamDate,
} from '../../preferences';

const ACCOUNT_DESCRIPTIONS = {
  guest: 'ログインして記録を同期',
  signedIn: 'ログイン中',
  signedOut: 'ログアウト済み',
};

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { appVersion } = useDevice();
  const account = useAccount();
  const { textSize, isFuriganaOn } = usePreferences();
  const examDate = useUpcomingExamDate();
  return (
    <Screen header={<StackHeader title="設定" />}>
      <ScrollBody>
        <ProStatusCard />
        <Section title="学習">
          <ListCard>
            <MenuRow
              icon={ALargeSmall}
              label="文字サイズ・ふりがな"
              description={`${TEXT_SIZE_LABELS[textSize]}・ふりがな${
                isFuriganaOn ? 'あり' : 'なし'
              }`}
              onPress={() => navigation.navigate('DisplaySettings')}
            />
            <MenuRow
              icon={CalendarClock}
              label="試験日"
              description={examDate ? formatLongDate(examDate) : '未設定'}
              onPress={() => navigation.navigate('ExamDate')}
            />
            <ReminderRow />
            <MenuRow
              icon={BookA}
              label="用語集"
              onPress={() => navigation.navigate('Glossary')}
            />
          </ListCard>
        </Section>
        <Section title="アカウントとデータ">
          <ListCard>
            <MenuRow
              icon={UserRound}
              label="アカウント"
              description={ACCOUNT_DESCRIPTIONS[account.status]}
              onPress={() => navigation.navigate('Account')}
            />
            <MenuRow
              icon={Database}
              label="データ管理"
              description="同期、匿名の送信、削除"
              onPress={() => navigation.navigate('DataManagement')}
            />
          </ListCard>
        </Section>
        <Section title="サポート">
          <ListCard>
            <MenuRow
              icon={Mail}
              label="お問い合わせ"
              onPress={() => navigation.navigate('Contact')}
            />
          </ListCard>
        </Section>
        <Section title="このアプリについて">
          <ListCard>
            <MenuRow
              label="免責事項"
              description="非公式アプリです。問題の出どころと公式情報"
              onPress={() => navigation.navigate('Disclaimer')}
            />
            {LEGAL_DOCUMENTS.map(({ documentId, title }) => (
              <MenuRow
                key={documentId}
                label={title}
                onPress={() =>
                  navigation.navigate('LegalDocument', { documentId })
                }
              />
            ))}
            <MenuRow
              label="オープンソースライセンス"
              onPress={() => navigation.navigate('Licenses')}
            />
          </ListCard>
        </Section>
        <Text size="xs" color="muted-foreground" className="text-center">
          {`ドボトレ バージョン ${appVersion}`}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
