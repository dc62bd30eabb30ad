import { useCallback } from 'react';
import { useShowMessage } from '../../context/MessageProvider';
import { useAppStore } from '../../context/store';
import { editUndone } from '../../modules/composition/compositionSlice';

/**
 * Returns a function that reports the edit just made and offers Undo. The offer is withdrawn at the
 * next edit, which Undo would revert in its place.
 */
export function useUndoMessage(): (text: string) => void {
  const store = useAppStore();
  const showMessage = useShowMessage();
  return useCallback(
    text => {
      const { undoEntries } = store.getState().composition;
      showMessage(text, { label: 'Undo', onPress: () => store.dispatch(editUndone()) });
      const unsubscribe = store.subscribe(() => {
        if (store.getState().composition.undoEntries !== undoEntries) {
          unsubscribe();
          showMessage(null);
        }
      });
    },
    [store, showMessage],
  );
}
