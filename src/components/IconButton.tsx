import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconView, type Icon } from './IconView';
import { colors, MIN_TOUCH_SIZE, radii } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  color?: string;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  color = colors.text,
  isFilled = false,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Touchable style={[styles.button, isFilled && styles.filled, style]} {...props}>
      <IconView icon={icon} size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  filled: { backgroundColor: colors.raised },
});
