import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch } from '../../context/store';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import type { Track } from '../../modules/composition/track';
import { selectGonganIndex } from '../../modules/editor/editorSelectors';
import { clearStep, moveCursor } from '../../modules/editor/stepThunks';
import type { Tuning } from '../../modules/instruments/tuning';
import { Deferred } from '../Deferred';
import { StepGrid, type StepGridProps } from '../grid/StepGrid';
import { colors, getInstrumentColor, radii } from '../theme';
import { SelectionRing } from './SelectionRing';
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
  beatCount: number;
  tuning: Tuning;
  isAudible: boolean;
  selectedStepIndex: number | null;
  position: PlaybackPosition;
  renderHeader: RenderTrackHeader;
}

/** Subscribes by itself, so that turning to another gongan renders neither the list nor the card. */
function ShownGonganGrid(props: Omit<StepGridProps, 'gonganIndex'>): ReactElement {
  const gonganIndex = useDeferredSelector(selectGonganIndex);
  return <StepGrid {...props} gonganIndex={gonganIndex} />;
}

export const TrackCard = memo(function Card(props: Props): ReactElement {
  const { track, name, beatCount, selectedStepIndex, renderHeader } = props;
  const dispatch = useAppDispatch();
  const pane = useLayout();

  const isSelected = selectedStepIndex !== null;
  const layout = useMemo(
    () => getTrackGridLayout(pane, beatCount, track.subdivision, isSelected),
    [pane, beatCount, track.subdivision, isSelected],
  );
  const handleStepPress = useCallback(
    (stepIndex: number) => dispatch(moveCursor(track.id, stepIndex)),
    [dispatch, track.id],
  );
  const handleStepClear = useCallback(
    (stepIndex: number) => dispatch(clearStep(track.id, stepIndex)),
    [dispatch, track.id],
  );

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
      <View style={{ height: layout.height }}>
        <Deferred>
          <ShownGonganGrid
            track={track}
            trackName={name}
            layout={layout}
            tuning={props.tuning}
            isAudible={props.isAudible}
            selectedStepIndex={selectedStepIndex}
            position={props.position}
            onStepPress={handleStepPress}
            onStepClear={handleStepClear}
          />
        </Deferred>
        <SelectionRing trackId={track.id} layout={layout} />
      </View>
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
