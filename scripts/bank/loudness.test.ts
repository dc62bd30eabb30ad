import { createSine } from '../../test/audio/signals';
import { measureLoudness } from './loudness';

test('measures a full-scale 997 Hz sine at -3 LUFS, as BS.1770 specifies', () => {
  expect(measureLoudness(createSine({ frequencyHz: 997, amplitude: 1 }))).toBeCloseTo(-3.01, 1);
});

test('rates a high tone louder than a low tone of equal amplitude', () => {
  const highLoudness = measureLoudness(createSine({ frequencyHz: 4000 }));
  const lowLoudness = measureLoudness(createSine({ frequencyHz: 60 }));

  expect(highLoudness - lowLoudness).toBeGreaterThan(6);
});

test('is independent of the length of the tail', () => {
  const stroke = createSine({ seconds: 0.3 });
  const strokeWithTail = new Float32Array(88200);
  strokeWithTail.set(stroke);

  expect(measureLoudness(strokeWithTail)).toBeCloseTo(measureLoudness(stroke), 1);
});
