/** Which keys to light at one moment of a part. */
export interface KeyCue {
  readonly nextSampleIds: readonly string[];
  /** Rises from 0 to 1 as the next note approaches. */
  readonly progress: number;
  readonly soundingSampleIds: readonly string[];
  /** Falls from 1 to 0 after a note sounds. */
  readonly soundingLevel: number;
}
