import type { HostTransport } from './wasmProcessor';

export const BEATS_PER_BAR = 4;

const CLICK_HZ = 1760;
const CLICK_DECAY_SECONDS = 0.008;
const CLICK_GAIN = 0.25;

/** How the host reports its one-bar count-in. `noTransport` reports nothing at all. */
export type HostKind = 'negativeBeats' | 'movingFirst' | 'unreported' | 'noTransport';

export type TransportMode = 'stopped' | 'playing' | 'recording';

export interface HostSettings {
  readonly kind: HostKind;
  readonly tempo: number;
  readonly hasCountIn: boolean;
}

export const DEFAULT_HOST_SETTINGS: HostSettings = {
  kind: 'movingFirst',
  tempo: 120,
  hasCountIn: true,
};

/** The stand-in host's timeline. Playing and recording both begin at bar 1. */
export class StandInTransport {
  settings = DEFAULT_HOST_SETTINGS;
  mode: TransportMode = 'stopped';
  beatPosition = 0;
  private countInEndBeat = 0;

  constructor(private readonly sampleRate: number) {}

  get isCountingIn(): boolean {
    return this.mode === 'recording' && this.beatPosition < this.countInEndBeat;
  }

  setMode(mode: TransportMode): void {
    const countInBeats = mode === 'recording' && this.settings.hasCountIn ? BEATS_PER_BAR : 0;
    this.mode = mode;
    this.beatPosition = this.settings.kind === 'negativeBeats' ? 0 - countInBeats : 0;
    this.countInEndBeat = this.beatPosition + countInBeats;
  }

  /** Returns what the host reports for the next `frameCount` frames. */
  getReport(frameCount: number): HostTransport | null {
    const { kind, tempo } = this.settings;
    if (kind === 'noTransport') {
      return null;
    }
    const endBeat = this.beatPosition + frameCount * this.getBeatsPerFrame();
    const isFlagDue = kind !== 'movingFirst' || endBeat > this.countInEndBeat;
    return {
      isMoving: this.mode !== 'stopped',
      isRecording: this.mode === 'recording' && isFlagDue,
      tempo,
      beatPosition: this.beatPosition,
    };
  }

  /** Moves on by the length of the channels, and adds the count-in's clicks to them. */
  advance(left: Float32Array, right: Float32Array): void {
    if (this.mode === 'stopped') {
      return;
    }
    for (let index = 0; index < left.length; index++) {
      if (this.isCountingIn) {
        const beatFraction = this.beatPosition - Math.floor(this.beatPosition);
        const seconds = (beatFraction * 60) / this.settings.tempo;
        const envelope = CLICK_GAIN * Math.exp(-seconds / CLICK_DECAY_SECONDS);
        const click = envelope * Math.sin(2 * Math.PI * CLICK_HZ * seconds);
        left[index] += click;
        right[index] += click;
      }
      this.beatPosition += this.getBeatsPerFrame();
    }
  }

  private getBeatsPerFrame(): number {
    return this.settings.tempo / 60 / this.sampleRate;
  }
}
