export { AccountScreen } from './screens/AccountScreen';
export { DataManagementScreen } from './screens/DataManagementScreen';
export { ExamDateScreen } from './screens/ExamDateScreen';
export { SettingsScreen } from './screens/SettingsScreen';
