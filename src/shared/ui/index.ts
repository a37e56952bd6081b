export { Button } from './Button';
export { Card, CardTitle, Divider, ListCard } from './Card';
export { CardList } from './CardList';
export { Chart, ChartLabel } from './chart/Chart';
export { GridLine } from './chart/GridLine';
export { ScoreGauge } from './chart/ScoreGauge';
export { ThresholdAxis, ThresholdBar } from './chart/ThresholdBar';
export { Chip, ChipGroup } from './Chip';
export { Companion } from './companion/Companion';
export { CompanionMessage } from './companion/CompanionMessage';
export { Deferred } from './Deferred';
export { DoubleTapGuard } from './DoubleTapGuard';
export { EmptyState, LoadingState, ReadErrorState } from './EmptyState';
export { ErrorBoundary } from './ErrorBoundary';
export { StackHeader, TabHeader } from './Header';
export { Icon, IconTile, type IconGlyph } from './Icon';
export { IconButton } from './IconButton';
export { LabeledBar } from './LabeledBar';
export { InfoRow, MenuRow, SwitchRow } from './MenuRow';
export { MonthCalendar } from './MonthCalendar';
export { Notice } from './Notice';
export { ProgressBar } from './ProgressBar';
export { ProgressRing } from './ProgressRing';
export {
  COLUMN_CLASSES,
  KeyboardAvoidingScreen,
  Screen,
  ScrollBody,
} from './Screen';
export { RadioMark } from './RadioMark';
export { Section } from './Section';
export { Sheet } from './Sheet';
export { Statistic } from './Statistic';
export { Tag } from './Tag';
export { FontScaleLimit, Text } from './Text';
export { TextField } from './TextField';
export { TextLinkButton } from './TextLinkButton';
export { FONT_FAMILIES } from './theme/fonts';
export type { ColorToken } from './theme/palette';
export { TONES, type Tone } from './theme/tones';
export { usePalette } from './theme/usePalette';
export { ToastProvider, useToast } from './Toast';
export { ToggleButton } from './ToggleButton';
export { useOpenUrl } from './useOpenUrl';
