import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { getSilentDegrees } from '../../modules/composition/silentNotes';
import type { Track } from '../../modules/composition/track';
import type { Tuning } from '../../modules/instruments/tuning';
import type { GridLayout } from './gridLayout';
import { getNoteState } from './noteAppearance';
import { Playhead } from './Playhead';
import { StepCell } from './StepCell';
import { StepContour } from './StepContour';
import { StepDots } from './StepDots';
import { useCellGesture } from './useCellGesture';

const MIN_SYMBOL_WIDTH = 7;
/** A Ladrang at 4x. A longer gongan would mount hundreds of views for each track. */
const MAX_UNSELECTED_CELL_COUNT = 128;
const PLAYHEAD_COLOR = 'rgba(255, 228, 168, 0.3)';

/** Step indices are into `track.steps`. Memoize `layout` and the callbacks to reuse the cells. */
export interface StepGridProps {
  track: Track;
  trackName: string;
  layout: GridLayout;
  gonganIndex: number;
  tuning: Tuning;
  isAudible: boolean;
  selectedStepIndex: number | null;
  position: PlaybackPosition;
  onStepPress: (stepIndex: number) => void;
  onStepClear: (stepIndex: number) => void;
}

/** One gongan of one track. A tap selects a step and a long press clears it. */
export function StepGrid(props: StepGridProps): ReactElement {
  const { track, layout, gonganIndex, selectedStepIndex, onStepPress, onStepClear } = props;
  const firstIndex = gonganIndex * layout.cellCount;
  const selectedCellIndex = selectedStepIndex === null ? null : selectedStepIndex - firstIndex;

  // The cells' callbacks read this ref, so that turning the gongan renders only the cells that differ.
  const firstIndexRef = useRef(firstIndex);
  useLayoutEffect(() => {
    firstIndexRef.current = firstIndex;
  }, [firstIndex]);
  const pressCell = useCallback(
    (cellIndex: number) => onStepPress(firstIndexRef.current + cellIndex),
    [onStepPress],
  );
  const clearCell = useCallback(
    (cellIndex: number) => onStepClear(firstIndexRef.current + cellIndex),
    [onStepClear],
  );
  const gesture = useCellGesture(layout, pressCell, clearCell);

  const silentDegrees = getSilentDegrees(track, props.tuning);
  const steps = track.steps.slice(firstIndex, firstIndex + layout.cellCount);
  const { instrument } = track;
  const isContour =
    layout.cellWidth < MIN_SYMBOL_WIDTH ||
    (selectedStepIndex === null && layout.cellCount > MAX_UNSELECTED_CELL_COUNT);
  const drawingProps = { layout, steps, instrument, silentDegrees, isAudible: props.isAudible };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ height: layout.height }}>
        {isContour ? (
          <StepContour
            {...drawingProps}
            trackName={props.trackName}
            onActivate={() => pressCell(0)}
          />
        ) : (
          <>
            {steps.map((step, cellIndex) => (
              <StepCell
                key={cellIndex}
                layout={layout}
                cellIndex={cellIndex}
                step={step}
                noteState={getNoteState(step, silentDegrees, props.isAudible)}
                instrument={instrument}
                trackName={props.trackName}
                isSelected={cellIndex === selectedCellIndex}
                onPress={pressCell}
                onClear={clearCell}
              />
            ))}
            <StepDots {...drawingProps} />
          </>
        )}
        {props.isAudible && (
          <Playhead
            layout={layout}
            gonganIndex={gonganIndex}
            position={props.position}
            color={PLAYHEAD_COLOR}
          />
        )}
      </View>
    </GestureDetector>
  );
}
