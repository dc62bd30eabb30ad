export type ShareResult = 'completed' | 'cancelled';

export interface ShareService {
  /** Opens one system share sheet for all of `paths`. */
  shareFiles(paths: readonly string[], mimeType: string): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
  /**
   * Copies the files to a location that the user picks. null where the share sheet already offers
   * that, as on iOS.
   */
  readonly saveFiles: ((paths: readonly string[], mimeType: string) => Promise<ShareResult>) | null;
}
