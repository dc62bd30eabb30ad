import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconView, type Icon } from '../../components/IconView';
import { Text } from '../../components/Text';
import { colors, fonts, MIN_TOUCH_SIZE } from '../../components/theme';
import { Touchable, type TouchableProps } from '../../components/Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  /** Shown in place of `label`, when that needs more words. */
  text?: string;
  color?: string;
}

/** An icon above a word. Several share a row equally. */
export function ToolButton({
  icon,
  label,
  text = label,
  color = colors.text,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Touchable label={label} style={[styles.button, style]} {...props}>
      <IconView icon={icon} size={20} color={color} />
      <Text
        color={color}
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  text: { fontFamily: fonts.semiBold, fontSize: 10, lineHeight: 14 },
});
