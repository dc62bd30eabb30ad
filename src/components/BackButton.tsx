import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { colors, CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from './theme';
import { Touchable } from './Touchable';

interface Props {
  /** The name of the screen that it returns to. */
  destination: string;
  onPress: () => void;
}

export function BackButton({ destination, onPress }: Props): ReactElement {
  return (
    <Touchable label={`Back to ${destination}`} isSlow onPress={onPress} style={styles.button}>
      <ChevronLeft size={22} color={colors.text} />
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
        {destination}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    height: MIN_TOUCH_SIZE,
    marginLeft: -spacing.xs,
    paddingRight: spacing.sm,
  },
});
