import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, startLoopbackServer } from '../../test/recordingFixtures';
import { buildInstrumentFile } from './buildInstrument';
import { ensureSampleBank, isSampleBankCurrent } from './ensureSampleBank';
import { RecordingSourceError } from './recordings';
import { createDirectorySource, createUrlSource } from './sources';

jest.mock('./buildInstrument');

beforeEach(() => {
  jest.mocked(buildInstrumentFile).mockReset().mockResolvedValue(Uint8Array.of(1));
});

function createSource(fingerprint) {
  return {
    location: '/recordings',
    getFingerprint: () => fingerprint,
    readLicense: async () => Buffer.from('The licence'),
  };
}

function createOptions(source = createSource('first')) {
  const outputDirectory = path.join(createTemporaryDirectory(), 'samples');
  return { source, outputDirectory, log: jest.fn() };
}

async function buildBank() {
  const options = createOptions();
  await ensureSampleBank(options);
  jest.mocked(buildInstrumentFile).mockClear();
  return options;
}

test('writes one file for each of the 16 instruments', async () => {
  const { outputDirectory } = await buildBank();

  expect(readdirSync(outputDirectory).filter(name => name.endsWith('.bank'))).toHaveLength(16);
});

test('copies the licence', async () => {
  const { outputDirectory } = await buildBank();

  expect(readFileSync(path.join(outputDirectory, 'LICENSE'), 'utf8')).toBe('The licence');
});

test('does not rebuild a current bank', async () => {
  const options = await buildBank();

  expect(await ensureSampleBank(options)).toEqual({ isAvailable: true });
  expect(buildInstrumentFile).not.toHaveBeenCalled();
});

test('rebuilds when the source changes', async () => {
  const options = await buildBank();

  await ensureSampleBank({ ...options, source: createSource('second') });

  expect(buildInstrumentFile).toHaveBeenCalledTimes(16);
});

test('rebuilds when a file is missing', async () => {
  const options = await buildBank();
  rmSync(path.join(options.outputDirectory, 'kempul.bank'));

  await ensureSampleBank(options);

  expect(existsSync(path.join(options.outputDirectory, 'kempul.bank'))).toBe(true);
});

test('writes nothing when the source fails after the first instrument', async () => {
  const options = createOptions();
  jest
    .mocked(buildInstrumentFile)
    .mockResolvedValueOnce(Uint8Array.of(1))
    .mockRejectedValue(new RecordingSourceError('terminated'));

  await ensureSampleBank(options);

  expect(readdirSync(path.dirname(options.outputDirectory))).toEqual([]);
});

test('keeps the previous bank when another source fails', async () => {
  const options = await buildBank();

  await ensureSampleBank({ ...options, source: createDirectorySource(createTemporaryDirectory()) });

  expect(isSampleBankCurrent(options)).toBe(true);
});

test('returns instructions when the source directory is empty', async () => {
  const source = createDirectorySource(createTemporaryDirectory());

  expect(await ensureSampleBank(createOptions(source))).toEqual({
    isAvailable: false,
    message: expect.stringContaining('set LARAS_RECORDINGS_SOURCE'),
  });
});

test('fails after one request when the server drops the connection', async () => {
  const { url, requestedPaths } = await startLoopbackServer(request => request.socket.destroy());
  const source = createUrlSource(url, createTemporaryDirectory());

  expect(await ensureSampleBank(createOptions(source))).toMatchObject({ isAvailable: false });
  expect(requestedPaths).toEqual(['/LICENSE']);
});

test('throws an error that the source did not cause', async () => {
  jest.mocked(buildInstrumentFile).mockRejectedValue(new RangeError('index is out of range'));

  await expect(ensureSampleBank(createOptions())).rejects.toThrow(RangeError);
});
