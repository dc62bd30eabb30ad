import { MemoryFileService } from '../../../dev/memoryFileService';
import { writeShareDirectory } from './shareDirectory';

function writeFile(files, name) {
  return writeShareDirectory(files, async directory => {
    await files.writeText(`${directory}/${name}`, name);
    return `${directory}/${name}`;
  });
}

test('removes the files of the previous share', async () => {
  const files = new MemoryFileService();
  await writeFile(files, 'old.wav');

  const path = await writeFile(files, 'new.wav');

  expect([...files.contentsByPath.keys()]).toEqual([path]);
});

test('keeps the other files of the cache', async () => {
  const files = new MemoryFileService();
  await files.writeText('/cache/shared.txt', 'text');

  await writeFile(files, 'new.wav');

  expect(files.contentsByPath.has('/cache/shared.txt')).toBe(true);
});

test('removes what a failed write left', async () => {
  const files = new MemoryFileService();

  const result = writeShareDirectory(files, async directory => {
    await files.writeText(`${directory}/partial.wav`, 'RIFF');
    throw new Error('write failed');
  });

  await expect(result).rejects.toThrow('write failed');
  expect(files.contentsByPath.size).toBe(0);
});
