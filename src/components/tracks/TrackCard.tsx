import { memo, useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import type { Track } from '../../modules/composition/track';
import { selectGonganIndex } from '../../modules/editor/editorSelectors';
import { clearStep, moveCursor } from '../../modules/editor/stepThunks';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { StepGrid } from '../grid/StepGrid';
import { colors, getInstrumentColor, radii } from '../theme';
import {
  CARD_BORDER_WIDTH,
  CARD_GAP,
  CARD_PADDING,
  getScreenMargin,
  getTrackGridLayout,
} from './trackLayout';

const SELECTED_BORDER_ALPHA_HEX = '70';

/** Returns a row `MIN_TOUCH_SIZE` high. Memoize it, or every card renders on every edit. */
export type RenderTrackHeader = (track: Track, name: string) => ReactElement;

interface Props {
  track: Track;
  name: string;
  isAudible: boolean;
  selectedStepIndex: number | null;
  position: PlaybackPosition;
  renderHeader: RenderTrackHeader;
}

export const TrackCard = memo(function Card(props: Props): ReactElement {
  const { track, name, isAudible, selectedStepIndex, position, renderHeader } = props;
  const dispatch = useAppDispatch();
  const pane = useLayout();
  const tuning = useAppSelector(selectTuning);
  const gonganIndex = useAppSelector(selectGonganIndex);
  const { beats } = useAppSelector(selectCycleShape);

  const isSelected = selectedStepIndex !== null;
  const layout = useMemo(
    () => getTrackGridLayout(pane, beats, track.subdivision, isSelected),
    [pane, beats, track.subdivision, isSelected],
  );
  const handleStepPress = useCallback(
    (stepIndex: number) => dispatch(moveCursor(track.id, stepIndex)),
    [dispatch, track.id],
  );
  const handleStepClear = useCallback(
    (stepIndex: number) => dispatch(clearStep(track.id, stepIndex)),
    [dispatch, track.id],
  );

  // A grid has up to 256 cells, so it renders after the tap has been answered, and interruptibly.
  const grid = useMemo(
    () => (
      <StepGrid
        track={track}
        trackName={name}
        layout={layout}
        gonganIndex={gonganIndex}
        tuning={tuning}
        isAudible={isAudible}
        selectedStepIndex={selectedStepIndex}
        position={position}
        onStepPress={handleStepPress}
        onStepClear={handleStepClear}
      />
    ),
    [
      track,
      name,
      layout,
      gonganIndex,
      tuning,
      isAudible,
      selectedStepIndex,
      position,
      handleStepPress,
      handleStepClear,
    ],
  );
  const deferredGrid = useDeferredValue<ReactElement | null>(grid, null);
  // After a rotation the previous grid would not fit, and note entry changes only two cells.
  const isResized = useDeferredValue(pane) !== pane;
  const isEditing = useDeferredValue(isSelected) && isSelected;
  const shownGrid = isResized || isEditing ? grid : deferredGrid;

  return (
    <View
      style={[
        styles.card,
        { marginHorizontal: getScreenMargin(pane) },
        isSelected && {
          borderColor: getInstrumentColor(track.instrument) + SELECTED_BORDER_ALPHA_HEX,
        },
      ]}
    >
      {renderHeader(track, name)}
      {shownGrid ?? <View style={{ height: layout.height }} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    marginBottom: CARD_GAP,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: CARD_PADDING,
    borderWidth: CARD_BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
