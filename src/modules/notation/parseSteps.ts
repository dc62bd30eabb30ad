import type { Step } from '../composition/track';

/** Reads notation in the app's own style, such as `.6.5 .1'.(6,)`, as one step per symbol. */
export function parseSteps(text: string): Step[] {
  return [...text.matchAll(/\.|([1-8])('*)(,*)/g)].map(([, digit, highMarks, lowMarks]) =>
    digit ? { degree: Number(digit), octave: highMarks.length - lowMarks.length } : null,
  );
}
