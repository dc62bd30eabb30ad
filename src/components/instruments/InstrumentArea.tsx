import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../context/LayoutProvider';
import { spacing } from '../theme';
import { InstrumentView } from './InstrumentView';
import { MeasuredArea, type Size } from './MeasuredArea';

/** Below this width the keys also take most of the screen's margins. */
const FULL_MARGIN_MIN_WIDTH = 380;
/** Below this width they take all of the screen. */
const FRAMED_MIN_WIDTH = 350;

type Props = Omit<ComponentProps<typeof InstrumentView>, keyof Size | 'isEdgeToEdge'>;

/** A playable instrument that fills the free space of its parent. */
export function InstrumentArea(props: Props): ReactElement {
  const { width } = useLayout();
  const isEdgeToEdge = width < FRAMED_MIN_WIDTH;
  return (
    <MeasuredArea
      style={[width < FULL_MARGIN_MIN_WIDTH && styles.widened, isEdgeToEdge && styles.edgeToEdge]}
    >
      {size => <InstrumentView {...props} {...size} isEdgeToEdge={isEdgeToEdge} />}
    </MeasuredArea>
  );
}

const styles = StyleSheet.create({
  widened: { marginHorizontal: -spacing.md },
  edgeToEdge: { marginHorizontal: -spacing.lg },
});
