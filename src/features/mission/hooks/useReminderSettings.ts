import { Linking } from 'react-native';
import { useStore } from '../../../shared/hooks/useStore';
import { useToast } from '../../../shared/ui';
import type { ReminderTime } from '../domain/reminders';
import { useReminders } from './useReminders';

export function useReminderSettings() {
  const reminders = useReminders();
  const { showToast, showError, showWriteError } = useToast();

  async function applyEnabled(isEnabled: boolean) {
    if (isEnabled && !(await reminders.scheduler.requestPermission())) {
      showToast({
        message: '端末の設定で、ドボトレの通知を許可してください。',
        isError: true,
        action: { label: '設定を開く', onPress: () => Linking.openSettings() },
      });
      return;
    }
    await reminders.changeSettings({ isEnabled });
  }

  return {
    settings: useStore(reminders.settings),
    setEnabled: (isEnabled: boolean) =>
      applyEnabled(isEnabled).catch(() =>
        showError('リマインダーを設定できませんでした。'),
      ),
    setTime: (time: ReminderTime) =>
      reminders.changeSettings(time).catch(showWriteError),
  };
}
