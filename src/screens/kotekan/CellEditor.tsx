import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSoundingIndex } from '../../components/kotekan/useSoundingIndex';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabBackHandler } from '../../components/TabBackHandler';
import { spacing } from '../../components/theme';
import { useAppSelector, useAppStore } from '../../context/store';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { useSamplePlayer } from '../../context/useSamplePlayer';
import type { Step } from '../../modules/composition/track';
import { getCellWarning, isDegreeUnused } from '../../modules/kotekan/cellWarning';
import { findCellSample } from '../../modules/kotekan/interlock';
import {
  CELL_STEP_COUNTS,
  cellResized,
  cellStepCleared,
  cellStepEntered,
  cellStepSelected,
  keypadClosed,
  selectLabCell,
  selectLabInterlock,
  selectLabPattern,
} from '../../modules/kotekan/kotekanSlice';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { CellKeypad } from './CellKeypad';
import { CellStep } from './CellStep';

const STEP_COUNT_OPTIONS = CELL_STEP_COUNTS.map(value => ({ value, label: `${value} steps` }));

interface Props {
  position: PlaybackPosition;
  /** Enlarges the steps and keeps the keypad open. */
  isSpacious: boolean;
}

export function CellEditor({ position, isSpacious }: Props): ReactElement {
  const { dispatch, getState } = useAppStore();
  const playSample = useSamplePlayer();
  const cell = useAppSelector(selectLabCell);
  const pattern = useDeferredSelector(selectLabPattern);
  const { tracks, beatCount, tuning } = useDeferredSelector(selectLabInterlock);
  const stepCount = useAppSelector(state => state.kotekan.stepCount);
  const selectedStepIndex = useAppSelector(state => state.kotekan.selectedStepIndex);
  const canCloseKeypad = useAppSelector(state => state.kotekan.isKeypadOpen) && !isSpacious;
  const soundingIndex = useSoundingIndex(position, { startBeat: 0, beatCount }, stepCount);
  const warning = getCellWarning(pattern, tuning);

  const closeKeypad = (): void => {
    dispatch(keypadClosed());
  };

  // It reads the store, because the deferred `pattern` and `tuning` can be out of date.
  const playStep = useCallback(
    (stepIndex: number) => {
      const sample = findCellSample(
        selectLabPattern(getState()),
        stepIndex,
        selectTuning(getState()),
      );
      if (sample) {
        playSample(sample);
      }
    },
    [getState, playSample],
  );
  const selectStep = (stepIndex: number): void => {
    dispatch(cellStepSelected(stepIndex));
    playStep(stepIndex);
  };
  const enterStep = useCallback(
    (step: Step) => {
      const stepIndex = getState().kotekan.selectedStepIndex;
      dispatch(cellStepEntered(step && step.degree));
      playStep(stepIndex);
    },
    [dispatch, getState, playStep],
  );

  return (
    <View style={styles.editor}>
      <SectionHeader title="Your cell">
        <SegmentedControl
          label="Cell length"
          options={STEP_COUNT_OPTIONS}
          value={stepCount}
          onChange={count => dispatch(cellResized(count))}
          style={styles.stepCount}
        />
      </SectionHeader>
      <View role="radiogroup" aria-label="Cell" style={styles.steps}>
        {cell.map((degree, index) => (
          <CellStep
            key={index}
            index={index}
            degree={degree}
            isUnused={isDegreeUnused(degree, tuning)}
            isSelected={index === selectedStepIndex}
            height={isSpacious ? 64 : 52}
            soundingIndex={soundingIndex}
            onPress={() => selectStep(index)}
            onClear={() => dispatch(cellStepCleared(index))}
          />
        ))}
      </View>
      {(isSpacious || canCloseKeypad) && (
        <CellKeypad
          stepIndex={selectedStepIndex}
          voice={tracks.polos}
          tuning={tuning}
          onEnter={enterStep}
          onDone={canCloseKeypad ? closeKeypad : undefined}
        />
      )}
      {canCloseKeypad && <TabBackHandler onBack={closeKeypad} />}
      {warning && <Notice text={warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  stepCount: { width: 150 },
  steps: { flexDirection: 'row', gap: spacing.xs },
});
