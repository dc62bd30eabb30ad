import { FileSystem } from 'react-native-file-access';
import { phoneFileService } from './phoneFileService';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    df: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const fileSystem = jest.mocked(FileSystem);

beforeEach(() => jest.resetAllMocks());

test('reports the free space of internal storage, which holds the cache', async () => {
  fileSystem.df.mockResolvedValue({ internal_free: 10, internal_total: 20, external_free: 30 });

  expect(await phoneFileService.getFreeByteCount()).toBe(10);
});

test.each([
  [false, [['/cache/exports']]],
  [true, []],
])('creates a directory only if it is missing (exists: %s)', async (exists, expectedCalls) => {
  fileSystem.exists.mockResolvedValue(exists);

  await phoneFileService.createDirectory('/cache/exports');

  expect(fileSystem.mkdir.mock.calls).toEqual(expectedCalls);
});

test.each([
  [true, [['/cache/exports']]],
  [false, []],
])('removes a directory only if it exists (exists: %s)', async (exists, expectedCalls) => {
  fileSystem.exists.mockResolvedValue(exists);

  await phoneFileService.removeDirectory('/cache/exports');

  expect(fileSystem.unlink.mock.calls).toEqual(expectedCalls);
});

test('writes exactly the bytes of a view into a larger buffer', async () => {
  const bytes = Uint8Array.of(1, 0, 128, 255, 2).subarray(1, 4);

  await phoneFileService.writeBytes('/cache/a.mid', bytes);

  expect(fileSystem.writeFile).toHaveBeenCalledWith('/cache/a.mid', 'AID/', 'base64');
});

test('rejects when a write fails', async () => {
  fileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(phoneFileService.writeText('/cache/a.json', '{}')).rejects.toThrow('ENOSPC');
});
