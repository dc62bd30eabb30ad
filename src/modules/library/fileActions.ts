import { createFileName } from '../export/fileName';
import type { FileService } from '../export/fileService';
import { writeShareDirectory } from '../export/shareDirectory';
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

/** Writes the file to the cache and opens the share sheet. */
export function shareLarasFile(
  record: CompositionWithShape,
): LibraryThunk<Promise<void>, { files: FileService; share: ShareService }> {
  return async (_, __, { files, share }) => {
    const path = await writeShareDirectory(files, async directory => {
      const filePath = `${directory}/${createFileName(record.composition.name, LARAS_EXTENSION)}`;
      await files.writeText(filePath, serializeLarasFile(record));
      return filePath;
    });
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
