import type { ViewProps } from 'react-native';

interface Adjustable {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
}

/** Returns the props that let a screen reader read a value and swipe it up or down. */
export function getAdjustableProps(adjustable: Adjustable): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': adjustable.label,
    'aria-valuenow': adjustable.value,
    'aria-valuemin': adjustable.minimum,
    'aria-valuemax': adjustable.maximum,
    'aria-valuetext': adjustable.valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: event =>
      adjustable.onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
