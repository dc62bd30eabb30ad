import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLibraryContext } from '../../components/library/LibraryContext';
import { useLibraryActions } from '../../components/library/useLibraryActions';
import { useShowMessage } from '../../context/MessageProvider';
import { useAppStore } from '../../context/store';
import { selectComposition, selectIsEdited } from '../../modules/composition/compositionSlice';
import {
  addComposition,
  deleteComposition,
  openRecord,
  renameComposition,
} from '../../modules/library/compositionActions';
import { readSavedComposition } from '../../modules/library/compositionStorage';
import type { CompositionSummary, CompositionWithShape } from '../../modules/library/schemas';
import { compileSchedule } from '../../modules/playback/compileSchedule';
import { settingsChanged } from '../../modules/settings/settingsSlice';
import { createPreviewSource, type PreviewSource } from './Preview';

type Command = (summary: CompositionSummary) => Promise<void>;

export type CompositionCommands = Record<
  'open' | 'startPreview' | 'practise' | 'rename' | 'duplicate' | 'share' | 'delete',
  Command
>;

/** Returns what the user can do with a saved composition, each with its prompts and messages. */
export function useCompositionCommands(
  setPreview: (source: PreviewSource | null) => void,
  showPractice: (record: CompositionWithShape) => void,
): CompositionCommands {
  const { getState, dispatch } = useAppStore();
  const navigation = useNavigation();
  const showMessage = useShowMessage();
  const { askName, askChoice, attemptWrite } = useLibraryContext();
  const { confirmReplace, shareComposition } = useLibraryActions();

  return useMemo(() => {
    const isOpen = (id: string): boolean => selectComposition(getState()).id === id;
    const showReadFailure = (name: string): void =>
      showMessage(`“${name}” could not be read. It has been left as it is.`);

    function createReadingCommand(run: (record: CompositionWithShape) => unknown): Command {
      return async ({ id, name }) => {
        const record = await dispatch(readSavedComposition(id));
        await (record ? run(record) : showReadFailure(name));
      };
    }

    function showCompose(): void {
      setPreview(null);
      navigation.navigate('Compose');
    }

    const replaceOpenComposition = createReadingCommand(async record => {
      if (await confirmReplace()) {
        dispatch(openRecord(record));
        showCompose();
      }
    });

    return {
      async open(summary) {
        if (isOpen(summary.id)) {
          dispatch(settingsChanged({ tuning: summary.tuning }));
          showCompose();
        } else {
          await replaceOpenComposition(summary);
        }
      },

      startPreview: createReadingCommand(({ composition, cycleShape }) => {
        dispatch(settingsChanged({ tuning: composition.tuning }));
        setPreview(
          createPreviewSource(composition.id, tuning =>
            compileSchedule(composition, cycleShape, tuning),
          ),
        );
      }),

      practise: createReadingCommand(showPractice),

      share: createReadingCommand(record =>
        shareComposition(record.composition, record.cycleShape),
      ),

      duplicate: createReadingCommand(record =>
        attemptWrite(`“${record.composition.name}” could not be duplicated.`, async () => {
          const copy = await dispatch(addComposition(record));
          showMessage(`Saved “${copy.name}”`);
        }),
      ),

      async rename({ id, name }) {
        const newName = await askName({
          title: 'Rename composition',
          initialName: name,
          submitLabel: 'Rename',
        });
        if (newName !== null) {
          await attemptWrite(`“${name}” could not be renamed.`, async () => {
            if (!(await dispatch(renameComposition(id, newName)))) {
              showReadFailure(name);
            }
          });
        }
      },

      async delete({ id, name }) {
        const openNote = selectIsEdited(getState())
          ? ' Your unsaved version stays open in Compose.'
          : ' It also closes in Compose.';
        const choice = await askChoice({
          title: `Delete “${name}”?`,
          message: `This cannot be undone.${isOpen(id) ? openNote : ''}`,
          choices: [{ label: 'Delete', variant: 'danger' }],
        });
        if (choice) {
          setPreview(null);
          await attemptWrite(`“${name}” could not be deleted.`, () =>
            dispatch(deleteComposition(id)),
          );
        }
      },
    };
  }, [
    getState,
    dispatch,
    navigation,
    showMessage,
    askName,
    askChoice,
    attemptWrite,
    confirmReplace,
    shareComposition,
    setPreview,
    showPractice,
  ]);
}
