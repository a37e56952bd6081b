import { createServiceContext } from '../../../shared/context/createServiceContext';
import type { LocalDate } from '../../../shared/domain/time';
import { useLocalDate } from '../../../shared/hooks/useLocalDate';
import { useStore } from '../../../shared/hooks/useStore';
import { useToast } from '../../../shared/ui';
import type { PreferenceStore } from '../application/openPreferenceStore';
import type { Preferences } from '../domain/Preferences';

const [PreferencesProvider, usePreferenceStore] =
  createServiceContext<PreferenceStore>('Preferences');

export { PreferencesProvider };

export function usePreferences(): Preferences {
  return useStore(usePreferenceStore());
}

export function useUpdatePreferences(): (
  changes: Partial<Preferences>,
) => void {
  const store = usePreferenceStore();
  const { showWriteError } = useToast();
  return changes => {
    store
      .updateState(preferences => ({ ...preferences, ...changes }))
      .catch(showWriteError);
  };
}

/** Undefined when no exam date is set, or it has passed. */
export function useUpcomingExamDate(): LocalDate | undefined {
  const { examDate } = usePreferences();
  const today = useLocalDate();
  return examDate !== undefined && examDate >= today ? examDate : undefined;
}
