import { measureLevelAt } from './measureLevel';
import { createSine, mixSignals } from './signals';

test('measures one partial beside a louder one', () => {
  const frames = mixSignals(
    createSine({ frequencyHz: 300, amplitude: 0.1 }),
    createSine({ frequencyHz: 340, amplitude: 0.8 }),
  );

  expect(measureLevelAt(frames, 44100, 300)).toBeCloseTo(0.1, 3);
});
