import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { Stroke } from '../../modules/cycle/cycleShape';
import { radii } from '../theme';
import { findNearestBeat, getBeatPoint, type WheelGeometry } from './wheelGeometry';

interface Props {
  /** Index 0 is beat 1. */
  beatStrokes: readonly (Stroke | null)[];
  geometry: WheelGeometry;
  onPress: (beat: number) => void;
}

/** One button per beat, over a surface that gives any other tap to the nearest beat by angle. */
export function BeatButtons({ beatStrokes, geometry, onPress }: Props): ReactElement {
  const { haptics } = useServices();
  const pressBeat = (beat: number): void => {
    haptics.playTick();
    onPress(beat);
  };
  // The largest square that stays within its own beat's sector at every angle.
  const side = Math.min(geometry.gongSize, geometry.beatSpacing * Math.SQRT1_2);

  return (
    <>
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          pressBeat(
            findNearestBeat(geometry, { x: nativeEvent.locationX, y: nativeEvent.locationY }),
          )
        }
        style={StyleSheet.absoluteFill}
      />
      {beatStrokes.map((stroke, index) => {
        const { x, y } = getBeatPoint(geometry, index + 1);
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={`Beat ${index + 1}, ${stroke ?? 'empty'}`}
            onPress={() => pressBeat(index + 1)}
            style={({ pressed }) => [
              styles.button,
              { left: x - side / 2, top: y - side / 2, width: side, height: side },
              pressed && styles.pressed,
            ]}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', borderRadius: radii.round },
  pressed: { backgroundColor: 'rgba(246, 238, 223, 0.2)' },
});
