import type { InstrumentId } from '../src/modules/instruments/instruments';
import {
  BOUNCE_SAMPLE_RATE,
  STOPPED_CLOCK,
  type AudioEngine,
  type BounceOptions,
  type BounceRequest,
  type PlaybackClock,
  type PlaybackEndReason,
} from '../src/modules/playback/audioEngine';
import type { Schedule } from '../src/modules/playback/schedule';
import type { FileService } from '../src/modules/export/fileService';
import { modulo } from '../src/utils/math';
import { WaveFile } from 'wavefile';

function createSilentWav(): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(2, BOUNCE_SAMPLE_RATE, '16', new Int16Array(64));
  return wav.toBuffer();
}

/** An engine without sound: it records calls, and its clock moves only when a test moves it. */
export class FakeAudioEngine implements AudioEngine {
  readonly loadedInstruments = new Set<InstrumentId>();
  readonly playedSampleIds: string[] = [];
  readonly bounceRequests: BounceRequest[] = [];
  /** What is playing. null while stopped. */
  schedule: Schedule | null = null;
  startCount = 0;

  private elapsedBeats = 0;
  private readonly listeners = new Set<(reason: PlaybackEndReason) => void>();

  constructor(private readonly files: FileService) {}

  async loadSamples(instruments: readonly InstrumentId[]): Promise<void> {
    instruments.forEach(instrument => this.loadedInstruments.add(instrument));
  }

  readonly playSample = (sampleId: string): PlaybackClock => {
    this.playedSampleIds.push(sampleId);
    return this.getClock();
  };

  readonly getClock = (): PlaybackClock => {
    if (!this.schedule) {
      return STOPPED_CLOCK;
    }
    const { startBeat, loopStartBeat, loopEndBeat } = this.schedule;
    const beat = startBeat + this.elapsedBeats;
    const positionBeats =
      beat < loopEndBeat
        ? beat
        : loopStartBeat + modulo(beat - loopStartBeat, loopEndBeat - loopStartBeat);
    return { isPlaying: true, positionBeats, elapsedBeats: this.elapsedBeats };
  };

  startPlayback(schedule: Schedule): void {
    this.schedule = schedule;
    this.elapsedBeats = 0;
    this.startCount++;
  }

  scheduleEvents(schedule: Schedule): void {
    this.schedule &&= schedule;
  }

  stopPlayback(): void {
    this.schedule = null;
  }

  addPlaybackEndListener(listener: (reason: PlaybackEndReason) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async bounceToFile(request: BounceRequest, options?: BounceOptions): Promise<void> {
    this.bounceRequests.push(request);
    for (const { path } of request.outputs) {
      if (path) {
        await this.files.writeBytes(path, createSilentWav());
      }
    }
    options?.onProgress?.(1);
  }

  advanceClock(beatCount: number): void {
    this.elapsedBeats += beatCount;
    if (this.elapsedBeats >= (this.schedule?.elapsedBeatLimit ?? Infinity)) {
      this.endPlayback('finished');
    }
  }

  endPlayback(reason: PlaybackEndReason): void {
    this.schedule = null;
    this.listeners.forEach(listener => listener(reason));
  }
}
