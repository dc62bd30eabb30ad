import type { InstrumentId } from '../../src/modules/instruments/instruments';
import type { PlaybackClock } from '../../src/modules/playback/audioEngine';
import { HOST_STATES, type PluginStatus } from '../../src/modules/plugin/pluginInstance';
import type { WasmCore } from '../audio/wasmCore';

const MAX_BLOCK_FRAME_COUNT = 4096;
const STATUS_VALUE_COUNT = 10;

/** Mirrors `HostTransport` in native/plugin/HostTransport.h, in 4/4. */
export interface HostTransport {
  readonly isMoving: boolean;
  readonly isRecording: boolean;
  readonly tempo: number;
  readonly beatPosition: number;
}

/** The C++ `Processor`, on the calling thread. Documents are UTF-8 bytes. */
export class WasmProcessor {
  private readonly pointer: number;
  private readonly scratchPointer: number;

  constructor(
    private readonly core: WasmCore,
    sampleRate: number,
  ) {
    this.pointer = core.functions.createProcessor(core.bankPointer, sampleRate);
    this.scratchPointer = core.allocateBytes(
      2 * MAX_BLOCK_FRAME_COUNT * Float32Array.BYTES_PER_ELEMENT,
    );
  }

  /** Returns the instruments that `setState` and `setPatch` have asked for since the last call. */
  takeRequestedInstruments(): InstrumentId[] {
    const names = String.fromCharCode(...this.readResult('takeRequestedInstruments'));
    return names.split(' ').filter(Boolean) as InstrumentId[];
  }

  getState(): Uint8Array {
    return this.readResult('getProcessorState');
  }

  setState(state: Uint8Array): boolean {
    return Boolean(this.callWithBytes('setProcessorState', state));
  }

  getDocument(): Uint8Array {
    return this.readResult('getProcessorDocument');
  }

  setPatch(documentBytes: Uint8Array, program: Uint8Array, restoreCount: number): boolean {
    const { core } = this;
    return core.withBytes(documentBytes, (...documentSpan) =>
      core.withBytes(program, (...programSpan) =>
        Boolean(
          core.functions.setProcessorPatch(
            this.pointer,
            ...documentSpan,
            ...programSpan,
            restoreCount,
          ),
        ),
      ),
    );
  }

  getStatus(): { status: PluginStatus; clock: PlaybackClock } {
    this.core.functions.getProcessorStatus(this.pointer, this.scratchPointer);
    const values = new Float64Array(this.core.buffer, this.scratchPointer, STATUS_VALUE_COUNT);
    return {
      status: {
        restoreCount: values[0],
        isStateRefused: Boolean(values[1]),
        hostState: HOST_STATES[values[2]],
        isPreviewing: Boolean(values[3]),
        hostTempo: values[4],
        startBar: values[5],
        areInstrumentsLoaded: Boolean(values[6]),
      },
      clock: { isPlaying: Boolean(values[7]), positionBeats: values[8], elapsedBeats: values[9] },
    };
  }

  startPreview(): void {
    this.core.functions.startProcessorPreview(this.pointer);
  }

  stopPreview(): void {
    this.core.functions.stopProcessorPreview(this.pointer);
  }

  playSample(sampleId: string, gain: number): void {
    this.core.withAscii(sampleId, (id, idLength) =>
      this.core.functions.playProcessorSample(this.pointer, id, idLength, gain),
    );
  }

  addMidiMessage(message: Uint8Array): void {
    this.callWithBytes('addProcessorMidiMessage', message);
  }

  /** Fills both channels, which have the same length: at most 4096 frames. */
  renderBlock(left: Float32Array, right: Float32Array, transport: HostTransport | null): void {
    const { core, scratchPointer } = this;
    const rightPointer = scratchPointer + left.byteLength;
    core.functions.renderProcessorBlock(
      this.pointer,
      scratchPointer,
      rightPointer,
      left.length,
      Number(transport !== null),
      Number(transport?.isMoving),
      Number(transport?.isRecording),
      transport?.tempo ?? 0,
      transport?.beatPosition ?? 0,
    );
    left.set(new Float32Array(core.buffer, scratchPointer, left.length));
    right.set(new Float32Array(core.buffer, rightPointer, right.length));
  }

  private callWithBytes(functionName: string, bytes: Uint8Array): number {
    return this.core.withBytes(bytes, (pointer, byteCount) =>
      this.core.functions[functionName](this.pointer, pointer, byteCount),
    );
  }

  private readResult(functionName: string): Uint8Array {
    const pointer = this.core.functions[functionName](this.pointer);
    const [byteCount] = new Uint32Array(this.core.buffer, pointer, 1);
    const start = pointer + Uint32Array.BYTES_PER_ELEMENT;
    const bytes = new Uint8Array(this.core.buffer).slice(start, start + byteCount);
    this.core.functions.freeBytes(pointer);
    return bytes;
  }
}
