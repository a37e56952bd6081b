import { useEffect } from 'react';
import { subscribeToActivation } from '../../../shared/application/Store';
import { createServiceContext } from '../../../shared/context/createServiceContext';
import { useDevice } from '../../../shared/context/device';
import { useStore } from '../../../shared/hooks/useStore';
import { useAppNavigation } from '../../../shared/navigation';
import { useToast } from '../../../shared/ui';
import { useProAccess } from '../../billing';
import type { Reminders } from '../application/Reminders';
import { useTodayMission } from './useTodayMission';

export const [RemindersProvider, useReminders] =
  createServiceContext<Reminders>('Reminders');

/** For the app root: keeps the scheduled reminders current, and opens the mission when one is tapped. */
export function useReminderSchedule(): void {
  const navigation = useAppNavigation();
  const { foreground } = useDevice();
  const { showError } = useToast();
  const reminders = useReminders();
  const settings = useStore(reminders.settings);
  const { entitlement } = useStore(useProAccess().status);
  const isTodayDone = useTodayMission()?.status === 'done';

  useEffect(() => {
    function updateSchedule() {
      reminders.updateSchedule(entitlement, isTodayDone).catch(() => {
        if (settings.isEnabled) {
          showError('リマインダーを予約できませんでした。');
        }
      });
    }
    updateSchedule();
    return subscribeToActivation(foreground, updateSchedule);
  }, [entitlement, foreground, isTodayDone, reminders, settings, showError]);

  useEffect(
    () =>
      reminders.scheduler.subscribeToPress(() =>
        navigation.navigate('Mission', undefined, { pop: true }),
      ),
    [navigation, reminders],
  );
}
