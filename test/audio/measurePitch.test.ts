import { getCentsBetween } from '../../src/modules/instruments/pitch';
import { measurePitch } from './measurePitch';
import { createSine, mixSignals } from './signals';

test.each([63.76, 905.3, 2400])('measures a %d Hz sine within 0.1 cent', frequencyHz => {
  const frames = createSine({ frequencyHz, seconds: 0.25 });

  expect(Math.abs(getCentsBetween(frequencyHz, measurePitch(frames, 44100)))).toBeLessThan(0.1);
});

test('ignores a stronger partial that is far from nearHz', () => {
  const frames = mixSignals(
    createSine({ frequencyHz: 300, amplitude: 0.1 }),
    createSine({ frequencyHz: 820, amplitude: 0.8 }),
  );

  expect(measurePitch(frames, 44100, 305)).toBeCloseTo(300, 1);
});
