import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { colors, radii } from '../../../components/theme';
import { getMidiNoteName } from '../../../modules/instruments/pitch';
import { getKeyRange } from '../../../modules/theory/scaleComparison';
import { createRange } from '../../../utils/arrays';
import { KEY_HEIGHT } from './pitchAxis';

export const PIANO_WIDTH = 44;

/** The pitch axis as piano keys of equal height. The middle of a key is its pitch. */
export function PianoKeys(): ReactElement {
  const { lowestKey, highestKey } = getKeyRange();
  const names = createRange(highestKey - lowestKey + 1).map(index =>
    getMidiNoteName(highestKey - index),
  );
  return (
    <View aria-hidden style={styles.piano}>
      {names.map(name => {
        const isBlack = name.includes('♯');
        return (
          <View key={name} style={[styles.key, isBlack && styles.blackKey]}>
            <Text
              variant="caption"
              allowFontScaling={false}
              color={isBlack ? colors.secondaryText : colors.textOnAccent}
            >
              {name.slice(0, -1)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  piano: { width: PIANO_WIDTH, overflow: 'hidden', borderRadius: radii.cell },
  key: {
    height: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
    backgroundColor: '#CFC5B3',
  },
  blackKey: { backgroundColor: colors.background },
});
