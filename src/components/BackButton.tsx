import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { colors, CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'isSlow' | 'onPress'> {
  /** The name of the screen that it returns to. */
  destination: string;
}

export function BackButton({ destination, ...props }: Props): ReactElement {
  return (
    <Touchable label={`Back to ${destination}`} style={styles.button} {...props}>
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
