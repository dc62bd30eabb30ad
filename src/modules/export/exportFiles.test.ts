import { loadNodeWasmModule } from '../../../dev/audio/nodeAudioEngine';
import { createMemoryDestination } from '../../../dev/audio/memoryDestination';
import { bounceWithWasm } from '../../../dev/audio/wasmBounce';
import { MemoryFileService } from '../../../dev/memoryFileService';
import { CACHED_STAND_IN_BANK } from '../../../test/audio/cachedStandInBank';
import { measureLevelAt, measurePeak, sliceSeconds } from '../../../test/audio/measureLevel';
import { readWav } from '../../../test/audio/readWav';
import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakeServices';
import { LANCARAN } from '../cycle/forms';
import { getInstrumentSamples } from '../instruments/samples';
import { planBounce } from './bouncePlan';
import { exportFiles, getExportErrorMessage } from './exportFiles';
import { createExportJob, DEFAULT_EXPORT_OPTIONS } from './exportJob';

const SAMPLE_RATE = 44100;
const PCM_STEP = 1 / 32768;

/** Returns the real engine over files in memory. */
async function createServices() {
  const files = new MemoryFileService();
  const module = await loadNodeWasmModule();
  const { readInstrumentFile } = CACHED_STAND_IN_BANK;
  const bounceToFile = (request, options) =>
    bounceWithWasm(module, readInstrumentFile, createMemoryDestination(files), request, options);
  return { files, audioEngine: { bounceToFile } };
}

function createJob(tracks = [], fields = {}, options = {}) {
  const composition = createPiece(tracks, { tempo: 120, ...fields });
  return createExportJob(composition, LANCARAN, 'pelog', { ...DEFAULT_EXPORT_OPTIONS, ...options });
}

async function exportWavs(job, format) {
  const services = await createServices();
  const { paths } = await exportFiles(job, format, services);
  return paths.map(path => readWav(services.files.contentsByPath.get(path)));
}

const sliceWav = (wav, start, end) => sliceSeconds(wav.mono, SAMPLE_RATE, start, end);

describe('the mix of the base', () => {
  let mix;
  beforeAll(async () => {
    [mix] = await exportWavs(createJob(), 'audio');
  });

  test('is 40 seconds of stereo 16-bit audio at 44.1 kHz', () => {
    const { sampleRate, channelCount, bitDepth, frameCount } = mix;

    expect([sampleRate, channelCount, bitDepth, frameCount]).toEqual([44100, 2, 16, 40 * 44100]);
  });

  test('peaks at -1 dBFS', () => {
    expect(Math.max(measurePeak(mix.left), measurePeak(mix.right))).toBeCloseTo(0.891, 2);
  });

  test('fades the ringing gong to silence', () => {
    expect(measurePeak(sliceWav(mix, 36, 37))).toBeGreaterThan(0.01);
    expect(measurePeak(sliceWav(mix, 39.98, 40))).toBeLessThanOrEqual(PCM_STEP);
  });
});

describe('separately exported stems of a piece that steals voices', () => {
  // Each kempul track rings 6 notes for 6 seconds, so 10 tracks need 60 voices.
  const tracks = Array.from({ length: 10 }, (_, index) =>
    createNotatedTrack('kempul', '1235 6712 3567 1235', { volume: 1 - index / 20, pan: 0 }),
  );
  let mix;
  let stems;
  beforeAll(async () => {
    const job = createJob(tracks, { tempo: 200 }, { loopCount: 1 });
    [mix] = await exportWavs(job, 'audio');
    stems = await exportWavs(job, 'stems');
  });

  test('have the frame count of the mix', () => {
    expect(stems.map(stem => stem.frameCount)).toEqual(Array(11).fill(mix.frameCount));
  });

  test('lack the stolen notes', () => {
    const getFirstLevel = wav => measurePeak(sliceWav(wav, 0, 0.25));
    const [first, last] = [stems[0], stems[9]];
    const scale = getFirstLevel(first) / getFirstLevel(last);

    // Apart from stealing, the tracks differ only in volume.
    const difference = first.mono.map((value, index) => value - scale * last.mono[index]);
    expect(measurePeak(difference)).toBeGreaterThan(0.01);
  });

  test.each(['left', 'right'])('sum to the %s channel of the mix within rounding', channel => {
    const difference = stems.reduce(
      (rest, stem) => rest.map((value, index) => value - stem[channel][index]),
      mix[channel],
    );

    expect(measurePeak(difference)).toBeLessThanOrEqual(((stems.length + 1) / 2) * PCM_STEP);
  });

  test('do not clip', () => {
    const peaks = [mix, ...stems].flatMap(wav => [wav.left, wav.right].map(measurePeak));

    expect(Math.max(...peaks)).toBeLessThan(0.9);
  });
});

test('starts and ends with the gong when it is on the downbeat', async () => {
  const gongHz = getInstrumentSamples('gongAgeng', 'pelog')[0].measuredHz;

  const [mix] = await exportWavs(createJob([], {}, { loopCount: 1, startsOnGong: true }), 'audio');

  const [opening, beforeEnd, closing] = [0, 7.5, 8].map(start =>
    measureLevelAt(sliceWav(mix, start, start + 0.5), SAMPLE_RATE, gongHz),
  );
  expect(opening).toBeGreaterThan(10 * beforeEnd);
  expect(closing / opening).toBeCloseTo(1, 1);
});

test('predicts the size of the file', async () => {
  const job = createJob([createNotatedTrack()], { tempo: 113, baseMuted: true }, { loopCount: 1 });
  const services = await createServices();

  const { paths } = await exportFiles(job, 'audio', services);

  expect(services.files.contentsByPath.get(paths[0]).length).toBe(planBounce(job).fileByteCount);
});

test('leaves no file when cancelled while writing', async () => {
  const services = await createServices();
  const controller = new AbortController();
  const onProgress = fraction => fraction > 0.5 && controller.abort();

  const result = exportFiles(createJob(), 'stems', services, {
    onProgress,
    signal: controller.signal,
  });

  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(services.files.contentsByPath.size).toBe(0);
});

test('leaves no MIDI file when cancelled', async () => {
  const services = createFakeServices();

  const result = exportFiles(createJob(), 'midi', services, { signal: AbortSignal.abort() });

  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(services.files.contentsByPath.size).toBe(0);
});

test('reports a full device before it renders', async () => {
  const services = createFakeServices();
  const job = createJob([createNotatedTrack()]);
  services.files.freeByteCount = 2 * planBounce(job).fileByteCount;

  const message = await exportFiles(job, 'stems', services).catch(getExportErrorMessage);

  expect(message).toBe('Not enough storage to export');
  expect(services.audioEngine.bounceRequests).toEqual([]);
});

test('leaves no file when the engine fails after a write', async () => {
  const services = createFakeServices();
  services.audioEngine.bounceToFile = async ({ outputs }) => {
    await services.files.writeText(outputs[0].path, 'RIFF');
    throw new Error('EIO');
  };

  const message = await exportFiles(createJob(), 'audio', services).catch(getExportErrorMessage);

  expect(message).toBe('Export failed – try again');
  expect(services.files.contentsByPath.size).toBe(0);
});

test('keeps the files of an unsafe name inside one directory of the cache', async () => {
  const job = createJob([], { name: '../a/b: "c" 🎵' });

  const { paths } = await exportFiles(job, 'stems', createFakeServices());

  expect(paths).toEqual([
    expect.stringMatching(/^\/cache\/share\/[\w-]+\/a-b - 'c' 🎵 - base\.wav$/),
  ]);
});
