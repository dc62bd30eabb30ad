import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { GonganPicker } from '../../components/tracks/GonganPicker';
import { SilentNoteNotice } from '../../components/tracks/SilentNoteNotice';
import { getScreenMargin } from '../../components/tracks/trackLayout';
import { TrackList } from '../../components/tracks/TrackList';
import { TrackRuler } from '../../components/tracks/TrackRuler';
import { useLayout } from '../../context/LayoutProvider';
import { usePanelSelector, usePanelServices } from '../../context/PanelContext';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { selectComposition } from '../../modules/composition/compositionSlice';
import type { Track } from '../../modules/composition/track';
import { selectHasTracks } from '../../modules/editor/editorSelectors';
import { selectPluginStatus } from '../../modules/plugin/pluginSlice';
import { PanelTrackHeader } from './PanelTrackHeader';
import { SyncRow } from './SyncRow';

/** Below this height, what is above the tracks scrolls away with them. */
const FIXED_HEADER_MIN_HEIGHT = 400;

interface Props {
  hasSyncRow: boolean;
  position: PlaybackPosition;
}

function renderTrackHeader(track: Track, name: string): ReactElement {
  return <PanelTrackHeader trackId={track.id} name={name} instrument={track.instrument} />;
}

function TracksHeader({ hasSyncRow, position }: Props): ReactElement {
  const pane = useLayout();
  const { link } = usePanelServices();
  const hasSeveralGongan = usePanelSelector(state => selectComposition(state).gonganCount > 1);
  const isLoaded = usePanelSelector(state => selectPluginStatus(state).areInstrumentsLoaded);

  return (
    <View style={[styles.header, { paddingHorizontal: getScreenMargin(pane) }]}>
      {hasSyncRow && <SyncRow />}
      {!isLoaded && (
        <Notice
          tone="error"
          text="Some instruments could not be loaded."
          action={{ label: 'Retry', onPress: () => link.sendPatch() }}
        />
      )}
      <SilentNoteNotice />
      {hasSeveralGongan && (
        <View style={styles.gonganRow}>
          <Text variant="overline" color={colors.secondaryText} maxFontSizeMultiplier={1.2}>
            Gongan
          </Text>
          <GonganPicker position={position} />
        </View>
      )}
      <TrackRuler position={position} />
    </View>
  );
}

/** The mixer and the step grids: the same cards as in Compose. */
export function PanelTracks(props: Props): ReactElement {
  const isHeaderFixed = useLayout().height >= FIXED_HEADER_MIN_HEIGHT;
  const hasTracks = usePanelSelector(selectHasTracks);
  const openCount = usePanelSelector(state => state.editor.openCount);
  const header = <TracksHeader {...props} />;

  return (
    <>
      {isHeaderFixed && header}
      <TrackList
        key={openCount}
        header={isHeaderFixed ? null : header}
        footer={
          <Text variant="caption" color={colors.secondaryText} style={styles.hint}>
            {hasTracks
              ? 'Tap a name to play that instrument from MIDI. Edits stay in this project.'
              : 'This composition has only its cycle. Add instruments to it in Laras.'}
          </Text>
        }
        position={props.position}
        renderTrackHeader={renderTrackHeader}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingVertical: spacing.sm - 2 },
  gonganRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { paddingHorizontal: spacing.lg, textAlign: 'center' },
});
