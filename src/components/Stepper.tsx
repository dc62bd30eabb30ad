import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createUuid } from '../utils/createUuid';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { colors, CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, radii } from './theme';
import { Touchable } from './Touchable';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 55;

interface Props {
  /** Lower case. The buttons are labelled "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  unit: string;
  /** Every call while a button is held has the same `gestureId`. */
  onChange: (value: number, gestureId: string) => void;
  /** Makes the value a button. */
  valueAction?: { readonly label: string; readonly onPress: () => void };
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  unit,
  onChange,
  valueAction,
}: Props): ReactElement {
  const [heldDirection, setHeldDirection] = useState<1 | -1 | null>(null);

  const stepValue = (direction: number, gestureId: string): void => {
    const next = value + direction;
    if (next >= minimum && next <= maximum) {
      onChange(next, gestureId);
    } else {
      setHeldDirection(null);
    }
  };
  const repeatStep = useEffectEvent(stepValue);

  useEffect(() => {
    if (heldDirection === null) {
      return;
    }
    const gestureId = createUuid();
    repeatStep(heldDirection, gestureId);
    const timer = setInterval(() => repeatStep(heldDirection, gestureId), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [heldDirection]);

  const renderButton = (direction: 1 | -1): ReactElement => (
    <IconButton
      icon={direction > 0 ? Plus : Minus}
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label}`}
      disabled={value === (direction > 0 ? maximum : minimum)}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => stepValue(direction, createUuid())}
      onLongPress={() => setHeldDirection(direction)}
      onPressOut={() => setHeldDirection(null)}
      hitSlop={direction > 0 ? { right: 6 } : { left: 6 }}
      style={styles.button}
    />
  );

  const readout = (
    <>
      <Text variant="strong" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
        {value}
      </Text>
      <Text color={colors.secondaryText} maxFontSizeMultiplier={1} style={styles.unit}>
        {unit}
      </Text>
    </>
  );

  return (
    <View style={styles.stepper}>
      {renderButton(-1)}
      {valueAction ? (
        <Touchable
          label={`${value} ${unit}, ${valueAction.label}`}
          onPress={valueAction.onPress}
          style={styles.readout}
        >
          {readout}
        </Touchable>
      ) : (
        <View style={styles.readout}>{readout}</View>
      )}
      {renderButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  button: { width: 38 },
  readout: { minWidth: 36, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  unit: { fontSize: 10, lineHeight: 12 },
});
