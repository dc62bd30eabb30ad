import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { BounceOptions, BounceRequest } from '../../src/modules/playback/audioEngine';
import { createLoopSchedule } from '../../src/modules/playback/schedule';
import { findOnsets } from '../../test/audio/findOnsets';
import { measurePeak } from '../../test/audio/measureLevel';
import { readWav } from '../../test/audio/readWav';
import { createScheduleTrack } from '../../test/audio/schedules';
import { openNodeSampleBank } from '../bank/nodeSampleBank';
import { MemoryFileService } from '../memoryFileService';
import { createDiskDestination } from './diskDestination';
import { createMemoryDestination } from './memoryDestination';
import { loadNodeWasmModule } from './nodeAudioEngine';
import { bounceWithWasm } from './wasmBounce';

const FRAME_COUNT = 5 * 44100;
const LONG_FRAME_COUNT = 200 * 44100;

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'laras-bounce-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

const getPath = (name: string) => path.join(directory, `${name}.wav`);
const readOutput = (name: string) => readWav(readFileSync(getPath(name)));

async function runBounce(
  fields: Partial<BounceRequest> = {},
  options: BounceOptions = {},
  destination = createDiskDestination(),
) {
  const tracks = [
    createScheduleTrack([0], { id: 'polos', pan: -0.5 }),
    createScheduleTrack([2], { id: 'sangsih 🎵', pan: 0.5 }),
  ];
  const request = {
    schedule: { ...createLoopSchedule(tracks, 4, 60), elapsedBeatLimit: 4 },
    frameCount: FRAME_COUNT,
    fadeFrameCount: 4410,
    outputs: [
      { trackIds: ['polos', 'sangsih 🎵'], path: getPath('mix') },
      { trackIds: ['polos'], path: getPath('polos') },
      { trackIds: ['sangsih 🎵'], path: getPath('sangsih') },
    ],
    ...fields,
  };
  const { readInstrumentFile } = await openNodeSampleBank();
  const module = await loadNodeWasmModule();
  await bounceWithWasm(module, readInstrumentFile, destination, request, options);
}

test('writes stereo 16-bit WAV at 44.1 kHz with the requested length', async () => {
  await runBounce();

  expect(readOutput('mix')).toMatchObject({
    channelCount: 2,
    bitDepth: 16,
    sampleRate: 44100,
    frameCount: FRAME_COUNT,
  });
});

test('puts only its own track in a stem', async () => {
  await runBounce();

  expect(findOnsets(readOutput('sangsih').mono, 44100)).toEqual([expect.closeTo(2, 2)]);
});

test('writes stems that sum to the mix within rounding', async () => {
  await runBounce();

  const [mix, polos, sangsih] = ['mix', 'polos', 'sangsih'].map(name => readOutput(name).left);
  const residual = mix.map((value, index) => value - polos[index] - sangsih[index]);
  expect(measurePeak(residual)).toBeLessThanOrEqual(1 / 32768);
});

test('writes the same bytes to memory as to disk', async () => {
  const files = new MemoryFileService();

  await runBounce();
  await runBounce({}, {}, createMemoryDestination(files));

  expect(readFileSync(getPath('mix')).equals(files.contentsByPath.get(getPath('mix'))!)).toBe(true);
});

test('lets timers run during a bounce', async () => {
  const fractions: number[] = [];
  let fractionAtTimeout = 1;
  const onProgress = (fraction: number) => {
    if (fractions.push(fraction) === 1) {
      setTimeout(() => (fractionAtTimeout = fractions.at(-1)!));
    }
  };

  await runBounce({ frameCount: LONG_FRAME_COUNT }, { onProgress });

  expect(fractionAtTimeout).toBeLessThan(1);
});

test('leaves no file when cancelled while writing', async () => {
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.5 && controller.abort();

  await expect(
    runBounce({ frameCount: LONG_FRAME_COUNT }, { onProgress, signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(readdirSync(directory)).toEqual([]);
});

test('leaves no file when another cannot be written', async () => {
  const outputs = ['mix', 'missing/stem'].map(name => ({ trackIds: [], path: getPath(name) }));

  await expect(runBounce({ outputs })).rejects.toMatchObject({ code: 'FAILED' });
  expect(readdirSync(directory)).toEqual([]);
});

test('leaves no file when space runs out', async () => {
  const files = new MemoryFileService();
  files.freeByteCount = 1_000_000;

  await expect(runBounce({}, {}, createMemoryDestination(files))).rejects.toMatchObject({
    code: 'NO_SPACE',
  });
  expect(files.contentsByPath.size).toBe(0);
});

test('fails for an unknown track id', async () => {
  const outputs = [{ trackIds: ['unknown'], path: getPath('mix') }];

  await expect(runBounce({ outputs })).rejects.toMatchObject({ code: 'FAILED' });
});
