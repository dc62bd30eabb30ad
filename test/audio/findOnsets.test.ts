import { findOnsets } from './findOnsets';
import { createSine } from './signals';

test('finds a note that starts over a ringing one', () => {
  const frames = createSine({ amplitude: 0.1 });
  frames.set(createSine({ seconds: 0.75, amplitude: 0.5 }), 11025);

  expect(findOnsets(frames, 44100)).toEqual([0, expect.closeTo(0.25, 2)]);
});

test('finds nothing in silence', () => {
  expect(findOnsets(new Float32Array(44100), 44100)).toEqual([]);
});
