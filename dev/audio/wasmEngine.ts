import type { PlaybackClock } from '../../src/modules/playback/audioEngine';
import type { WasmCore } from './wasmCore';

const MAX_BLOCK_FRAME_COUNT = 4096;

/** The C++ `Engine`, on the calling thread. Schedules are the output of `encodeSchedule`. */
export class WasmEngine {
  private readonly pointer: number;
  private readonly leftPointer: number;
  private readonly rightPointer: number;
  private readonly clockPointer: number;

  constructor(
    private readonly core: WasmCore,
    sampleRate: number,
  ) {
    this.pointer = core.functions.createEngine(core.bankPointer, sampleRate);
    this.leftPointer = core.allocateBytes(MAX_BLOCK_FRAME_COUNT * Float32Array.BYTES_PER_ELEMENT);
    this.rightPointer = core.allocateBytes(MAX_BLOCK_FRAME_COUNT * Float32Array.BYTES_PER_ELEMENT);
    this.clockPointer = core.allocateBytes(2 * Float64Array.BYTES_PER_ELEMENT);
  }

  startPlayback(scheduleBytes: Uint8Array): void {
    this.sendSchedule('startPlayback', scheduleBytes);
  }

  scheduleEvents(scheduleBytes: Uint8Array): void {
    this.sendSchedule('scheduleEvents', scheduleBytes);
  }

  stopPlayback(): void {
    this.core.functions.stopPlayback(this.pointer);
  }

  playSample(sampleId: string, gain: number): void {
    this.core.withAscii(sampleId, (id, idLength) =>
      this.core.functions.playSample(this.pointer, id, idLength, gain),
    );
  }

  setOutputLatency(seconds: number): void {
    this.core.functions.setOutputLatency(this.pointer, seconds);
  }

  getClock(): PlaybackClock {
    const isPlaying = Boolean(this.core.functions.getClock(this.pointer, this.clockPointer));
    const [positionBeats, elapsedBeats] = new Float64Array(this.core.buffer, this.clockPointer, 2);
    return { isPlaying, positionBeats, elapsedBeats };
  }

  takePlaybackFinished(): boolean {
    return Boolean(this.core.functions.takePlaybackFinished(this.pointer));
  }

  /** Fills both channels, which have the same length. */
  renderFrames(left: Float32Array, right: Float32Array): void {
    const { core, leftPointer, rightPointer } = this;
    for (let offset = 0; offset < left.length; offset += MAX_BLOCK_FRAME_COUNT) {
      const frameCount = Math.min(left.length - offset, MAX_BLOCK_FRAME_COUNT);
      core.functions.renderBlock(this.pointer, leftPointer, rightPointer, frameCount);
      left.set(new Float32Array(core.buffer, leftPointer, frameCount), offset);
      right.set(new Float32Array(core.buffer, rightPointer, frameCount), offset);
    }
  }

  private sendSchedule(functionName: 'startPlayback' | 'scheduleEvents', bytes: Uint8Array): void {
    const isValid = this.core.withBytes(bytes, (pointer, byteCount) =>
      this.core.functions[functionName](this.pointer, this.core.bankPointer, pointer, byteCount),
    );
    if (!isValid) {
      throw new RangeError(`${functionName} received a schedule with a value out of range`);
    }
  }
}
