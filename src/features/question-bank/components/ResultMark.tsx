import Circle from 'lucide-react-native/icons/circle';
import X from 'lucide-react-native/icons/x';
import { Icon } from '../../../shared/ui';

/** ○ for correct and ✕ for wrong, as Japanese exams mark them. */
export function ResultMark({
  isCorrect,
  size = 22,
}: {
  isCorrect: boolean;
  size?: number;
}) {
  return (
    <Icon
      glyph={isCorrect ? Circle : X}
      color={isCorrect ? 'success' : 'destructive'}
      size={size}
      strokeWidth={3}
    />
  );
}
