import { useMemo } from 'react';
import { useShowMessage } from '../../context/MessageProvider';
import { useAppStore } from '../../context/store';
import { UNTITLED_NAME, type Composition } from '../../modules/composition/composition';
import { selectComposition, selectIsEdited } from '../../modules/composition/compositionSlice';
import { hasGong, type Cycle, type CycleShape } from '../../modules/cycle/cycleShape';
import {
  openBlankComposition,
  openRecord,
  saveComposition,
  selectIsInLibrary,
  selectWithShape,
} from '../../modules/library/compositionActions';
import { shareLarasFile } from '../../modules/library/fileActions';
import { createUniqueName } from '../../modules/library/names';
import { addCycleShape } from '../../modules/library/shapeActions';
import { createUuid } from '../../utils/createUuid';
import { useLibraryContext } from './LibraryContext';

/** Each shows its own prompts and messages. false or null means that nothing was done. */
export interface LibraryActions {
  /** Offers to save unsaved work. Resolves with whether the open composition may be replaced. */
  confirmReplace(): Promise<boolean>;
  /** Opens a copy that is not in the library yet, and sets the tuning. Its shape must be listed. */
  openComposition(composition: Composition, options?: { isEdited?: boolean }): Promise<boolean>;
  createNewComposition(): Promise<boolean>;
  saveOpenComposition(options?: { asCopy?: boolean }): Promise<boolean>;
  saveCycleShape(cycle: Cycle): Promise<CycleShape | null>;
  /** Shares a `.laras` file. `cycleShape` is needed only if the store does not list it. */
  shareComposition(composition: Composition, cycleShape?: CycleShape): Promise<void>;
}

/** Call it in the component that renders a `Sheet`: a sheet's children are outside the provider. */
export function useLibraryActions(): LibraryActions {
  const { getState, dispatch } = useAppStore();
  const showMessage = useShowMessage();
  const { askName, askChoice, attemptWrite, dismissFailure } = useLibraryContext();

  return useMemo(() => {
    async function saveOpenComposition({ asCopy = false } = {}): Promise<boolean> {
      const { name } = selectComposition(getState());
      const newName =
        asCopy || !selectIsInLibrary(getState())
          ? await askName({
              title: asCopy ? 'Save a copy' : 'Save composition',
              initialName: name === UNTITLED_NAME ? '' : name,
              submitLabel: 'Save',
            })
          : undefined;
      if (newName === null) {
        return false;
      }
      return attemptWrite('Your composition could not be saved. It is still open.', async () => {
        const saved = await dispatch(saveComposition(newName));
        showMessage(`Saved “${saved.name}”`);
      });
    }

    async function confirmReplace(): Promise<boolean> {
      const choice = selectIsEdited(getState())
        ? await askChoice({
            title: 'Save your changes?',
            message: `“${selectComposition(getState()).name}” has changes that are not saved.`,
            choices: [
              { label: 'Save', variant: 'primary' },
              { label: 'Discard', variant: 'danger' },
            ],
          })
        : 'Discard';
      if (choice === 'Discard') {
        // Retrying a failed save would now save another composition.
        dismissFailure();
        return true;
      }
      return choice === 'Save' && saveOpenComposition();
    }

    return {
      saveOpenComposition,
      confirmReplace,

      async openComposition(source, { isEdited } = {}) {
        const composition = {
          ...source,
          id: createUuid(),
          name: createUniqueName(source.name, []),
        };
        const isConfirmed = await confirmReplace();
        if (isConfirmed) {
          dispatch(openRecord(selectWithShape(getState(), composition), isEdited));
        }
        return isConfirmed;
      },

      async createNewComposition() {
        const isConfirmed = await confirmReplace();
        if (isConfirmed) {
          dispatch(openBlankComposition());
        }
        return isConfirmed;
      },

      async saveCycleShape(cycle) {
        if (!hasGong(cycle)) {
          showMessage('A cycle needs a gong');
          return null;
        }
        const name = await askName({ title: 'Save shape', initialName: '', submitLabel: 'Save' });
        if (name === null) {
          return null;
        }
        const shape = dispatch(addCycleShape(cycle, name));
        showMessage(`Saved “${shape.name}”`);
        return shape;
      },

      async shareComposition(composition, cycleShape) {
        const record = cycleShape
          ? { composition, cycleShape }
          : selectWithShape(getState(), composition);
        try {
          await dispatch(shareLarasFile(record));
        } catch {
          showMessage('The file could not be shared. Free up some space and try again.');
        }
      },
    };
  }, [getState, dispatch, showMessage, askName, askChoice, attemptWrite, dismissFailure]);
}
