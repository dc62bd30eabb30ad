/** A flat directory of text files that the app writes and the plug-in reads. Failures reject. */
export interface SharedContainer {
  /** Creates or replaces a file atomically: a reader sees the old text or the new. */
  writeFile(name: string, text: string): Promise<void>;
  /** Resolves even if the file does not exist. */
  removeFile(name: string): Promise<void>;
  /** Returns the names of the complete files; none if nothing has been written yet. */
  listFiles(): Promise<string[]>;
  readFile(name: string): Promise<string>;
}
