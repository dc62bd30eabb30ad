import { measurePitch } from '../../test/audio/measurePitch';
import { createSine, mixSignals } from '../../test/audio/signals';
import { getSample } from '../../src/modules/instruments/samples';
import {
  boostGongPartials,
  correctRecording,
  fitLength,
  removeRumble,
  selectChannel,
  trimLeadIn,
} from './corrections';
import { convertGainToDb, measurePeak } from './loudness';

/** Returns the gain in dB that `filter` applies to a sine once it has settled. */
function measureGainDb(frequencyHz, filter) {
  const output = filter(createSine({ frequencyHz, amplitude: 1 }));
  return convertGainToDb(measurePeak(output.subarray(22050)));
}

function createConstant(frameCount, value) {
  return new Float32Array(frameCount).fill(value);
}

describe('selectChannel', () => {
  const strongFundamental = createSine({ frequencyHz: 500, amplitude: 0.3 });
  const strongOvertone = mixSignals(
    createSine({ frequencyHz: 500, amplitude: 0.1 }),
    createSine({ frequencyHz: 1400, amplitude: 0.8 }),
  );

  test('selects the channel that is stronger at the pitch, on either side', () => {
    expect(selectChannel([strongFundamental, strongOvertone], 500)).toBe(strongFundamental);
    expect(selectChannel([strongOvertone, strongFundamental], 500)).toBe(strongFundamental);
  });

  test('selects the stronger channel overall for an unpitched stroke', () => {
    expect(selectChannel([strongFundamental, strongOvertone], null)).toBe(strongOvertone);
  });
});

describe('removeRumble', () => {
  const filterGambang = frames => removeRumble(frames, { instrument: 'gambang', measuredHz: 1000 });

  test('attenuates 150 Hz by more than 45 dB under a 1000 Hz note', () => {
    expect(measureGainDb(150, filterGambang)).toBeLessThan(-45);
  });

  test('keeps the fundamental', () => {
    expect(measureGainDb(1000, filterGambang)).toBeGreaterThan(-0.2);
  });

  test.each([
    { instrument: 'gongAgeng', measuredHz: 99.55 },
    { instrument: 'kempul', measuredHz: 228 },
    { instrument: 'kendhang', measuredHz: null },
  ] as const)('keeps 55 Hz on the $instrument', sample => {
    expect(measureGainDb(55, frames => removeRumble(frames, sample))).toBeGreaterThan(-0.2);
  });
});

describe('boostGongPartials', () => {
  test('raises an upper partial by 9 dB', () => {
    expect(measureGainDb(900, frames => boostGongPartials(frames, 'gongAgeng'))).toBeCloseTo(9, 0);
  });

  test('changes the strongest partial by less than 1 dB', () => {
    const gainDb = measureGainDb(99.55, frames => boostGongPartials(frames, 'gongAgeng'));

    expect(Math.abs(gainDb)).toBeLessThan(1);
  });

  test('leaves other instruments unchanged', () => {
    const frames = createSine({});

    expect(boostGongPartials(frames, 'kempul')).toBe(frames);
  });
});

describe('trimLeadIn', () => {
  const noise = createConstant(3528, 0.01);

  test('starts 1 ms before the attack', () => {
    const trimmed = trimLeadIn(Float32Array.of(...noise, ...createConstant(1000, 1)));

    expect(trimmed.indexOf(1)).toBe(44);
  });

  test('keeps a quiet attack whose peak comes later', () => {
    const attack = createConstant(2000, 0.125);

    const trimmed = trimLeadIn(Float32Array.of(...noise, ...attack, 1));

    expect(trimmed.indexOf(0.125)).toBe(44);
  });

  test('fades in over 0.5 ms', () => {
    const trimmed = trimLeadIn(createConstant(1000, 1));

    expect([trimmed[0], trimmed[11], trimmed[22]]).toEqual([0, 0.5, 1]);
  });
});

describe('fitLength', () => {
  test('cuts a long tail at the duration', () => {
    expect(fitLength(createConstant(88200, 1), 1)).toHaveLength(44100);
  });

  test('fades the last quarter to silence', () => {
    const fitted = fitLength(createConstant(88200, 1), 1);

    expect(fitted[33074]).toBe(1);
    expect(fitted[38587]).toBeCloseTo(0.5, 3);
    expect(fitted[44099]).toBe(0);
  });

  test('fades a short recording before padding it', () => {
    const fitted = fitLength(createConstant(22050, 1), 1);

    expect(fitted).toHaveLength(44100);
    expect(measurePeak(fitted.subarray(22000))).toBeLessThan(0.001);
  });
});

describe('correctRecording', () => {
  const sample = getSample('bonangBarung-pelog-o1-d1-open');
  const left = createSine({ frequencyHz: 284.05, seconds: 4, amplitude: 0.5 });

  test('keeps the fundamental of channels that are out of phase', () => {
    const corrected = correctRecording([left, left.map(value => -value)], sample);

    expect(measurePeak(corrected.subarray(4410))).toBeCloseTo(0.5, 1);
  });

  test('does not change the pitch', () => {
    expect(measurePitch(correctRecording([left, left], sample), 44100)).toBeCloseTo(284.05, 1);
  });
});
