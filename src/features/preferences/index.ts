export { openPreferenceStore } from './application/openPreferenceStore';
export { FuriganaToggle } from './components/FuriganaToggle';
export { TEXT_SIZE_LABELS, type TextSize } from './domain/Preferences';
export {
  PreferencesProvider,
  usePreferences,
  useUpcomingExamDate,
  useUpdatePreferences,
} from './hooks/usePreferences';
