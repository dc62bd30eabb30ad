import { z } from 'zod';
import { createRange } from '../../utils/arrays';
import type { Step } from '../composition/track';

const MAX_DEGREE = 8;
export const MAX_STORED_OCTAVE_OFFSET = 8;

export function formatStep(step: Step): string {
  if (!step) {
    return '.';
  }
  return step.degree + (step.octave > 0 ? "'" : ',').repeat(Math.abs(step.octave));
}

const ALL_NOTES = createRange(MAX_DEGREE).flatMap(degreeIndex =>
  createRange(2 * MAX_STORED_OCTAVE_OFFSET + 1).map(octaveIndex => ({
    degree: degreeIndex + 1,
    octave: octaveIndex - MAX_STORED_OCTAVE_OFFSET,
  })),
);

const STEPS_BY_TOKEN = new Map([null, ...ALL_NOTES].map(step => [formatStep(step), step]));

/** An edit replaces one track's steps, so an autosave formats only that track. */
const textsBySteps = new WeakMap<readonly Step[], string>();

/** Steps as text, such as `. 6, . 1'`: a tenth of their size as JSON objects. */
export const stepsCodec = z.codec(z.string(), z.custom<readonly Step[]>(), {
  decode(text, context) {
    const tokens = text.split(' ').filter(Boolean);
    const steps = tokens.map(token => STEPS_BY_TOKEN.get(token));
    const invalidIndex = steps.indexOf(undefined);
    if (invalidIndex >= 0) {
      const message = `step ${invalidIndex + 1} is not a note or a rest`;
      context.issues.push({ code: 'custom', message, input: tokens[invalidIndex] });
      return z.NEVER;
    }
    return steps as Step[];
  },
  encode(steps) {
    const text = textsBySteps.get(steps) ?? steps.map(formatStep).join(' ');
    textsBySteps.set(steps, text);
    return text;
  },
});
