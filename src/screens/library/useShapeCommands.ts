import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLibraryContext } from '../../components/library/LibraryContext';
import { useShowMessage } from '../../context/MessageProvider';
import { useAppStore } from '../../context/store';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import { describeShapeDeletion } from '../../modules/library/descriptions';
import {
  addCycleShape,
  deleteCycleShape,
  renameCycleShape,
  selectNamesUsingShape,
} from '../../modules/library/shapeActions';
import { playShapeSelected } from '../../modules/play/playSlice';
import { compileCycleSchedule } from '../../modules/playback/compileSchedule';
import { selectTempoDefault } from '../../modules/settings/settingsSlice';
import { createPreviewSource, type PreviewSource } from './Preview';

export type ShapeCommands = Record<
  'open' | 'startPreview' | 'rename' | 'duplicate' | 'delete',
  (shape: CycleShape) => void
>;

/** Returns what the user can do with a saved shape, each with its prompts and messages. */
export function useShapeCommands(
  setPreview: (source: PreviewSource | null) => void,
): ShapeCommands {
  const { getState, dispatch } = useAppStore();
  const navigation = useNavigation();
  const showMessage = useShowMessage();
  const { askName, askChoice, attemptWrite } = useLibraryContext();

  return useMemo(
    () => ({
      open(shape) {
        setPreview(null);
        dispatch(playShapeSelected(shape));
        navigation.navigate('Play');
      },

      startPreview(shape) {
        const tempo = selectTempoDefault(getState());
        setPreview(
          createPreviewSource(shape.id, tuning => compileCycleSchedule(shape, tuning, tempo)),
        );
      },

      async rename({ id, name }) {
        const newName = await askName({
          title: 'Rename shape',
          initialName: name,
          submitLabel: 'Rename',
        });
        if (newName !== null) {
          dispatch(renameCycleShape(id, newName));
        }
      },

      duplicate(shape) {
        showMessage(`Saved “${dispatch(addCycleShape(shape, shape.name)).name}”`);
      },

      async delete({ id, name }) {
        const choice = await askChoice({
          title: `Delete “${name}”?`,
          message: describeShapeDeletion(selectNamesUsingShape(getState(), id)),
          choices: [{ label: 'Delete', variant: 'danger' }],
        });
        if (choice) {
          setPreview(null);
          await attemptWrite(`“${name}” could not be deleted.`, () =>
            dispatch(deleteCycleShape(id)),
          );
        }
      },
    }),
    [getState, dispatch, navigation, showMessage, askName, askChoice, attemptWrite, setPreview],
  );
}
