import { createRange } from '../../utils/arrays';
import { createRests, type Step } from '../composition/track';
import { compareNotes, type Note } from '../instruments/note';
import { getSample } from '../instruments/samples';
import { compileTrack } from '../playback/compileTrack';
import type { Interlock } from './interlock';
import type { Part } from './pattern';

/** The strokes that are drawn at one time. */
export interface Figure extends Record<Part, readonly Step[]> {
  readonly startBeat: number;
  readonly beatCount: number;
  /** The notes that sound, from low to high. */
  readonly tones: readonly Note[];
}

/** Reads a part back from the events that the engine receives, so a silent degree is a rest. */
function getScheduledSteps({ tracks, tuning }: Interlock, part: Part): Step[] {
  const track = tracks[part];
  const steps = createRests(track.steps.length);
  for (const event of compileTrack(track, tuning).events) {
    const { degree, octave } = getSample(event.sampleId);
    steps[event.beat * track.subdivision] = { degree, octave: octave - track.octave };
  }
  return steps;
}

function getTones(steps: readonly Step[]): Note[] {
  return steps
    .filter(step => step !== null)
    .sort(compareNotes)
    .filter((note, index, notes) => index === 0 || compareNotes(note, notes[index - 1]) !== 0);
}

export function getFigures(interlock: Interlock): Figure[] {
  const { figureStrokeCount, subdivision } = interlock;
  const polosSteps = getScheduledSteps(interlock, 'polos');
  const sangsihSteps = getScheduledSteps(interlock, 'sangsih');
  return createRange(polosSteps.length / figureStrokeCount).map(figureIndex => {
    const startIndex = figureIndex * figureStrokeCount;
    const polos = polosSteps.slice(startIndex, startIndex + figureStrokeCount);
    const sangsih = sangsihSteps.slice(startIndex, startIndex + figureStrokeCount);
    return {
      polos,
      sangsih,
      startBeat: startIndex / subdivision,
      beatCount: figureStrokeCount / subdivision,
      tones: getTones([...polos, ...sangsih]),
    };
  });
}

/** Returns the index in `figure.tones` of each stroke of `part`, or null for a rest. */
export function getToneIndexes(figure: Figure, part: Part): (number | null)[] {
  return figure[part].map(
    step => step && figure.tones.findIndex(tone => compareNotes(tone, step) === 0),
  );
}
