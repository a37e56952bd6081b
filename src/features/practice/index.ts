export { PracticeScreen } from './screens/PracticeScreen';
export { SessionSetupScreen } from './screens/SessionSetupScreen';
