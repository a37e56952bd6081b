import ExternalLink from 'lucide-react-native/icons/external-link';
import {
  Button,
  Screen,
  ScrollBody,
  StackHeader,
  useOpenUrl,
} from '../../../shared/ui';
import {
  formatContentCredit,
  useQuestionBank,
  type Exam,
} from '../../question-bank';
import { ClauseList } from '../components/ClauseList';
import type { Clause } from '../domain/Clause';

const EXAM_BODY_URL = 'https://www.jctc.jp/';

function describeOrigin(exam: Exam): string {
  return exam.contentSource === 'original'
    ? `「類題」と表示する問題は、${formatContentCredit(
        exam,
      )}。実際の試験問題の文章ではありません。`
    : formatContentCredit(exam);
}

function listClauses(exams: readonly Exam[]): Clause[] {
  return [
    {
      heading: '非公式のアプリです',
      body: 'ドボトレは、試験を行う一般財団法人 全国建設研修センターや国土交通省とは関係がありません。受検資格、日程、合格基準などは、必ず公式の情報で確かめてください。',
    },
    {
      heading: '問題の出どころ',
      body: [...new Set(exams.map(describeOrigin))].join('\n'),
    },
    {
      heading: '内容について',
      body: 'オリジナル問題、解説、用語集は、AIが作成し、別のAIが確認したものです。専門家の監修は受けていません。法令や基準は改正されることがあります。誤りに気づいたら、解説の「この問題の誤りを報告」からお知らせください。',
    },
    {
      heading: '対象の試験',
      body: '2級土木施工管理技術検定の第一次検定（種別：土木）が対象です。第二次検定の問題は含みません。',
    },
  ];
}

export function DisclaimerScreen() {
  const openUrl = useOpenUrl();
  const { exams } = useQuestionBank();
  return (
    <Screen header={<StackHeader title="免責事項" />}>
      <ScrollBody>
        <ClauseList clauses={listClauses(exams)} />
        <Button
          label="全国建設研修センターを開く"
          variant="secondary"
          icon={ExternalLink}
          onPress={() => openUrl(EXAM_BODY_URL)}
        />
      </ScrollBody>
    </Screen>
  );
}
