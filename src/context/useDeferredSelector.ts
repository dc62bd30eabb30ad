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
    let latestValue = selector(store.getState());
    const renderLatestValue = (): void => startTransition(() => setValue(latestValue));
    renderLatestValue();
    return store.subscribe(() => {
      const previousValue = latestValue;
      latestValue = selector(store.getState());
      if (latestValue !== previousValue) {
        renderLatestValue();
      }
    });
  }, [store, selector]);
  return value;
}
