import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import type { RenderTrackHeader } from '../../components/tracks/TrackCard';
import { TrackList } from '../../components/tracks/TrackList';
import { useAppSelector } from '../../context/store';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { MAX_TRACK_COUNT } from '../../modules/composition/composition';
import { selectTracks } from '../../modules/editor/editorSelectors';
import type { OpenSheet } from './composeSheet';
import { TrackHeader } from './TrackHeader';

interface Props {
  header: ReactElement | null;
  position: PlaybackPosition;
  onOpenSheet: OpenSheet;
}

/** The track list with Compose's own track headers, and the button that adds a track. */
export const ComposeTrackList = memo(function List({
  header,
  position,
  onOpenSheet,
}: Props): ReactElement {
  const isFull = useAppSelector(state => selectTracks(state).length >= MAX_TRACK_COUNT);
  const renderTrackHeader = useCallback<RenderTrackHeader>(
    (track, name) => (
      <TrackHeader
        trackId={track.id}
        name={name}
        instrument={track.instrument}
        subdivision={track.subdivision}
        onOpenSheet={onOpenSheet}
      />
    ),
    [onOpenSheet],
  );

  const footer = isFull ? (
    <Text variant="caption" color={colors.secondaryText}>
      A composition holds up to {MAX_TRACK_COUNT} tracks.
    </Text>
  ) : (
    <Button
      size="small"
      icon={Plus}
      label="Add an instrument"
      onPress={() => onOpenSheet({ kind: 'addTrack' })}
    />
  );
  return (
    <TrackList
      header={header}
      footer={footer}
      position={position}
      renderTrackHeader={renderTrackHeader}
    />
  );
});
