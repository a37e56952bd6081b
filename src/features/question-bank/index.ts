export { QuestionBank, type BankSource } from './application/QuestionBank';
export { ChoiceList, getRevealedStatus } from './components/ChoiceList';
export { ChoiceNumber } from './components/ChoiceNumber';
export { FIELD_COLORS } from './components/fieldColors';
export { FieldScoreList, type FieldScore } from './components/FieldScoreList';
export { QuestionRow } from './components/QuestionRow';
export { QuestionStem } from './components/QuestionStem';
export { ResultMark } from './components/ResultMark';
export { RichText } from './components/rich-text/RichText';
export {
  formatContentCredit,
  formatEraYear,
  formatExamName,
  formatSectionRule,
  getPassMark,
  listPaperSections,
  PASS_PERCENT,
  SITTING_LABELS,
  type Exam,
  type PaperSection,
} from './domain/Exam';
export { stripMarkup } from './domain/markup/parseMarkup';
export type { TextLink } from './domain/markup/Span';
export {
  isCorrectChoice,
  listCorrectIndexes,
  type Question,
  type QuestionSummary,
} from './domain/Question';
export {
  FIELD_LABELS,
  FIELDS,
  SECTION_LABELS,
  TOPIC_LABELS,
  TOPICS,
  type Field,
  type SectionId,
  type Topic,
} from './domain/taxonomy';
export {
  QuestionBankProvider,
  useQuestion,
  useQuestionBank,
} from './hooks/useQuestionBank';
export { DisplaySettingsScreen } from './screens/DisplaySettingsScreen';
