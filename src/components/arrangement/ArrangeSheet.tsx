import { useMemo, useState, type ReactElement } from 'react';
import { useShowMessage } from '../../context/MessageProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import {
  arrangeMelody,
  suggestBonangStyle,
  suggestParts,
} from '../../modules/arrangement/arrangeMelody';
import { findMelodyProblem, readMelody, type Melody } from '../../modules/arrangement/melody';
import { MAX_TRACK_COUNT } from '../../modules/composition/composition';
import { editComposition, selectComposition } from '../../modules/composition/compositionSlice';
import { addTracks, getFreeTrackCount } from '../../modules/composition/editTracks';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { getTrackName } from '../../modules/composition/track';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { formatCount } from '../../utils/text';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { PartPicker } from './PartPicker';

const TITLE = 'Arrange from melody';
const FULL_MESSAGE = `A composition holds ${MAX_TRACK_COUNT} tracks. Remove one to make room for a part.`;

function PartsSheet({ melody, onClose }: { melody: Melody; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const showMessage = useShowMessage();
  const composition = useAppSelector(selectComposition);
  const freeTrackCount = getFreeTrackCount(composition);
  const [bonangStyle, setBonangStyle] = useState(() => suggestBonangStyle(melody));
  const [instruments, setInstruments] = useState(() =>
    suggestParts(melody)
      .filter(instrument => composition.tracks.every(track => track.instrument !== instrument))
      .slice(0, freeTrackCount),
  );
  const excessCount = instruments.length - freeTrackCount;
  const partCountText = formatCount(instruments.length, 'part');

  const addParts = (): void => {
    const tracks = arrangeMelody(melody, instruments, bonangStyle);
    dispatch(editComposition(TITLE, current => addTracks(current, melody.cycle, tracks)));
    showMessage(`Added ${partCountText}`);
    onClose();
  };

  return (
    <Sheet
      title={TITLE}
      subtitle={`Each part follows ${getTrackName(composition.tracks, melody.track)}, and arrives as a track that you can edit.`}
      onClose={onClose}
      footer={
        <>
          {excessCount > 0 && (
            <Notice
              text={`There is room for ${formatCount(freeTrackCount, 'more track')}. Untick ${formatCount(excessCount, 'part')}.`}
            />
          )}
          <Button
            variant="primary"
            label={instruments.length === 0 ? 'Choose a part' : `Add ${partCountText}`}
            disabled={instruments.length === 0 || excessCount > 0}
            onPress={addParts}
          />
        </>
      }
    >
      <PartPicker
        melody={melody}
        instruments={instruments}
        bonangStyle={bonangStyle}
        onInstrumentsChange={setInstruments}
        onBonangStyleChange={setBonangStyle}
      />
    </Sheet>
  );
}

interface Props {
  /** The melody's track in the open composition. */
  trackId: string;
  onClose: () => void;
}

/** Adds parts derived from a track to the open composition, as one undo step. */
export function ArrangeSheet({ trackId, onClose }: Props): ReactElement | null {
  const composition = useAppSelector(selectComposition);
  const cycle = useAppSelector(selectCycleShape);
  const tuning = useAppSelector(selectTuning);
  const track = composition.tracks.find(({ id }) => id === trackId);
  const melody = useMemo(() => track && readMelody(track, cycle, tuning), [track, cycle, tuning]);

  if (!track) {
    return null;
  }
  if (melody && getFreeTrackCount(composition) > 0) {
    return <PartsSheet melody={melody} onClose={onClose} />;
  }
  return (
    <Sheet title={TITLE} onClose={onClose} footer={<Button label="OK" onPress={onClose} />}>
      <Notice text={findMelodyProblem(track, tuning) ?? FULL_MESSAGE} />
    </Sheet>
  );
}
