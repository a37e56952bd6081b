import { createServiceContext } from '../../../shared/context/createServiceContext';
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
