import type { InstrumentId } from '../../src/modules/instruments/instruments';
import type { PlaybackClock } from '../../src/modules/playback/audioEngine';

export const ENGINE_PROCESSOR_NAME = 'laras-engine';

/** From the page to the worklet. `playbackId` changes at each start. */
export type EngineCommand =
  | { type: 'addInstrument'; instrument: InstrumentId; bytes: Uint8Array; replyPort: MessagePort }
  | { type: 'playSample'; sampleId: string; gain: number }
  | { type: 'startPlayback'; playbackId: number; bytes: Uint8Array }
  | { type: 'scheduleEvents'; bytes: Uint8Array }
  | { type: 'stopPlayback' }
  | { type: 'setOutputLatency'; seconds: number };

/** From the worklet to the page, periodically during playback. */
export interface ClockReport {
  readonly playbackId: number;
  readonly clock: PlaybackClock;
  /** The AudioContext time at which `clock` was read. */
  readonly contextSeconds: number;
  readonly hasFinished: boolean;
}
