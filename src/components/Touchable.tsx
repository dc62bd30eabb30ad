import { useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { waitForPaint } from '../utils/waitForPaint';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** The control's second line of text, which a screen reader says after the label. */
  description?: string;
  /** `onPress` takes several frames. The control looks pressed first, and until it has finished. */
  isSlow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: labelled, with pressed and disabled looks. */
export function Touchable({
  label,
  description,
  style,
  disabled,
  isSlow = false,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const [isWorking, setIsWorking] = useState(false);
  const pressAfterPaint = async (event: GestureResponderEvent): Promise<void> => {
    if (isWorking) {
      return;
    }
    setIsWorking(true);
    try {
      await waitForPaint();
      await onPress?.(event);
    } finally {
      setIsWorking(false);
    }
  };

  // A busy control is disabled too, but its label says what is happening.
  const isDimmed = disabled && !props['aria-busy'];
  return (
    <Pressable
      role="button"
      aria-label={description ? `${label}, ${description}` : label}
      disabled={disabled}
      onPress={isSlow ? pressAfterPaint : onPress}
      style={({ pressed }) => [
        style,
        (pressed || isWorking) && styles.pressed,
        isDimmed && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
