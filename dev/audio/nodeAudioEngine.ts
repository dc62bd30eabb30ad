import { readFile } from 'node:fs/promises';
import { buildEngineWasm } from '../../scripts/wasm/buildEngine';
import {
  BOUNCE_SAMPLE_RATE,
  type AudioEngine,
  type PlaybackEndReason,
} from '../../src/modules/playback/audioEngine';
import { encodeSchedule } from '../../src/modules/playback/encodeSchedule';
import { createDiskDestination } from './diskDestination';
import { createInstrumentLoader } from './instrumentLoader';
import { bounceWithWasm } from './wasmBounce';
import { WasmCore, type ReadInstrumentFile } from './wasmCore';
import { WasmEngine } from './wasmEngine';

export interface StereoFrames {
  readonly left: Float32Array;
  readonly right: Float32Array;
}

export interface NodeAudioEngine extends AudioEngine {
  /** Renders the next frames of live output. Time passes only here. */
  renderFrames(frameCount: number): StereoFrames;
}

/** Returns the compiled C++ core, building it first if necessary. */
export async function loadNodeWasmModule(): Promise<WebAssembly.Module> {
  return WebAssembly.compile(await readFile(await buildEngineWasm()));
}

/** Returns the real engine for tests and scripts. It bounces to real files. */
export async function createNodeAudioEngine(
  readInstrumentFile: ReadInstrumentFile,
  sampleRate = BOUNCE_SAMPLE_RATE,
): Promise<NodeAudioEngine> {
  const module = await loadNodeWasmModule();
  const core = new WasmCore(module);
  const engine = new WasmEngine(core, sampleRate);
  const endListeners = new Set<(reason: PlaybackEndReason) => void>();

  return {
    loadSamples: createInstrumentLoader(readInstrumentFile, (instrument, bytes) =>
      core.addInstrument(instrument, bytes),
    ),
    playSample: (sampleId, gain) => {
      engine.playSample(sampleId, gain);
      return engine.getClock();
    },
    getClock: () => engine.getClock(),
    startPlayback: schedule => engine.startPlayback(encodeSchedule(schedule)),
    scheduleEvents: schedule => engine.scheduleEvents(encodeSchedule(schedule)),
    stopPlayback: () => engine.stopPlayback(),
    addPlaybackEndListener: listener => {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
    bounceToFile: (request, options) =>
      bounceWithWasm(module, readInstrumentFile, createDiskDestination(), request, options),
    renderFrames: frameCount => {
      const frames = { left: new Float32Array(frameCount), right: new Float32Array(frameCount) };
      engine.renderFrames(frames.left, frames.right);
      if (engine.takePlaybackFinished()) {
        endListeners.forEach(listener => listener('finished'));
      }
      return frames;
    },
  };
}
