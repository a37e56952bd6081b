import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import { formatPercent } from '../../../shared/domain/formatting';
import { InfoRow, ListCard } from '../../../shared/ui';
import { FIELD_LABELS } from '../../question-bank';
import type { MissionSource } from '../domain/missionSources';

function describeSource(source: MissionSource) {
  switch (source.kind) {
    case 'review':
      return {
        icon: RotateCcw,
        title: '復習',
        description: '前に間違えた問題や、保存した問題',
      };
    case 'weakField':
      return {
        icon: Target,
        title: FIELD_LABELS[source.field],
        description: `いちばん苦手な分野（正答率 ${formatPercent(
          source.accuracyPercent,
        )}）`,
      };
    case 'unanswered':
      return {
        icon: Sparkles,
        title: '新しい問題',
        description: 'まだ解いていない問題',
      };
    case 'random':
      return {
        icon: Shuffle,
        title: '力試し',
        description: '全年度から選んだ問題',
      };
  }
}

export function MissionSourceList({ sources }: { sources: MissionSource[] }) {
  return (
    <ListCard>
      {sources.map(source => {
        const { icon, title, description } = describeSource(source);
        return (
          <InfoRow
            key={source.kind}
            icon={icon}
            label={`${title} ${source.questionIds.length}問`}
            description={description}
          />
        );
      })}
    </ListCard>
  );
}
