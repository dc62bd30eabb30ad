import { createSine } from '../../test/audio/signals';
import { getTargetLoudness, normalizeLoudness, PEAK_CEILING_DBFS } from './levels';
import { convertGainToDb, measureLoudness, measurePeak } from './loudness';

const OPEN_KEMPUL = { instrument: 'kempul', articulation: 'open' } as const;

test.each([1, 0.04])('brings a note of amplitude %d to the target loudness', amplitude => {
  const normalized = normalizeLoudness(createSine({ amplitude }), OPEN_KEMPUL);

  expect(measureLoudness(normalized)).toBeCloseTo(getTargetLoudness(OPEN_KEMPUL), 2);
});

test('makes a soft stroke 6 dB softer than an open one', () => {
  const open = normalizeLoudness(createSine({}), OPEN_KEMPUL);
  const soft = normalizeLoudness(createSine({}), { ...OPEN_KEMPUL, articulation: 'soft' });

  expect(measureLoudness(open) - measureLoudness(soft)).toBeCloseTo(6, 2);
});

test('stops at the peak ceiling when the attack is too sharp for the target', () => {
  const frames = createSine({ amplitude: 0.01 });
  frames[100] = 0.5;

  const peak = measurePeak(normalizeLoudness(frames, OPEN_KEMPUL));

  expect(convertGainToDb(peak)).toBeCloseTo(PEAK_CEILING_DBFS, 2);
});
