export { Simulator } from './application/Simulator';
export { useDeadlineSubmission } from './hooks/useDeadlineSubmission';
export { SimulatorProvider } from './hooks/useSimulator';
export { SimulatorExamScreen } from './screens/SimulatorExamScreen';
export { SimulatorInstructionsScreen } from './screens/SimulatorInstructionsScreen';
export { SimulatorResultScreen } from './screens/SimulatorResultScreen';
export { SimulatorScreen } from './screens/SimulatorScreen';
