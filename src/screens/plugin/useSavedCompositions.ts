import { useCallback, useEffect, useState } from 'react';
import { usePanelServices } from '../../context/PanelContext';
import type { CompositionSummary } from '../../modules/library/schemas';
import { readMirrorIndex } from '../../modules/plugin/mirrorFiles';

export type SavedCompositions = readonly CompositionSummary[] | 'loading' | 'failed';

/** Reads the app's saved compositions on mount. The function reads them again. */
export function useSavedCompositions(): [SavedCompositions, () => void] {
  const { sharedContainer } = usePanelServices();
  const [saved, setSaved] = useState<SavedCompositions>('loading');
  const readSaved = useCallback(() => {
    setSaved('loading');
    readMirrorIndex(sharedContainer).then(setSaved, () => setSaved('failed'));
  }, [sharedContainer]);
  useEffect(readSaved, [readSaved]);
  return [saved, readSaved];
}
