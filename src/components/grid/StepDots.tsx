import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Step } from '../../modules/composition/track';
import { isMelodic } from '../../modules/composition/trackRange';
import { INSTRUMENTS, type InstrumentId } from '../../modules/instruments/instruments';
import type { Note } from '../../modules/instruments/note';
import { getCirclePath, getOctaveDotPath } from '../svgPaths';
import { colors } from '../theme';
import { getCellOrigin, type GridLayout } from './gridLayout';
import { getNoteColors } from './noteAppearance';
import { getDigitFontSize } from './stepSymbol';

const REST_RADIUS = 1.5;

interface Props {
  layout: GridLayout;
  /** One per cell. */
  steps: readonly Step[];
  instrument: InstrumentId;
  silentDegrees: readonly number[];
  isAudible: boolean;
}

function getNoteDotPath({ instrument, layout }: Props, note: Note, x: number, y: number): string {
  const fontSize = getDigitFontSize(layout);
  if (INSTRUMENTS[instrument].hasSinglePitch) {
    return getCirclePath(x, y, fontSize * 0.35);
  }
  return isMelodic(instrument) ? getOctaveDotPath(note.octave, x, y, fontSize) : '';
}

function getDotPaths(props: Props): Record<'rests' | 'notes' | 'silentNotes', string> {
  const { layout, steps, silentDegrees } = props;
  const paths = { rests: '', notes: '', silentNotes: '' };
  steps.forEach((step, cellIndex) => {
    const { left, top } = getCellOrigin(layout, cellIndex);
    const x = left + layout.cellWidth / 2;
    const y = top + layout.cellHeight / 2;
    if (step) {
      const pathName = silentDegrees.includes(step.degree) ? 'silentNotes' : 'notes';
      paths[pathName] += getNoteDotPath(props, step, x, y);
    } else if (cellIndex % layout.cellsPerBeat === 0) {
      paths.rests += getCirclePath(x, y, REST_RADIUS);
    }
  });
  return paths;
}

/** Every dot of a grid, as one drawing over its cells: rests, octaves and one-pitch strikes. */
export function StepDots(props: Props): ReactElement {
  const { layout, instrument, isAudible } = props;
  const paths = getDotPaths(props);
  return (
    <Svg aria-hidden width="100%" height={layout.height} style={styles.drawing}>
      <Path d={paths.rests} fill={colors.secondaryText} />
      <Path d={paths.notes} fill={getNoteColors(instrument, isAudible ? 'audible' : 'muted').ink} />
      <Path d={paths.silentNotes} fill={getNoteColors(instrument, 'silent').ink} />
    </Svg>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
