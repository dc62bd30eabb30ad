import { fromByteArray } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { FileService } from '../export/fileService';

export const phoneFileService: FileService = {
  cacheDirectory: Dirs.CacheDir,

  async getFreeByteCount() {
    return (await FileSystem.df()).internal_free;
  },

  async createDirectory(path) {
    // On Android, mkdir rejects an existing path.
    if (!(await FileSystem.exists(path))) {
      await FileSystem.mkdir(path);
    }
  },

  async removeDirectory(path) {
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  },

  writeBytes: (path, bytes) => FileSystem.writeFile(path, fromByteArray(bytes), 'base64'),

  writeText: (path, text) => FileSystem.writeFile(path, text, 'utf8'),
};
