import { STROKES, type Cycle, type CycleShape, type Stroke } from '../cycle/cycleShape';
import { KETAWANG, LADRANG, LANCARAN } from '../cycle/forms';
import type { Tuning } from '../instruments/tuning';
import { startOnGong } from '../export/startOnGong';
import { compileBase } from '../playback/compileBase';
import { createLoopSchedule, type Schedule } from '../playback/schedule';

export const FORM_IDS = ['lancaran', 'ketawang', 'ladrang'] as const;
export type FormId = (typeof FORM_IDS)[number];

export const DEMO_FORMS: Record<FormId, { readonly shape: CycleShape; readonly tempo: number }> = {
  lancaran: { shape: LANCARAN, tempo: 150 },
  ketawang: { shape: KETAWANG, tempo: 100 },
  ladrang: { shape: LADRANG, tempo: 100 },
};

/** Returns the form with only its strongest `layerCount` strokes. */
export function getLayeredCycle(formId: FormId, layerCount: number): Cycle {
  const { beats, markers } = DEMO_FORMS[formId].shape;
  return { beats, markers: markers.filter(marker => STROKES.indexOf(marker.stroke) < layerCount) };
}

/** Loops the form's strongest `layerCount` strokes, starting on the gong. */
export function compileLayers(formId: FormId, layerCount: number, tuning: Tuning): Schedule {
  const { shape, tempo } = DEMO_FORMS[formId];
  // Silencing a track, unlike removing its markers, also silences the kenong under the gong.
  const tracks = compileBase(shape, tuning).map((track, index) =>
    index < layerCount ? track : { ...track, gain: 0 },
  );
  return startOnGong(createLoopSchedule(tracks, shape.beats, tempo));
}

/** Returns where a stroke falls, such as "The kempul sounds on beats 6, 10 and 14." */
export function describeLayer(formId: FormId, stroke: Stroke): string {
  const beats = DEMO_FORMS[formId].shape.markers
    .filter(marker => marker.stroke === stroke || (stroke === 'kenong' && marker.stroke === 'gong'))
    .map(marker => marker.beat);
  const list =
    beats.length === 1
      ? `beat ${beats[0]}`
      : `beats ${beats.slice(0, -1).join(', ')} and ${beats.at(-1)}`;
  return `The ${stroke} sounds on ${list}.`;
}
