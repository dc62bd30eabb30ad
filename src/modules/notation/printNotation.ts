import { splitIntoChunks } from '../../utils/arrays';
import type { Track } from '../composition/track';
import { getBeatStrokes, type Cycle } from '../cycle/cycleShape';
import { findBuiltinShape } from '../cycle/forms';
import { INSTRUMENTS } from '../instruments/instruments';
import { TUNING_NAMES, type Tuning } from '../instruments/tuning';
import { formatStep } from '../library/stepsCodec';
import { FIELD_NAMES, formatCycle } from './notationHeader';

const GROUP_STEP_COUNT = 4;
const LINE_STEP_COUNT = 16;

interface Title {
  readonly name: string;
  readonly tuning: Tuning;
  readonly tempo?: number;
}

function joinGroups(symbols: readonly string[]): string {
  return splitIntoChunks(symbols, GROUP_STEP_COUNT)
    .map(group => group.join(''))
    .join(' ');
}

function printHeader(track: Track, cycle: Cycle, { name, tuning, tempo }: Title): string[] {
  const instrument = INSTRUMENTS[track.instrument];
  const form = findBuiltinShape(cycle);
  const values: Record<keyof typeof FIELD_NAMES, string | number | false | undefined> = {
    name,
    form: form?.name,
    cycle: !form && joinGroups(formatCycle(cycle)),
    tuning: TUNING_NAMES[tuning],
    tempo,
    instrument: instrument.name,
    subdivision: track.subdivision > 1 && track.subdivision,
    octave: track.octave,
    articulation: track.articulation !== instrument.defaultArticulation && track.articulation,
    octaveDoubling: track.octaveDoubling && 'yes',
  };
  return (Object.keys(values) as (keyof typeof values)[])
    .filter(field => values[field])
    .map(field => `${FIELD_NAMES[field]}: ${values[field]}`);
}

/** Returns a track as text that `readNotation` reads back unchanged. */
export function printNotation(track: Track, cycle: Cycle, title: Title): string {
  const strokes = getBeatStrokes(cycle);
  const gonganTexts = splitIntoChunks(track.steps, cycle.beats * track.subdivision).map(steps => {
    const symbols = steps.map((step, index) =>
      strokes[index / track.subdivision] === 'gong' ? `(${formatStep(step)})` : formatStep(step),
    );
    return splitIntoChunks(symbols, LINE_STEP_COUNT).map(joinGroups).join('\n');
  });
  const hasLongGongan = cycle.beats * track.subdivision > LINE_STEP_COUNT;
  const body = gonganTexts.join(hasLongGongan ? '\n\n' : '\n');
  return `${printHeader(track, cycle, title).join('\n')}\n\n${body}\n`;
}
