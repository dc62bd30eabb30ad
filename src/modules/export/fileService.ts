/** The app's own files. Paths are absolute, with no URL scheme. */
export interface FileService {
  readonly cacheDirectory: string;
  getFreeByteCount(): Promise<number>;
  /** Also creates missing parents. */
  createDirectory(path: string): Promise<void>;
  /** Removes a directory with its contents. Resolves if it does not exist. */
  removeDirectory(path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes UTF-8. */
  writeText(path: string, text: string): Promise<void>;
}
