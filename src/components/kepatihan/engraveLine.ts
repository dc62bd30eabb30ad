import type { Stroke } from '../../modules/cycle/cycleShape';
import { INSTRUMENTS, type InstrumentId } from '../../modules/instruments/instruments';
import { getKendhangStroke } from '../../modules/instruments/kendhang';
import type { Note } from '../../modules/instruments/note';
import { getRhythm } from './beams';
import { getStepX, type Metrics } from './metrics';
import { getCirclePath, getOctaveDotPath, getStrokeMarkPath } from '../svgPaths';
import type { Phrase } from './phrase';

/** One line of notation. Every shape of one colour is in one SVG path. */
interface Engraving {
  readonly symbols: readonly { readonly x: number; readonly text: string }[];
  readonly restPath: string;
  readonly octaveDotPath: string;
  readonly beamPath: string;
  readonly markPaths: Record<Stroke, string>;
}

function getSymbol(instrument: InstrumentId, note: Note): Note & { text: string } {
  if (instrument === 'kendhang') {
    return { ...note, octave: 0, text: getKendhangStroke(note.degree).symbol };
  }
  return INSTRUMENTS[instrument].hasSinglePitch
    ? { ...note, octave: 0, text: '×' }
    : { ...note, text: String(note.degree) };
}

export function engraveLine(phrase: Phrase, metrics: Metrics): Engraving {
  const { instrument, subdivision, steps, strokes } = phrase;
  const { fontSize, noteY } = metrics;
  const getX = (stepIndex: number): number => getStepX(phrase, metrics, stepIndex);

  const symbols: { x: number; text: string }[] = [];
  const markPaths = { gong: '', kenong: '', kempul: '', kethuk: '' };
  let restPath = '';
  let octaveDotPath = '';
  let beamPath = '';

  strokes.forEach((stroke, beatIndex) => {
    const beatStepIndex = beatIndex * subdivision;
    if (stroke) {
      const y = stroke === 'gong' ? noteY : fontSize * 0.6;
      markPaths[stroke] += getStrokeMarkPath(stroke, getX(beatStepIndex), y, fontSize);
    }

    const { writtenIndexes, beams } = getRhythm(steps, beatStepIndex, subdivision);
    for (const index of writtenIndexes) {
      const step = steps[index];
      if (step) {
        const { text, octave } = getSymbol(instrument, step);
        symbols.push({ x: getX(index), text });
        octaveDotPath += getOctaveDotPath(octave, getX(index), noteY, fontSize);
      } else {
        restPath += getCirclePath(getX(index), noteY, fontSize * 0.1);
      }
    }
    for (const { firstIndex, lastIndex, level } of beams) {
      const y = noteY - fontSize * (1.12 - 0.2 * level);
      const overhang = fontSize * 0.3;
      beamPath += `M${getX(firstIndex) - overhang} ${y}H${getX(lastIndex) + overhang}`;
    }
  });
  return { symbols, restPath, octaveDotPath, beamPath, markPaths };
}
