import { createUuid } from '../../utils/createUuid';
import type { FileService } from './fileService';

/**
 * Removes the files of earlier shares, then calls `writeFiles` with an empty directory in the cache.
 * If `writeFiles` rejects, the directory is removed with whatever it wrote.
 */
export async function writeShareDirectory<Result>(
  files: FileService,
  writeFiles: (directory: string) => Promise<Result>,
): Promise<Result> {
  const parentDirectory = `${files.cacheDirectory}/share`;
  // A cancelled export may still be removing its files, so no two shares use one path.
  const directory = `${parentDirectory}/${createUuid()}`;
  await files.removeDirectory(parentDirectory);
  await files.createDirectory(directory);
  try {
    return await writeFiles(directory);
  } catch (error) {
    await files.removeDirectory(directory);
    throw error;
  }
}
