import type { FileService } from '../export/fileService';
import type { ShareService } from '../export/shareService';
import type { DocumentPicker } from './documentPicker';
import {
  checkLarasFileSize,
  LARAS_EXTENSION,
  LARAS_MIME_TYPE,
  parseLarasFile,
  serializeLarasFile,
} from './larasFile';
import type { LibraryThunk } from './librarySlice';
import type { CompositionWithShape } from './schemas';

/** Writes the file to the cache, in place of the last one shared, and opens the share sheet. */
export function shareLarasFile(
  record: CompositionWithShape,
): LibraryThunk<Promise<void>, { files: FileService; share: ShareService }> {
  return async (_, __, { files, share }) => {
    const directory = `${files.cacheDirectory}/shared`;
    const path = `${directory}/${record.composition.id}.${LARAS_EXTENSION}`;
    await files.removeDirectory(directory);
    await files.createDirectory(directory);
    await files.writeText(path, serializeLarasFile(record));
    await share.shareFiles([path], LARAS_MIME_TYPE);
  };
}

/** Resolves with null if the user cancels. Rejects with `LarasFileError` for an unusable file. */
export async function pickLarasFile(picker: DocumentPicker): Promise<CompositionWithShape | null> {
  const file = await picker.pickDocument();
  if (!file) {
    return null;
  }
  checkLarasFileSize(file.byteCount);
  return parseLarasFile(await file.readText());
}
