import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Step } from '../../modules/composition/track';
import type { InstrumentId } from '../../modules/instruments/instruments';
import type { Note } from '../../modules/instruments/note';
import { clamp } from '../../utils/math';
import { formatCount } from '../../utils/text';
import { colors, getInstrumentColor } from '../theme';
import { getCellOrigin, type GridLayout } from './gridLayout';

const MARK_HEIGHT_RATIO = 0.35;
const MUTED_OPACITY = 0.44;
const SCREEN_READER_ACTIONS = [{ name: 'activate' }];

interface Props {
  layout: GridLayout;
  /** One per cell. */
  steps: readonly Step[];
  instrument: InstrumentId;
  trackName: string;
  silentDegrees: readonly number[];
  isAudible: boolean;
  onActivate: () => void;
}

/** Returns a note's height in its cell, from 0 for low 5 to 1 for high 3. */
function getPitchRatio(note: Note): number {
  return clamp((note.octave * 7 + note.degree + 2) / 12, 0, 1);
}

function getContourPaths({
  layout,
  steps,
  silentDegrees,
}: Props): Record<'cells' | 'marks' | 'silentMarks', string> {
  const { cellWidth, cellHeight } = layout;
  const width = cellWidth.toFixed(1);
  const markHeight = Math.round(cellHeight * MARK_HEIGHT_RATIO);
  const paths = { cells: '', marks: '', silentMarks: '' };
  steps.forEach((step, cellIndex) => {
    const { left, top } = getCellOrigin(layout, cellIndex);
    const getBar = (offset: number, height: number): string =>
      `M${left.toFixed(1)} ${top + offset}h${width}v${height}h-${width}Z`;
    paths.cells += getBar(0, cellHeight);
    if (step) {
      const offset = Math.round((1 - getPitchRatio(step)) * (cellHeight - markHeight));
      const pathName = silentDegrees.includes(step.degree) ? 'silentMarks' : 'marks';
      paths[pathName] += getBar(offset, markHeight);
    }
  });
  return paths;
}

/**
 * Steps too narrow or too many for digits, as marks placed by pitch. It is one drawing and one
 * screen-reader stop for up to 256 steps: selecting any of them opens the track into full cells.
 */
export function StepContour(props: Props): ReactElement {
  const { layout, steps, instrument, trackName, isAudible, onActivate } = props;
  const paths = getContourPaths(props);
  return (
    <View
      accessible
      role="button"
      aria-label={`${trackName} steps, ${formatCount(steps.filter(Boolean).length, 'note')}`}
      accessibilityHint="Opens the steps for editing"
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={onActivate}
    >
      <Svg width="100%" height={layout.height} style={styles.drawing}>
        <Path d={paths.cells} fill={colors.raised} />
        <Path
          d={paths.marks}
          fill={getInstrumentColor(instrument)}
          fillOpacity={isAudible ? 1 : MUTED_OPACITY}
        />
        <Path d={paths.silentMarks} fill={colors.dangerTint} stroke={colors.danger} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
