interface PickedDocument {
  readonly name: string;
  readonly byteCount: number;
  /** Reads the whole file as UTF-8. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Opens the system's file picker. Resolves with null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
