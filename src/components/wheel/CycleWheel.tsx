import { memo, useMemo } from 'react';
import { View } from 'react-native';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { getBeatStrokes, STROKES, type Cycle } from '../../modules/cycle/cycleShape';
import { BeatButtons } from './BeatButtons';
import { Playhead } from './Playhead';
import { StrokePulse } from './StrokePulse';
import { WheelFace } from './WheelFace';
import { getWheelGeometry } from './wheelGeometry';
import { WheelHub } from './WheelHub';

interface Props {
  cycle: Cycle;
  size: number;
  /** May be negative, for an introduction, or span several gongan. */
  position?: PlaybackPosition;
  /** Receives the beat, counted from 1. */
  onBeatPress?: (beat: number) => void;
  onCenterPress?: () => void;
}

/** One gongan as a ring, with its last beat at twelve o'clock. */
export const CycleWheel = memo(function CycleWheelView({
  cycle,
  size,
  position,
  onBeatPress,
  onCenterPress,
}: Props) {
  const geometry = useMemo(() => getWheelGeometry(size, cycle.beats), [size, cycle.beats]);
  const beatStrokes = useMemo(() => getBeatStrokes(cycle), [cycle]);

  return (
    <View role="group" aria-label="Cycle wheel" style={{ width: size, height: size }}>
      <WheelFace cycle={cycle} size={size} hasEmptyBeats />
      {position && (
        <>
          <Playhead
            position={position}
            beatCount={cycle.beats}
            size={size}
            radius={geometry.ringRadius - geometry.ringWidth / 2}
          />
          {STROKES.map(stroke => (
            <StrokePulse
              key={stroke}
              stroke={stroke}
              beatStrokes={beatStrokes}
              geometry={geometry}
              position={position}
            />
          ))}
        </>
      )}
      {onBeatPress && (
        <BeatButtons beatStrokes={beatStrokes} geometry={geometry} onPress={onBeatPress} />
      )}
      <WheelHub geometry={geometry} position={position} onPress={onCenterPress} />
    </View>
  );
});
