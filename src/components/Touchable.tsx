import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** The control's second line of text, which a screen reader says after the label. */
  description?: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: labelled, with pressed and disabled looks. */
export function Touchable({
  label,
  description,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  // A busy control is disabled too, but its label says what is happening.
  const isDimmed = disabled && !props['aria-busy'];
  return (
    <Pressable
      role="button"
      aria-label={description ? `${label}, ${description}` : label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
