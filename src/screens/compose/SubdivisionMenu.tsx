import Check from 'lucide-react-native/icons/check';
import Tally1 from 'lucide-react-native/icons/tally-1';
import Tally2 from 'lucide-react-native/icons/tally-2';
import Tally4 from 'lucide-react-native/icons/tally-4';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../components/MenuSheet';
import { useAppDispatch } from '../../context/store';
import { SUBDIVISIONS, type Subdivision } from '../../modules/composition/track';
import { setSubdivision } from '../../modules/editor/trackThunks';
import { formatCount } from '../../utils/text';
import type { TrackSheetProps } from './composeSheet';
import { useUndoMessage } from './useUndoMessage';

const ICONS = { 1: Tally1, 2: Tally2, 4: Tally4 };

export function SubdivisionMenu({ track, name, onClose }: TrackSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showUndoMessage = useUndoMessage();

  const applySubdivision = (subdivision: Subdivision): void => {
    const removedNoteCount = dispatch(setSubdivision(track.id, subdivision));
    if (removedNoteCount > 0) {
      showUndoMessage(`${formatCount(removedNoteCount, 'note')} removed from ${name}`);
    }
  };

  return (
    <MenuSheet
      title="Subdivision"
      subtitle={`${name} plays at ${track.subdivision}×`}
      onClose={onClose}
      items={SUBDIVISIONS.map(subdivision => ({
        label: `${subdivision}×`,
        description: `${formatCount(subdivision, 'step')} to a beat`,
        icon: subdivision === track.subdivision ? Check : ICONS[subdivision],
        onPress: () => applySubdivision(subdivision),
      }))}
    />
  );
}
