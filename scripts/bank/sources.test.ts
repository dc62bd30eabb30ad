import loadFlac from 'libflacjs';
import { Encoder } from 'libflacjs/lib/encoder';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { createTemporaryDirectory, startLoopbackServer } from '../../test/recordingFixtures';
import { computeGitBlobSha1 } from './download';
import { RECORDINGS } from './recordings';
import { createDirectorySource, createUrlSource, selectRecordingSource } from './sources';

const RECORDING = { ...RECORDINGS[0], sourcePath: 'DRUMS/KENDHANG AGENG/DHA.wav' };
const LEFT_PCM = Int32Array.from({ length: 20000 }, (_, index) => (index * index) % 30000);
const PCM_CHANNELS = [LEFT_PCM, LEFT_PCM.map(value => -value)];
const EXPECTED_CHANNELS = PCM_CHANNELS.map(pcm => Float32Array.from(pcm, value => value / 32768));

describe('selectRecordingSource', () => {
  test('uses the configured directory alone, even if it is empty', () => {
    const emptyDirectory = createTemporaryDirectory();

    const source = selectRecordingSource(emptyDirectory, createTemporaryDirectory());

    expect(source.location).toBe(emptyDirectory);
  });

  test('uses a configured URL before the shared directory', () => {
    const source = selectRecordingSource('http://127.0.0.1:9/set', createTemporaryDirectory());

    expect(source.location).toBe('http://127.0.0.1:9/set');
  });

  test('uses the shared directory when nothing is configured', () => {
    const sharedDirectory = createTemporaryDirectory();

    expect(selectRecordingSource('', sharedDirectory).location).toBe(sharedDirectory);
  });

  test('selects upstream last', () => {
    const absentDirectory = path.join(createTemporaryDirectory(), 'absent');

    expect(selectRecordingSource('', absentDirectory).location).toContain('/Digitopia/');
  });
});

describe('a directory source', () => {
  async function encodeFlac() {
    const flac = loadFlac('release');
    await new Promise(resolve => flac.on('ready', resolve));
    const encoder = new Encoder(flac, {
      sampleRate: 44100,
      channels: 2,
      bitsPerSample: 16,
      compression: 5,
      totalSamples: LEFT_PCM.length,
    });
    encoder.encode(PCM_CHANNELS);
    encoder.encode();
    return encoder.getSamples();
  }

  function createSourceWithFile(bytes) {
    const directory = createTemporaryDirectory();
    const flacPath = path.join(directory, 'flac/DRUMS/KENDHANG AGENG/DHA.flac');
    mkdirSync(path.dirname(flacPath), { recursive: true });
    writeFileSync(flacPath, bytes);
    return createDirectorySource(directory);
  }

  test('decodes a FLAC file exactly', async () => {
    const source = createSourceWithFile(await encodeFlac());

    expect(await source.readRecording(RECORDING)).toEqual(EXPECTED_CHANNELS);
  });

  test('rejects a truncated FLAC file', async () => {
    const bytes = await encodeFlac();
    const source = createSourceWithFile(bytes.subarray(0, bytes.length / 2));

    await expect(source.readRecording(RECORDING)).rejects.toThrow('DHA.flac is not a valid FLAC');
  });

  test('rejects an empty file', async () => {
    const source = createSourceWithFile('');

    await expect(source.readRecording(RECORDING)).rejects.toThrow('DHA.flac is not a valid FLAC');
  });

  test('returns null for a missing file', async () => {
    const source = createDirectorySource(createTemporaryDirectory());

    expect(await source.readRecording(RECORDING)).toBeNull();
  });
});

describe('a URL source', () => {
  const wav = new WaveFile();
  wav.fromScratch(2, 44100, '16', PCM_CHANNELS);
  const wavBytes = wav.toBuffer();
  const recording = { ...RECORDING, gitBlobSha1: computeGitBlobSha1(wavBytes) };

  async function serveFile(bytes) {
    const { url, requestedPaths } = await startLoopbackServer((_, response) => response.end(bytes));
    return { source: createUrlSource(`${url}/`, createTemporaryDirectory()), requestedPaths };
  }

  test('decodes a WAV file exactly', async () => {
    const { source } = await serveFile(wavBytes);

    expect(await source.readRecording(recording)).toEqual(EXPECTED_CHANNELS);
  });

  test('requests the upstream path, percent-encoded with decomposed accents', async () => {
    const { source, requestedPaths } = await serveFile(wavBytes);

    await source.readRecording(recording);

    expect(requestedPaths).toEqual([
      '/Gamelao_CdM/WAV/Gamela%CC%83o%20da%20Casa%20Da%20Mu%CC%81sica%20-%20Porto%2C%20Portugal/DRUMS/KENDHANG%20AGENG/DHA.wav',
    ]);
  });

  test('rejects a truncated WAV file', async () => {
    const { source } = await serveFile(wavBytes.subarray(0, 1000));

    await expect(source.readRecording(recording)).rejects.toThrow('checksum');
  });
});
