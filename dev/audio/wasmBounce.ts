import {
  BounceError,
  type BounceOptions,
  type BounceRequest,
} from '../../src/modules/playback/audioEngine';
import { encodeSchedule } from '../../src/modules/playback/encodeSchedule';
import { getScheduleInstruments } from '../../src/modules/playback/schedule';
import { createInstrumentLoader } from './instrumentLoader';
import { WasmCore, type ReadInstrumentFile } from './wasmCore';

/** How long a bounce may keep its thread: half of a display frame. */
const TIME_SLICE_MS = 8;

/** Where the files of one bounce go. A method throws a `BounceError` if space runs out. */
export interface BounceDestination {
  /** `bytes` is valid only during the call. */
  appendBytes(path: string, bytes: Uint8Array): void;
  commitFiles(): Promise<void>;
  discardFiles(): void;
}

/** Unlike a timer, a message is neither delayed nor throttled in a background tab. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** Returns a pointer to the C++ `BounceJob`. */
function startJob(core: WasmCore, request: BounceRequest): number {
  const { functions, bankPointer } = core;
  const job = functions.createBounceJob(request.outputs.length);
  request.outputs.forEach((output, outputIndex) => {
    for (const trackId of output.trackIds) {
      core.withBytes(new TextEncoder().encode(trackId), (id, idLength) =>
        functions.addBounceTrack(job, outputIndex, id, idLength),
      );
    }
    if (output.path !== null) {
      functions.enableBounceOutput(job, outputIndex);
    }
  });
  const { frameCount, fadeFrameCount } = request;
  const isValid = core.withBytes(encodeSchedule(request.schedule), (bytes, byteCount) =>
    functions.startBounce(job, bankPointer, bytes, byteCount, frameCount, fadeFrameCount),
  );
  if (!isValid) {
    throw new RangeError('The bounce has an invalid schedule, track id or frame count');
  }
  return job;
}

async function renderJob(
  core: WasmCore,
  request: BounceRequest,
  { onProgress, signal }: BounceOptions,
  destination: BounceDestination,
): Promise<void> {
  const { functions } = core;
  const job = startJob(core, request);
  for (let isRunning = true; isRunning;) {
    const sliceEndMs = performance.now() + TIME_SLICE_MS;
    do {
      isRunning = Boolean(functions.renderBounceStep(job));
      request.outputs.forEach(({ path }, outputIndex) => {
        const byteCount = functions.getBounceStepByteCount(job, outputIndex);
        if (path !== null && byteCount > 0) {
          const pointer = functions.getBounceStepBytes(job, outputIndex);
          destination.appendBytes(path, new Uint8Array(core.buffer, pointer, byteCount));
        }
      });
    } while (isRunning && performance.now() < sliceEndMs);
    onProgress?.(functions.getBounceProgress(job));
    await yieldToEventLoop();
    if (signal?.aborted) {
      throw new BounceError('CANCELLED', 'The bounce was cancelled');
    }
  }
}

/**
 * Implements `bounceToFile` in short time slices. It uses an instance of its own, whose memory is
 * released as a whole afterwards.
 */
export async function bounceWithWasm(
  module: WebAssembly.Module,
  readInstrumentFile: ReadInstrumentFile,
  destination: BounceDestination,
  request: BounceRequest,
  options: BounceOptions = {},
): Promise<void> {
  try {
    const core = new WasmCore(module);
    const loadSamples = createInstrumentLoader(readInstrumentFile, (instrument, bytes) =>
      core.addInstrument(instrument, bytes),
    );
    await loadSamples(getScheduleInstruments(request.schedule));
    await renderJob(core, request, options, destination);
    await destination.commitFiles();
  } catch (error) {
    destination.discardFiles();
    throw error instanceof BounceError ? error : new BounceError('FAILED', String(error));
  }
}
