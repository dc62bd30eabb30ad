import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from './theme';

export function Spinner({ color = colors.accent }: { color?: string }): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={color} />;
}
