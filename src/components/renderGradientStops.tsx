import type { ReactElement } from 'react';
import { Stop } from 'react-native-svg';
import type { GradientStops } from './theme';

/** Not a component: react-native-svg reads a gradient's stops from its direct children. */
export function renderGradientStops(stops: GradientStops): ReactElement[] {
  return stops.map(([offset, color]) => <Stop key={offset} offset={offset} stopColor={color} />);
}
