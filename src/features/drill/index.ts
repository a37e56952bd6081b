export { DrillScreen } from './screens/DrillScreen';
