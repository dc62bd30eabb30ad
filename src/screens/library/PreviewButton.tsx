import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../components/Spinner';
import { colors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { MiniWheel } from '../../components/wheel/MiniWheel';
import { useAppSelector } from '../../context/store';
import { usePlaybackPosition } from '../../context/usePlaybackPosition';
import type { Cycle } from '../../modules/cycle/cycleShape';
import { selectTransportStatus } from '../../modules/playback/playbackSlice';
import { getPreviewSourceId } from './Preview';

interface WheelProps {
  itemId: string;
  cycle: Cycle;
  size: number;
}

/** Mounted only for the item that plays, so that no other row does work each frame. */
function PlayingWheel({ itemId, cycle, size }: WheelProps): ReactElement {
  const position = usePlaybackPosition(getPreviewSourceId(itemId));
  return <MiniWheel cycle={cycle} size={size} position={position} />;
}

interface Props extends WheelProps {
  name: string;
  onStart: () => void;
  onStop: () => void;
}

/** An item's wheel, which is also its Play button. */
export function PreviewButton({ itemId, cycle, size, name, onStart, onStop }: Props): ReactElement {
  const status = useAppSelector(state => selectTransportStatus(state, getPreviewSourceId(itemId)));
  const isStopped = status === 'stopped';
  const StatusIcon = isStopped ? Play : Square;
  const color = isStopped ? colors.secondaryText : colors.accent;
  return (
    <Touchable
      label={`${isStopped ? 'Play' : 'Stop'} ${name}`}
      onPress={isStopped ? onStart : onStop}
      style={styles.button}
    >
      {status === 'playing' ? (
        <PlayingWheel itemId={itemId} cycle={cycle} size={size} />
      ) : (
        <MiniWheel cycle={cycle} size={size} />
      )}
      <View style={styles.center}>
        {status === 'loading' ? (
          <Spinner />
        ) : (
          <StatusIcon size={Math.max(14, size * 0.18)} color={color} fill={color} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
