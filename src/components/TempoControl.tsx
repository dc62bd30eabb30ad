import { useRef, type ReactElement } from 'react';
import { useShowMessage } from '../context/MessageProvider';
import { MAX_TEMPO, MIN_TEMPO } from '../modules/composition/composition';
import { addTap, getTappedTempo } from '../modules/composition/tapTempo';
import { createUuid } from '../utils/createUuid';
import { Stepper } from './Stepper';

interface Props {
  tempo: number;
  /** Every call during one held button or one run of taps has the same `gestureId`. */
  onChange: (tempo: number, gestureId: string) => void;
}

/** Steps the tempo, repeats while held, and takes a tempo tapped on its number. */
export function TempoControl({ tempo, onChange }: Props): ReactElement {
  const showMessage = useShowMessage();
  const tapTimesMs = useRef<readonly number[]>([]);
  const gestureId = useRef('');

  const handleTap = (): void => {
    tapTimesMs.current = addTap(tapTimesMs.current, Date.now());
    const tappedTempo = getTappedTempo(tapTimesMs.current);
    if (tappedTempo === null) {
      gestureId.current = createUuid();
      showMessage('Keep tapping to set the tempo');
    } else {
      onChange(tappedTempo, gestureId.current);
    }
  };

  return (
    <Stepper
      label="tempo"
      value={tempo}
      minimum={MIN_TEMPO}
      maximum={MAX_TEMPO}
      unit="BPM"
      onChange={onChange}
      valueAction={{ label: 'tap tempo', onPress: handleTap }}
    />
  );
}
