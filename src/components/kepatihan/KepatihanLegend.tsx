import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { STROKES } from '../../modules/cycle/cycleShape';
import { capitalizeText } from '../../utils/text';
import { Text } from '../Text';
import { colors, spacing, strokeColors } from '../theme';
import { getStrokeMarkPath } from '../svgPaths';

const MARK_SIZE = 16;

/** Explains the marks and dots of `KepatihanView`. */
export const KepatihanLegend = memo(function Legend() {
  const center = MARK_SIZE / 2;
  return (
    <View style={styles.legend}>
      <View style={styles.marks}>
        {STROKES.map(stroke => (
          <View key={stroke} style={styles.entry}>
            <Svg aria-hidden width={MARK_SIZE} height={MARK_SIZE}>
              <Path
                d={getStrokeMarkPath(stroke, center, center, stroke === 'gong' ? 8 : 17)}
                fill="none"
                stroke={strokeColors[stroke]}
                strokeWidth={1.5}
                strokeLinecap="round"
              />
            </Svg>
            <Text variant="caption" color={colors.secondaryText}>
              {capitalizeText(stroke)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color={colors.secondaryText} style={styles.explanation}>
        A dot alone is no new note. A dot under or over a number is the low or high octave. A line
        over notes halves their length.
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { gap: spacing.sm },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  explanation: { textAlign: 'center' },
});
