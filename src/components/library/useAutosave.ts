import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from '../../context/store';
import { Autosave } from '../../modules/library/autosave';
import { loadLibrary } from '../../modules/library/loadLibrary';

interface AutosaveState {
  /** null until the stored data is in the store. */
  readonly autosave: Autosave | null;
  readonly hasFailed: boolean;
}

/** Loads the stored data, then autosaves: after each change, and on leaving the foreground. */
export function useAutosave(): AutosaveState {
  const store = useAppStore();
  const [autosave, setAutosave] = useState<Autosave | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    void store
      .dispatch(loadLibrary())
      .then(records =>
        setAutosave(new Autosave(store, records, isSaved => setHasFailed(!isSaved))),
      );
  }, [store]);

  useEffect(() => {
    if (!autosave) {
      return;
    }
    const disconnect = autosave.connect();
    const subscription = AppState.addEventListener('change', () => autosave.flush());
    return () => {
      disconnect();
      subscription.remove();
    };
  }, [autosave]);

  return { autosave, hasFailed };
}
