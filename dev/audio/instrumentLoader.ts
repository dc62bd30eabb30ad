import type { InstrumentId } from '../../src/modules/instruments/instruments';
import type { AudioEngine } from '../../src/modules/playback/audioEngine';
import type { ReadInstrumentFile } from './wasmCore';

/** Returns a `loadSamples` that adds each instrument once, and tries again after a failure. */
export function createInstrumentLoader(
  readInstrumentFile: ReadInstrumentFile,
  addInstrument: (instrument: InstrumentId, fileBytes: Uint8Array) => void | Promise<void>,
): AudioEngine['loadSamples'] {
  const loadsByInstrument = new Map<InstrumentId, Promise<void>>();

  function loadInstrument(instrument: InstrumentId): Promise<void> {
    let load = loadsByInstrument.get(instrument);
    if (!load) {
      load = readInstrumentFile(instrument).then(bytes => addInstrument(instrument, bytes));
      load.catch(() => loadsByInstrument.delete(instrument));
      loadsByInstrument.set(instrument, load);
    }
    return load;
  }

  return async instruments => {
    await Promise.all(instruments.map(loadInstrument));
  };
}
