import { fileURLToPath } from 'node:url';
import { pickDirectory, saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { createPickerError } from '../../../test/platform/documentPickerMock';
import { createPhoneShareService } from './phoneShareService';

jest.mock(
  '@react-native-documents/picker',
  () => require('../../../test/platform/documentPickerMock').documentPickerMock,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  FileSystem: { cp: jest.fn() },
  Util: { basename: require('node:path').posix.basename },
  AndroidScoped: {
    appendPath: (uri: string, name: string) => uri + encodeURIComponent(`/${name}`),
  },
}));

const WAV = 'audio/wav';
const STEM_PATHS = ['/cache/Saron.wav', '/cache/Base.wav'];
const DIRECTORY_URI = 'content://storage/tree/primary%3AMusic';

const service = createPhoneShareService('android');
const saveFiles = service.saveFiles!;
const openSheet = jest.mocked(Share.open);

beforeEach(() => {
  jest.resetAllMocks();
  openSheet.mockResolvedValue({ success: true, message: '' });
  jest.mocked(pickDirectory).mockResolvedValue({ uri: DIRECTORY_URI });
});

describe('share sheet', () => {
  test('attaches one file as url', async () => {
    expect(await service.shareFiles(['/cache/a.wav'], WAV)).toBe('completed');
    expect(openSheet.mock.calls).toEqual([
      [{ url: 'file:///cache/a.wav', type: WAV, failOnCancel: false }],
    ]);
  });

  test('attaches several files to one sheet', async () => {
    await service.shareFiles(STEM_PATHS, WAV);

    expect(openSheet.mock.calls).toMatchObject([
      [{ urls: ['file:///cache/Saron.wav', 'file:///cache/Base.wav'] }],
    ]);
  });

  test.each(['Kebo Giro #2?', '100% Pélog', 'a%20b', 'ꦒꦩꦼꦭꦤ꧀ 🔔'])(
    'preserves the file name %s in its URL',
    async name => {
      await service.shareFiles([`/cache/${name}.wav`], WAV);

      expect(fileURLToPath(openSheet.mock.calls[0][0].url!)).toBe(`/cache/${name}.wav`);
    },
  );

  test('shares text as the message', async () => {
    await service.shareText('2 1 2 6');

    expect(openSheet.mock.calls).toEqual([[{ message: '2 1 2 6', failOnCancel: false }]]);
  });

  test('reports a dismissed sheet as cancelled', async () => {
    openSheet.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });

    expect(await service.shareText('2 1 2 6')).toBe('cancelled');
  });
});

describe('saveFiles', () => {
  test('is absent on iOS', () => {
    expect(createPhoneShareService('ios').saveFiles).toBeNull();
  });

  test('offers one file under its own name', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri: 'content://1', name: null, error: null }]);

    expect(await saveFiles(['/cache/Kebo Giro.wav'], WAV)).toBe('completed');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/Kebo%20Giro.wav'],
      fileName: 'Kebo Giro.wav',
      mimeType: WAV,
    });
  });

  test('rejects when the saved document reports an error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri: '', name: null, error: 'ENOSPC' }]);

    await expect(saveFiles(['/cache/a.wav'], WAV)).rejects.toThrow('ENOSPC');
  });

  test('copies several files into one picked directory', async () => {
    expect(await saveFiles(STEM_PATHS, WAV)).toBe('completed');
    expect(jest.mocked(FileSystem.cp).mock.calls).toEqual([
      ['/cache/Saron.wav', `${DIRECTORY_URI}%2FSaron.wav`],
      ['/cache/Base.wav', `${DIRECTORY_URI}%2FBase.wav`],
    ]);
  });

  test('preserves a percent sign through the two decodings of cp', async () => {
    await saveFiles(['/cache/100% Saron.wav', '/cache/Base.wav'], WAV);

    const [, targetUri] = jest.mocked(FileSystem.cp).mock.calls[0];
    expect(decodeURIComponent(decodeURIComponent(targetUri))).toMatch(/\/100% Saron\.wav$/);
  });

  test('rejects when a copy fails', async () => {
    jest.mocked(FileSystem.cp).mockRejectedValue(new Error('ENOSPC'));

    await expect(saveFiles(STEM_PATHS, WAV)).rejects.toThrow('ENOSPC');
  });

  test.each([[['/cache/a.wav']], [STEM_PATHS]])('reports cancellation for %j', async paths => {
    jest.mocked(saveDocuments).mockRejectedValue(createPickerError('OPERATION_CANCELED'));
    jest.mocked(pickDirectory).mockRejectedValue(createPickerError('OPERATION_CANCELED'));

    expect(await saveFiles(paths, WAV)).toBe('cancelled');
  });
});
