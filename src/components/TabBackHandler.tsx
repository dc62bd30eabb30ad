import { useIsFocused } from '@react-navigation/native';
import { useBackButton } from './useBackButton';

/**
 * Takes Android's back button while its tab is focused. As a component, it keeps a change of
 * focus from rendering the rest of the screen.
 */
export function TabBackHandler({ onBack }: { onBack: () => void }): null {
  useBackButton(onBack, useIsFocused());
  return null;
}
