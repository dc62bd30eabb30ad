import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePlayback } from '../../context/PlaybackProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import type { Composition } from '../../modules/composition/composition';
import type { Step } from '../../modules/composition/track';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import { getBaseParts, getTrackParts, type Part } from '../../modules/practice/parts';
import { practiceOpened } from '../../modules/practice/practiceSlice';
import { settingsChanged } from '../../modules/settings/settingsSlice';
import { Sheet } from '../Sheet';
import { PartList } from './PartList';

interface Props {
  composition: Composition;
  shape: CycleShape;
  /** Leads in. Without one, the drum counts in. */
  buka?: readonly Step[] | null;
  /** Also called when a part is chosen. */
  onClose: () => void;
}

/** Chooses one part of a composition, and opens the Play tab to practise it. */
export function PracticeSheet({ composition, shape, buka = null, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { transport } = usePlayback();
  // These already play in the user's chosen tuning. Any other composition brings its own.
  const keepsTuning = useAppSelector(
    state =>
      composition.id === state.composition.current.id ||
      composition === state.practice.session?.composition,
  );
  const trackParts = getTrackParts(composition);

  const openPractice = (part: Part): void => {
    onClose();
    transport.stop();
    if (!keepsTuning) {
      dispatch(settingsChanged({ tuning: composition.tuning }));
    }
    dispatch(practiceOpened({ composition, shape, buka, part }));
    navigation.navigate('Play');
  };

  return (
    <Sheet title="Practise a part" subtitle={composition.name} onClose={onClose}>
      <PartList
        title="The cycle · beginners start here"
        parts={getBaseParts(shape)}
        onSelect={openPractice}
      />
      {trackParts.length > 0 && (
        <PartList title="The ensemble" parts={trackParts} onSelect={openPractice} />
      )}
    </Sheet>
  );
}
