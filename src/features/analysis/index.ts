export { AnalysisScreen } from './screens/AnalysisScreen';
export { FieldAnalysisScreen } from './screens/FieldAnalysisScreen';
