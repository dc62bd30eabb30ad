import { getBeatStrokes, type Cycle, type Stroke } from '../cycle/cycleShape';
import type { InstrumentId } from '../instruments/instruments';
import type { Tuning } from '../instruments/tuning';
import type { Track } from './track';
import { getPlayableNotes } from './trackRange';

const NOTE_PROBABILITY = 0.6;

/** The markers on which each punctuating instrument plays. The kenong also joins the gong. */
const MARKER_STROKES: Partial<Record<InstrumentId, readonly Stroke[]>> = {
  gongAgeng: ['gong'],
  gongSuwukan: ['gong'],
  kenong: ['kenong', 'gong'],
  kempul: ['kempul'],
};

/** Returns a number from 0 up to, but excluding, 1. */
export type RandomSource = () => number;

/** Refills every step of the track, in all gongan. */
export function randomizeTrack(
  track: Track,
  cycle: Cycle,
  tuning: Tuning,
  random: RandomSource,
): Track {
  const notes = getPlayableNotes(track, tuning);
  const markerStrokes = MARKER_STROKES[track.instrument];
  const isMarkerBeat = getBeatStrokes(cycle).map(
    stroke => stroke !== null && markerStrokes?.includes(stroke),
  );
  const steps = track.steps.map((_, index) => {
    const isEligible =
      !markerStrokes ||
      (index % track.subdivision === 0 && isMarkerBeat[(index / track.subdivision) % cycle.beats]);
    return isEligible && random() < NOTE_PROBABILITY
      ? notes[Math.floor(random() * notes.length)]
      : null;
  });
  return { ...track, steps };
}
