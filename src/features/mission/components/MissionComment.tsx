import { formatPercent } from '../../../shared/domain/formatting';
import { CompanionMessage } from '../../../shared/ui';
import { FIELD_LABELS } from '../../question-bank';
import {
  MISSION_QUESTION_COUNT,
  type MissionSource,
} from '../domain/missionSources';

function getProposal(sources: readonly MissionSource[]): string {
  const reasons = sources.map(source => {
    const count = source.questionIds.length;
    switch (source.kind) {
      case 'review':
        return `復習リストから${count}問、忘れないうちに解き直そう。`;
      case 'weakField':
        return `苦手な${FIELD_LABELS[source.field]}（正答率${formatPercent(
          source.accuracyPercent,
        )}）からは${count}問あるよ。`;
      default:
        return '';
    }
  });
  return `ご安全に！${
    reasons.join('') ||
    '今日は幅広く出すよ。解くほど、きみの苦手がわかってくるんだ。'
  }`;
}

interface MissionCommentProps {
  remainingCount: number;
  sources: readonly MissionSource[];
}

export function MissionComment({
  remainingCount,
  sources,
}: MissionCommentProps) {
  if (remainingCount === 0) {
    return (
      <CompanionMessage
        expression="cheering"
        message="今日のミッション達成！おつかれさま。明日の分は、今日の結果を見て選んでおくよ。"
      />
    );
  }
  if (remainingCount < MISSION_QUESTION_COUNT) {
    return (
      <CompanionMessage
        expression="determined"
        message={`いいペースだね。あと${remainingCount}問で今日の分は完了だよ！`}
      />
    );
  }
  return <CompanionMessage message={getProposal(sources)} />;
}
