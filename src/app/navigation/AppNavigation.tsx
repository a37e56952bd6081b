import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useColorScheme } from 'react-native';
import {
  useMissionGeneration,
  useReminderSchedule,
} from '../../features/mission';
import { useDeadlineSubmission } from '../../features/simulator';
import { usePalette } from '../../shared/ui';
import { RootStack } from './RootStack';

function useNavigationTheme(): Theme {
  const { primary, background, card, foreground, border } = usePalette();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary,
      background,
      card,
      border,
      text: foreground,
    },
  };
}

/** Work that follows the clock and continues on every screen. */
function ScheduledTasks() {
  useMissionGeneration();
  useReminderSchedule();
  useDeadlineSubmission();
  return null;
}

export function AppNavigation() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <RootStack />
      <ScheduledTasks />
    </NavigationContainer>
  );
}
