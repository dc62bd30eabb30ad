import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STROKES } from '../../modules/cycle/cycleShape';
import { capitalizeText } from '../../utils/text';
import { Text } from '../Text';
import { colors, CONTROL_FONT_SCALE, spacing } from '../theme';
import { StrokeMarker } from './StrokeMarker';

export const StrokeLegend = memo(function StrokeLegendView() {
  return (
    <View style={styles.legend}>
      {STROKES.map(stroke => (
        <View key={stroke} style={styles.entry}>
          <StrokeMarker stroke={stroke} size={16} />
          <Text
            variant="caption"
            color={colors.secondaryText}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          >
            {capitalizeText(stroke)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingHorizontal: spacing.xs - 1 },
});
