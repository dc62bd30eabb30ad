import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { SoundingIndex } from '../../components/kotekan/useSoundingIndex';
import { NoteLabel } from '../../components/NoteLabel';
import { colors, radii } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

interface Props {
  index: number;
  degree: number | null;
  /** Whether the tuning lacks the degree. */
  isUnused: boolean;
  isSelected: boolean;
  height: number;
  soundingIndex: SoundingIndex;
  onPress: () => void;
  onClear: () => void;
}

export function CellStep({
  index,
  degree,
  isUnused,
  isSelected,
  height,
  soundingIndex,
  onPress,
  onClear,
}: Props): ReactElement {
  const soundingStyle = useAnimatedStyle(() => ({
    opacity: soundingIndex.get() === index ? 1 : 0,
  }));

  return (
    <Touchable
      role="radio"
      label={`Cell step ${index + 1}, ${degree ?? 'rest'}${isUnused ? ', unused' : ''}`}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onClear}
      style={[styles.step, { height }, isUnused && styles.unused, isSelected && styles.selected]}
    >
      {degree === null ? (
        <View style={styles.rest} />
      ) : (
        <NoteLabel
          note={{ degree, octave: 0 }}
          fontSize={height * 0.4}
          color={isUnused ? colors.secondaryText : colors.text}
        />
      )}
      <Animated.View style={[styles.soundingBar, soundingStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell + 2,
    borderWidth: 2,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  unused: { borderStyle: 'dashed', borderColor: colors.selected, backgroundColor: 'transparent' },
  selected: { borderColor: colors.accent },
  rest: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.secondaryText },
  soundingBar: {
    position: 'absolute',
    bottom: 4,
    width: '44%',
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
