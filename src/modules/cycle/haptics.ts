export interface Haptics {
  /** Plays the light tick that confirms a tap on the wheel. */
  playTick(): void;
}
