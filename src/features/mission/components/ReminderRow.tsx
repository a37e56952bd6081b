import Bell from 'lucide-react-native/icons/bell';
import { useStore } from '../../../shared/hooks/useStore';
import { useAppNavigation } from '../../../shared/navigation';
import { MenuRow } from '../../../shared/ui';
import { ProBadge, useIsPro } from '../../billing';
import { formatReminderTime } from '../domain/reminders';
import { useReminders } from '../hooks/useReminders';

export function ReminderRow() {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const settings = useStore(useReminders().settings);
  return (
    <MenuRow
      icon={Bell}
      label="リマインダー"
      description={
        isPro && settings.isEnabled
          ? `毎日 ${formatReminderTime(settings)}`
          : 'オフ'
      }
      accessory={isPro ? undefined : <ProBadge />}
      onPress={() => navigation.navigate('Reminder')}
    />
  );
}
