import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { createServiceContext } from '../../../shared/context/createServiceContext';
import type { StudySnapshot } from '../application/storage/snapshot';
import type { StudyRecords } from '../application/StudyRecords';

export const [StudyRecordsProvider, useStudyRecords] =
  createServiceContext<StudyRecords>('StudyRecords');

/**
 * A value from the current snapshot; `selectValue` must return a stable reference or a primitive.
 * An unfocused screen updates when it regains focus, so an answer re-renders only what is visible.
 */
export function useStudyValue<Value>(
  selectValue: (snapshot: StudySnapshot) => Value,
): Value {
  const { snapshots } = useStudyRecords();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = snapshots.subscribe(() => {
        if (navigation?.isFocused() ?? true) {
          onChange();
        }
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, snapshots],
  );
  return useSyncExternalStore(subscribe, () =>
    selectValue(snapshots.getState()),
  );
}

export function useQuestionStates() {
  return useStudyValue(snapshot => snapshot.questionStates);
}
