import { useWindowDimensions } from 'react-native';
import { isNarrowLayout } from '../../components/tracks/trackLayout';
import { useLayout } from '../../context/LayoutProvider';

const LARGE_FONT_SCALE = 1.15;

/** Whether a row lacks room for full labels: on a small phone, or on any phone at large text. */
export function useNeedsShortLabels(): boolean {
  const pane = useLayout();
  const { fontScale } = useWindowDimensions();
  return isNarrowLayout(pane) || (!pane.isWide && fontScale >= LARGE_FONT_SCALE);
}
