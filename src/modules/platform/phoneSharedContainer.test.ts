import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { mkdir, readFile, readdir, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Dirs, FileSystem } from 'react-native-file-access';
import { createPhoneSharedContainer } from './phoneSharedContainer';

jest.mock('react-native-file-access', () => ({ Dirs: {}, FileSystem: {} }));

const nativePlugin = { renameFile: renameSync };
let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'laras-'));
  Object.assign(Dirs, { DocumentDir: `${rootDirectory}/documents` });
  Object.assign(FileSystem, {
    exists: async filePath => existsSync(filePath),
    getAppGroupDir: async groupName => `${rootDirectory}/${groupName}`,
    ls: readdir,
    mkdir: directory => mkdir(directory, { recursive: true }),
    readFile,
    unlink,
    writeFile,
  });
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

function createContainer() {
  return createPhoneSharedContainer('ios', nativePlugin);
}

function interruptNextWrite() {
  jest.spyOn(FileSystem, 'writeFile').mockImplementationOnce(async (filePath, text) => {
    await writeFile(filePath, text.slice(0, 1));
    throw new Error('No space left on device');
  });
}

test.each([
  ['ios', 'group.app.laras'],
  ['android', 'documents'],
] as const)('on %s, stores files under %s', async (platform, expectedDirectory) => {
  await createPhoneSharedContainer(platform, nativePlugin).writeFile('a.json', 'text');

  expect(await readdir(`${rootDirectory}/${expectedDirectory}/sharedContainer`)).toEqual([
    'a.json',
  ]);
});

test('the plug-in reads what the app wrote', async () => {
  await createContainer().writeFile('a.json', 'Pélog');

  expect(await createContainer().readFile('a.json')).toBe('Pélog');
});

test('lists no files before the first write', async () => {
  expect(await createContainer().listFiles()).toEqual([]);
});

test('keeps the old text if a write is interrupted', async () => {
  const container = createContainer();
  await container.writeFile('a.json', 'old');
  interruptNextWrite();

  await expect(container.writeFile('a.json', 'new')).rejects.toThrow('No space');

  expect(await container.readFile('a.json')).toBe('old');
});

test('lists only the complete files after an interrupted write', async () => {
  const container = createContainer();
  interruptNextWrite();

  await Promise.allSettled([
    container.writeFile('a.json', 'a'),
    container.writeFile('b.json', 'b'),
  ]);

  expect(await container.listFiles()).toEqual(['b.json']);
});

test('applies overlapping changes in the order of the calls', async () => {
  const container = createContainer();

  await Promise.all([
    container.writeFile('a.json', 'first'),
    container.writeFile('b.json', 'other'),
    container.removeFile('b.json'),
    container.writeFile('a.json', 'last'),
  ]);

  expect(await container.listFiles()).toEqual(['a.json']);
  expect(await container.readFile('a.json')).toBe('last');
});

test('resolves the removal of a missing file', async () => {
  await expect(createContainer().removeFile('a.json')).resolves.toBeUndefined();
});

test('rejects if the App Group is unavailable', async () => {
  jest.spyOn(FileSystem, 'getAppGroupDir').mockRejectedValue(new Error('Invalid group'));

  await expect(createContainer().writeFile('a.json', 'text')).rejects.toThrow('Invalid group');
});
