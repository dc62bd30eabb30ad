import { convertToFloat, decodeInstrumentFile } from '../../scripts/bank/instrumentFile';
import { INSTRUMENT_IDS } from '../../src/modules/instruments/instruments';
import { getCentsBetween } from '../../src/modules/instruments/pitch';
import { getInstrumentSamples } from '../../src/modules/instruments/samples';
import { STOPPED_CLOCK } from '../../src/modules/playback/audioEngine';
import { createLoopSchedule } from '../../src/modules/playback/schedule';
import { createRange } from '../../src/utils/arrays';
import { findOnsets } from '../../test/audio/findOnsets';
import { measurePeak } from '../../test/audio/measureLevel';
import { measurePitch } from '../../test/audio/measurePitch';
import { createScheduleTrack, SARON_SAMPLE } from '../../test/audio/schedules';
import { openNodeSampleBank } from '../bank/nodeSampleBank';
import { createNodeAudioEngine } from './nodeAudioEngine';

const SAMPLE_RATE = 48000;

async function createSaronEngine(sampleRate = SAMPLE_RATE) {
  const { readInstrumentFile } = await openNodeSampleBank();
  const engine = await createNodeAudioEngine(readInstrumentFile, sampleRate);
  await engine.loadSamples(['saron']);
  return engine;
}

async function measureSourcePitch() {
  const { readInstrumentFile } = await openNodeSampleBank();
  const samples = decodeInstrumentFile(await readInstrumentFile('saron'));
  const { frames } = samples.find(({ id }) => id === SARON_SAMPLE.id)!;
  return measurePitch(convertToFloat(frames.subarray(0, 44100)), 44100, SARON_SAMPLE.measuredHz!);
}

// 47,993 Hz has no small ratio to the bank's rate.
test.each([22050, 44100, 47993, 48000, 96000])(
  'keeps the pitch within 1 cent of the source at %d Hz',
  async sampleRate => {
    const engine = await createSaronEngine(sampleRate);

    engine.playSample(SARON_SAMPLE.id, 1);

    const { left } = engine.renderFrames(sampleRate);
    const pitchHz = measurePitch(left, sampleRate, SARON_SAMPLE.measuredHz!);
    expect(Math.abs(getCentsBetween(await measureSourcePitch(), pitchHz))).toBeLessThan(1);
  },
);

test('plays an edited schedule from the current position', async () => {
  const engine = await createSaronEngine();
  engine.startPlayback(createLoopSchedule([createScheduleTrack([])], 4, 60));
  engine.renderFrames(1.5 * SAMPLE_RATE);

  engine.scheduleEvents(createLoopSchedule([createScheduleTrack([1, 2])], 4, 60));

  const { left } = engine.renderFrames(SAMPLE_RATE);
  expect(findOnsets(left, SAMPLE_RATE)).toEqual([expect.closeTo(0.5, 2)]);
});

test('does not clip with 12 tracks at full volume', async () => {
  const engine = await createSaronEngine();
  const instruments = INSTRUMENT_IDS.slice(0, 12);
  await engine.loadSamples(instruments);
  const beats = createRange(16).map(index => index / 4);
  const tracks = instruments.map(id =>
    createScheduleTrack(beats, { id }, getInstrumentSamples(id, 'slendro')[0]),
  );

  engine.startPlayback(createLoopSchedule(tracks, 4, 120));

  const peak = measurePeak(engine.renderFrames(4 * SAMPLE_RATE).left);
  expect(peak).toBeGreaterThan(0.7);
  expect(peak).toBeLessThan(1);
});

test('returns the clock at which a note is struck', async () => {
  const engine = await createSaronEngine();
  engine.startPlayback(createLoopSchedule([], 4, 120));
  engine.renderFrames(2.5 * SAMPLE_RATE);

  expect(engine.playSample(SARON_SAMPLE.id, 1)).toEqual({
    isPlaying: true,
    positionBeats: 1,
    elapsedBeats: 5,
  });
});

test('tells its listeners when the beat limit ends playback', async () => {
  const engine = await createSaronEngine();
  const listener = jest.fn();
  engine.addPlaybackEndListener(listener);

  engine.startPlayback({ ...createLoopSchedule([], 4, 120), elapsedBeatLimit: 1 });
  engine.renderFrames(SAMPLE_RATE);

  expect(listener.mock.calls).toEqual([['finished']]);
  expect(engine.getClock()).toEqual(STOPPED_CLOCK);
});

test('throws for a schedule with a value out of range', async () => {
  const engine = await createSaronEngine();

  expect(() => engine.startPlayback(createLoopSchedule([], 4, NaN))).toThrow(RangeError);
});

test('rejects a damaged instrument file', async () => {
  const engine = await createNodeAudioEngine(async () => new Uint8Array(100));

  await expect(engine.loadSamples(['saron'])).rejects.toThrow('saron is invalid');
});
