import { useShowMessage } from '../../context/MessageProvider';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/store';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import type { Track } from '../../modules/composition/track';
import { printNotation } from '../../modules/notation/printNotation';
import { selectTuning } from '../../modules/settings/settingsSlice';

/** Returns a function that shares a track of the open composition as text. */
export function useNotationSharing(): (track: Track) => Promise<void> {
  const store = useAppStore();
  const { share } = useServices();
  const showMessage = useShowMessage();

  return async track => {
    const state = store.getState();
    const { name, tempo } = selectComposition(state);
    const text = printNotation(track, selectCycleShape(state), {
      name,
      tempo,
      tuning: selectTuning(state),
    });
    try {
      await share.shareText(text);
    } catch {
      showMessage('The notation could not be shared. Try again.');
    }
  };
}
