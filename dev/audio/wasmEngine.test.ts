import { encodeInstrumentFile } from '../../scripts/bank/instrumentFile';
import { encodeSchedule } from '../../src/modules/playback/encodeSchedule';
import { createLoopSchedule } from '../../src/modules/playback/schedule';
import { createScheduleTrack, SARON_SAMPLE } from '../../test/audio/schedules';
import { loadNodeWasmModule } from './nodeAudioEngine';
import { WasmCore } from './wasmCore';
import { WasmEngine } from './wasmEngine';

const TEMPO = 137;
const HOUR_SECONDS = 3600;

/** Returns an engine that plays a one-frame impulse on every beat. */
async function startMetronome(sampleRate: number) {
  const core = new WasmCore(await loadNodeWasmModule());
  const impulse = {
    id: SARON_SAMPLE.id,
    frames: Int16Array.of(16384),
    isExemptFromStealing: false,
  };
  core.addInstrument('saron', encodeInstrumentFile([impulse]));
  const engine = new WasmEngine(core, sampleRate);
  const track = createScheduleTrack([0, 1, 2, 3, 4, 5, 6]);
  engine.startPlayback(encodeSchedule(createLoopSchedule([track], 7, TEMPO)));
  return engine;
}

function findImpulseFrames(engine: WasmEngine, frameCount: number, blockFrameCount: number) {
  const left = new Float32Array(blockFrameCount);
  const right = new Float32Array(blockFrameCount);
  const frameIndices = [];
  for (let offset = 0; offset < frameCount; offset += blockFrameCount) {
    engine.renderFrames(left, right);
    for (let index = 0; index < blockFrameCount; index++) {
      if (left[index] > 0.25 && offset + index < frameCount) {
        frameIndices.push(offset + index);
      }
    }
  }
  return frameIndices;
}

test.each([
  [48000, 128],
  [44100, 997],
  [48000, 4096],
])(
  'keeps every onset within one frame for an hour at %d Hz, in blocks of %d frames',
  async (sampleRate, blockFrameCount) => {
    const engine = await startMetronome(sampleRate);

    const frameIndices = findImpulseFrames(engine, HOUR_SECONDS * sampleRate, blockFrameCount);

    const framesPerBeat = (60 * sampleRate) / TEMPO;
    const errors = frameIndices.map((index, beat) => Math.abs(index - beat * framesPerBeat));
    expect(frameIndices).toHaveLength(60 * TEMPO);
    expect(Math.max(...errors)).toBeLessThan(1);
  },
);
