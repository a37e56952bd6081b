export { QuestionDetailScreen } from './screens/QuestionDetailScreen';
export { QuestionSessionScreen } from './screens/QuestionSessionScreen';
export { SessionSummaryScreen } from './screens/SessionSummaryScreen';
