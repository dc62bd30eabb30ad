import type { InstrumentId } from '../../src/modules/instruments/instruments';
import type {
  AudioEngine,
  PlaybackClock,
  PlaybackEndReason,
} from '../../src/modules/playback/audioEngine';
import { encodeSchedule } from '../../src/modules/playback/encodeSchedule';
import type { MemoryFileService } from '../memoryFileService';
import { getOutputLatencySeconds, getSmoothContextSeconds, startCoreWorklet } from './browserAudio';
import processorUrl from './engineProcessor?worker&url';
import { createInstrumentLoader } from './instrumentLoader';
import { createMemoryDestination } from './memoryDestination';
import { bounceWithWasm } from './wasmBounce';
import type { ReadInstrumentFile } from './wasmCore';
import { WorkletClock } from './workletClock';
import { ENGINE_PROCESSOR_NAME, type ClockReport, type EngineCommand } from './workletMessages';

/** Returns the C++ core running in an AudioWorklet. Bounces are written to `files`. */
export async function createWorkletAudioEngine(
  readInstrumentFile: ReadInstrumentFile,
  files: MemoryFileService,
): Promise<AudioEngine> {
  const { context, module, node } = await startCoreWorklet(processorUrl, ENGINE_PROCESSOR_NAME);

  const clock = new WorkletClock();
  const endListeners = new Set<(reason: PlaybackEndReason) => void>();
  let latencySeconds = 0;

  function sendCommand(command: EngineCommand, transfer: Transferable[] = []): void {
    node.port.postMessage(command, transfer);
  }

  function addInstrument(instrument: InstrumentId, bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      const { port1, port2: replyPort } = new MessageChannel();
      port1.onmessage = ({ data: error }) => (error ? reject(error) : resolve());
      // A transfer spares both threads from copying megabytes.
      sendCommand({ type: 'addInstrument', instrument, bytes, replyPort }, [
        bytes.buffer,
        replyPort,
      ]);
    });
  }

  function getClock(): PlaybackClock {
    return clock.getClock(getSmoothContextSeconds(context));
  }

  /** The latency is known only once the context runs, and changes with the output device. */
  function updateOutputLatency(): void {
    if (latencySeconds !== getOutputLatencySeconds(context)) {
      latencySeconds = getOutputLatencySeconds(context);
      sendCommand({ type: 'setOutputLatency', seconds: latencySeconds });
    }
  }

  node.port.onmessage = ({ data: report }: MessageEvent<ClockReport>) => {
    updateOutputLatency();
    if (clock.acceptReport(report) && report.hasFinished) {
      endListeners.forEach(listener => listener('finished'));
    }
  };

  return {
    loadSamples: createInstrumentLoader(readInstrumentFile, addInstrument),
    playSample: (sampleId, gain) => {
      sendCommand({ type: 'playSample', sampleId, gain });
      return getClock();
    },
    getClock,
    startPlayback: schedule => {
      updateOutputLatency();
      const playbackId = clock.startPlayback(schedule);
      sendCommand({ type: 'startPlayback', playbackId, bytes: encodeSchedule(schedule) });
    },
    scheduleEvents: schedule => {
      clock.replaceSchedule(schedule);
      sendCommand({ type: 'scheduleEvents', bytes: encodeSchedule(schedule) });
    },
    stopPlayback: () => {
      clock.stopPlayback();
      sendCommand({ type: 'stopPlayback' });
    },
    addPlaybackEndListener: listener => {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
    bounceToFile: (request, options) =>
      bounceWithWasm(module, readInstrumentFile, createMemoryDestination(files), request, options),
  };
}
