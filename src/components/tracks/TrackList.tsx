import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutProvider';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { getAudibleTracks, getTrackName, type Track } from '../../modules/composition/track';
import { selectSelection, selectTracks } from '../../modules/editor/editorSelectors';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { Deferred } from '../Deferred';
import { getCellOrigin } from '../grid/gridLayout';
import { colors, spacing } from '../theme';
import { TrackCard, type RenderTrackHeader } from './TrackCard';
import { CARD_HEADER_HEIGHT, getCardHeight, getTrackGridLayout } from './trackLayout';
import { useScrollToReveal, type Span } from './useScrollToReveal';

/** Viewports of cards to keep mounted: the visible one, and half of one on each side. */
const WINDOW_SIZE = 2;

interface Props {
  /** Scrolls with the tracks. */
  header?: ReactElement | null;
  footer?: ReactElement | null;
  position: PlaybackPosition;
  renderTrackHeader: RenderTrackHeader;
}

/** The open composition's tracks, virtualized, and scrolled to keep the selected step in view. */
export function TrackList({ header, footer, position, renderTrackHeader }: Props): ReactElement {
  const pane = useLayout();
  const tracks = useDeferredSelector(selectTracks);
  const selection = useDeferredSelector(selectSelection);
  const { beats } = useDeferredSelector(selectCycleShape);
  const tuning = useDeferredSelector(selectTuning);
  const [headerHeight, setHeaderHeight] = useState(0);

  const audibleTracks = getAudibleTracks(tracks);
  const grids = tracks.map(track =>
    getTrackGridLayout(pane, beats, track.subdivision, track === selection?.track),
  );
  const getCardTop = (index: number): number =>
    grids.slice(0, index).reduce((top, grid) => top + getCardHeight(grid), headerHeight);

  /** Returns the selected cell's row, with room above for the card's header. */
  const getSelectionSpan = (): Span | null => {
    if (!selection) {
      return null;
    }
    const index = tracks.indexOf(selection.track);
    const grid = grids[index];
    const top = getCardTop(index) + getCellOrigin(grid, selection.stepIndex % grid.cellCount).top;
    return { top, bottom: top + CARD_HEADER_HEIGHT + grid.cellHeight + spacing.lg };
  };
  const scrollProps = useScrollToReveal<Track>(getSelectionSpan());

  return (
    <Deferred fallback={<View style={styles.placeholder} />}>
      <FlatList
        {...scrollProps}
        data={tracks}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={WINDOW_SIZE}
        getItemLayout={(_, index) => ({
          index,
          offset: getCardTop(index),
          length: getCardHeight(grids[index]),
        })}
        ListHeaderComponent={
          <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
        }
        renderItem={({ item: track }) => (
          <TrackCard
            track={track}
            name={getTrackName(tracks, track)}
            beatCount={beats}
            tuning={tuning}
            isAudible={audibleTracks.includes(track)}
            selectedStepIndex={track === selection?.track ? selection.stepIndex : null}
            position={position}
            renderHeader={renderTrackHeader}
          />
        )}
        contentContainerStyle={styles.content}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={footer}
      />
    </Deferred>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
  // Opaque content composites as one layer.
  content: { backgroundColor: colors.background },
  footer: { alignItems: 'center', paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
