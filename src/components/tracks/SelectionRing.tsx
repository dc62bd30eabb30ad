import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../context/store';
import { selectSelection } from '../../modules/editor/editorSelectors';
import { getCellOrigin, getCellRadius, type GridLayout } from '../grid/gridLayout';
import { colors } from '../theme';

const RING_OFFSET = 3;

interface Props {
  trackId: string;
  layout: GridLayout;
}

/** Marks the selected step of a track. It subscribes by itself, to move before the grid renders. */
export function SelectionRing({ trackId, layout }: Props): ReactElement | null {
  const stepIndex = useAppSelector(state => {
    const selection = selectSelection(state);
    return selection?.track.id === trackId ? selection.stepIndex : null;
  });
  if (stepIndex === null) {
    return null;
  }

  const { left, top } = getCellOrigin(layout, stepIndex % layout.cellCount);
  const frame = {
    left: left - RING_OFFSET,
    top: top - RING_OFFSET,
    width: layout.cellWidth + 2 * RING_OFFSET,
    height: layout.cellHeight + 2 * RING_OFFSET,
    borderRadius: getCellRadius(layout) + RING_OFFSET,
  };
  return <View style={[styles.ring, frame]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 2, borderColor: colors.text, pointerEvents: 'none' },
});
