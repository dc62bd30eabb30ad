import { startTransition, useEffect, useState } from 'react';
import { useAppStore, type AppState } from './store';

/**
 * Like `useAppSelector`, but a change renders at low priority, after the tap that caused it has
 * been answered. All deferred values change in one render. `selector` must be a constant.
 */
export function useDeferredSelector<Value>(selector: (state: AppState) => Value): Value {
  const store = useAppStore();
  const [value, setValue] = useState(() => selector(store.getState()));
  useEffect(() => {
    const updateValue = (): void => startTransition(() => setValue(selector(store.getState())));
    updateValue();
    return store.subscribe(updateValue);
  }, [store, selector]);
  return value;
}
