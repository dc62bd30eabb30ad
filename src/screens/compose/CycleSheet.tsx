import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useLibraryActions } from '../../components/library/useLibraryActions';
import { Sheet } from '../../components/Sheet';
import { CycleEditor } from '../../components/wheel/CycleEditor';
import { CyclePicker } from '../../components/wheel/CyclePicker';
import { useShowMessage } from '../../context/MessageProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { usePlaybackPosition } from '../../context/usePlaybackPosition';
import type { TransportControls } from '../../context/useTransport';
import { MAX_COMPOSITION_BEAT_COUNT } from '../../modules/composition/composition';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import { applyCycleShape, reshapeCycle } from '../../modules/editor/compositionThunks';
import { EDITOR_SOURCE_ID } from '../../modules/editor/editorSelectors';
import { draftCycleChanged } from '../../modules/editor/editorSlice';
import { TransportFooter } from './TransportFooter';

const TOO_LONG_MESSAGE = `With that cycle your notes would run past ${MAX_COMPOSITION_BEAT_COUNT} beats. Delete a gongan first.`;

interface Props {
  transport: TransportControls;
  onClose: () => void;
}

/** Chooses the composition's cycle, or reshapes it. A reshaped cycle is saved or discarded. */
export function CycleSheet({ transport, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showMessage = useShowMessage();
  const { saveCycleShape } = useLibraryActions();
  const position = usePlaybackPosition(EDITOR_SOURCE_ID);
  const shape = useAppSelector(selectCycleShape);
  const draftCycle = useAppSelector(state => state.editor.draftCycle);
  // What the user asked for while the draft was unsaved. It runs once that is settled.
  const [pendingAction, setPendingAction] = useState<{ run: () => void } | null>(null);

  const applyShape = (next: CycleShape): void => {
    if (!dispatch(applyCycleShape(next))) {
      showMessage(TOO_LONG_MESSAGE);
    }
  };
  const runAfterConfirming = (run: () => void): void =>
    draftCycle ? setPendingAction({ run }) : run();

  const saveDraft = async (onSaved: () => void): Promise<void> => {
    setPendingAction(null);
    const saved = draftCycle && (await saveCycleShape(draftCycle));
    if (saved) {
      applyShape(saved);
      onSaved();
    }
  };
  const discardDraft = (onDiscarded: () => void): void => {
    setPendingAction(null);
    dispatch(draftCycleChanged(null));
    onDiscarded();
  };

  return (
    <>
      <Sheet
        title="Cycle"
        subtitle={draftCycle ? `${shape.name}, reshaped` : shape.name}
        onClose={() => runAfterConfirming(onClose)}
        footer={
          <TransportFooter transport={transport}>
            {draftCycle ? (
              <Button variant="primary" label="Save shape" onPress={() => saveDraft(onClose)} />
            ) : (
              <Button label="Done" onPress={onClose} />
            )}
          </TransportFooter>
        }
      >
        <CycleEditor
          cycle={draftCycle ?? shape}
          position={position}
          onChange={cycle => {
            if (!dispatch(reshapeCycle(cycle))) {
              showMessage(TOO_LONG_MESSAGE);
            }
          }}
        >
          <CyclePicker
            shapeId={draftCycle ? null : shape.id}
            onChange={next => runAfterConfirming(() => applyShape(next))}
          />
        </CycleEditor>
      </Sheet>
      {pendingAction && (
        <ConfirmSheet
          title="Keep this cycle?"
          message={`Save it as a shape of your own, or discard your changes to ${shape.name}.`}
          choices={[
            {
              label: 'Save shape',
              variant: 'primary',
              onPress: () => saveDraft(pendingAction.run),
            },
            { label: 'Discard', variant: 'danger', onPress: () => discardDraft(pendingAction.run) },
          ]}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </>
  );
}
