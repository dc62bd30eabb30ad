import type { InstrumentId } from '../../src/modules/instruments/instruments';
import type { PlaybackClock } from '../../src/modules/playback/audioEngine';
import type { PluginStatus } from '../../src/modules/plugin/pluginInstance';
import type { HostSettings, TransportMode } from './standInTransport';

export const HOST_PROCESSOR_NAME = 'laras-stand-in-host';

/** From the page to the worklet. */
export type HostCommand =
  | { type: 'addInstrument'; instrument: InstrumentId; bytes: Uint8Array }
  | { type: 'setSettings'; settings: HostSettings }
  | { type: 'setMode'; mode: TransportMode }
  | { type: 'getState' }
  | { type: 'setState'; state: Uint8Array }
  | { type: 'addMidiMessage'; message: Uint8Array }
  | { type: 'setPatch'; documentBytes: Uint8Array; program: Uint8Array; restoreCount: number }
  | { type: 'startPreview' }
  | { type: 'stopPreview' }
  | { type: 'playSample'; sampleId: string; gain: number };

export interface HostReport {
  readonly status: PluginStatus;
  readonly clock: PlaybackClock;
  readonly mode: TransportMode;
  readonly beatPosition: number;
  readonly isCountingIn: boolean;
}

/** From the worklet to the page. */
export type HostEvent =
  | { type: 'report'; report: HostReport }
  | { type: 'state'; state: Uint8Array }
  | { type: 'document'; documentBytes: Uint8Array }
  | { type: 'instrumentsRequested'; instruments: InstrumentId[] };
