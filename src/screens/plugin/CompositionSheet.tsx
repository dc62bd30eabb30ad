import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { usePanelDispatch, usePanelSelector, usePanelServices } from '../../context/PanelContext';
import { selectComposition, selectIsEdited } from '../../modules/composition/compositionSlice';
import type { CompositionWithShape } from '../../modules/library/schemas';
import { readMirroredComposition } from '../../modules/plugin/mirrorFiles';
import { recordOpened } from '../../modules/plugin/panelStore';
import { arrangePiece } from '../../modules/repertoire/arrangePiece';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { CompositionList } from './CompositionList';

/** Copies a saved composition or a traditional piece into the instance. */
export function CompositionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { instance, sharedContainer } = usePanelServices();
  const dispatch = usePanelDispatch();
  const tuning = usePanelSelector(selectTuning);
  const openName = usePanelSelector(state => selectComposition(state).name);
  const isEdited = usePanelSelector(
    state => state.plugin.content === 'composition' && selectIsEdited(state),
  );
  const [replacement, setReplacement] = useState<CompositionWithShape | null>(null);
  const [hasReadFailed, setHasReadFailed] = useState(false);

  const openRecord = (record: CompositionWithShape): void => {
    instance.stopPreview();
    dispatch(recordOpened(record));
    onClose();
  };
  const chooseRecord = isEdited ? setReplacement : openRecord;

  return (
    <>
      <Sheet
        title="Compositions"
        onClose={onClose}
        footer={
          hasReadFailed && (
            <Notice
              tone="error"
              text="That composition could not be read. Open Laras once, then try again."
            />
          )
        }
      >
        <CompositionList
          onChoosePiece={piece =>
            chooseRecord({ composition: arrangePiece(piece, tuning), cycleShape: piece.form.shape })
          }
          onChooseSaved={id =>
            readMirroredComposition(sharedContainer, id).then(chooseRecord, () =>
              setHasReadFailed(true),
            )
          }
        />
      </Sheet>
      {replacement && (
        <ConfirmSheet
          title="Replace your edits?"
          message={`Your changes to “${openName}” exist only in this project.`}
          choices={[
            { label: 'Replace', variant: 'danger', onPress: () => openRecord(replacement) },
          ]}
          onCancel={() => setReplacement(null)}
        />
      )}
    </>
  );
}
