export { Reminders } from './application/Reminders';
export type { ReminderScheduler } from './application/ReminderScheduler';
export { MissionBanner } from './components/MissionBanner';
export { ReminderRow } from './components/ReminderRow';
export type { Reminder } from './domain/reminders';
export { RemindersProvider, useReminderSchedule } from './hooks/useReminders';
export { useMissionGeneration } from './hooks/useTodayMission';
export { MissionScreen } from './screens/MissionScreen';
export { ReminderScreen } from './screens/ReminderScreen';
