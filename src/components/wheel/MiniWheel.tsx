import { memo } from 'react';
import { View } from 'react-native';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import type { Cycle } from '../../modules/cycle/cycleShape';
import { Playhead } from './Playhead';
import { WheelFace } from './WheelFace';
import { getWheelGeometry } from './wheelGeometry';

interface Props {
  cycle: Cycle;
  size: number;
  position?: PlaybackPosition;
}

/** A picture of a cycle for lists and headers. Screen readers skip it. */
export const MiniWheel = memo(function MiniWheelView({ cycle, size, position }: Props) {
  const { ringRadius } = getWheelGeometry(size, cycle.beats);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <WheelFace cycle={cycle} size={size} hasEmptyBeats={false} />
      {position && (
        <Playhead
          position={position}
          beatCount={cycle.beats}
          size={size}
          radius={ringRadius}
          stepLength={1}
        />
      )}
    </View>
  );
});
