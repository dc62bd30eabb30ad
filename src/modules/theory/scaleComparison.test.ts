import type { Tuning } from '../instruments/tuning';
import { getKeyRange, getScaleTones } from './scaleComparison';

function getCentsApart(degree: number) {
  const getSemitones = (tuning: Tuning) =>
    getScaleTones(tuning).find(tone => tone.sample.degree === degree)!.semitones;
  return 100 * Math.abs(getSemitones('pelog') - getSemitones('slendro'));
}

test('spans the piano keys from C5 to C6', () => {
  expect(getKeyRange()).toEqual({ lowestKey: 72, highestKey: 84 });
});

describe('the catalog agrees with the article', () => {
  test('every sléndro step is between 220 and 260 cents', () => {
    const steps = getScaleTones('slendro').flatMap(tone => tone.stepCents ?? []);

    expect(steps.filter(cents => cents >= 220 && cents <= 260)).toHaveLength(5);
  });

  test('6 is the same pitch in both tunings', () => {
    expect(getCentsApart(6)).toBeLessThan(5);
  });

  test('the two 1s are more than a piano key apart', () => {
    expect(getCentsApart(1)).toBeGreaterThan(100);
  });
});
