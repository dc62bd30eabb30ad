import { createInstrumentLoader } from '../dev/audio/instrumentLoader';
import { loadNodeWasmModule } from '../dev/audio/nodeAudioEngine';
import { WasmCore } from '../dev/audio/wasmCore';
import { WasmProcessor, type HostTransport } from '../dev/plugin/wasmProcessor';
import { InstanceLink } from '../src/modules/plugin/instanceLink';
import { createPanelStore } from '../src/modules/plugin/panelStore';
import type { PluginInstance } from '../src/modules/plugin/pluginInstance';
import { CACHED_STAND_IN_BANK } from './audio/cachedStandInBank';

export const HOST_SAMPLE_RATE = 48000;

const BLOCK_FRAME_COUNT = 512;

/** Returns the real processor on stand-in tones, with the means to render it and open panels. */
export async function createNodePlugin() {
  const core = new WasmCore(await loadNodeWasmModule());
  const processor = new WasmProcessor(core, HOST_SAMPLE_RATE);
  const loadInstruments = createInstrumentLoader(
    CACHED_STAND_IN_BANK.readInstrumentFile,
    (name, bytes) => core.addInstrument(name, bytes),
  );

  const instance: PluginInstance = {
    getStatus: () => processor.getStatus().status,
    getClock: () => processor.getStatus().clock,
    getDocument: () => Buffer.from(processor.getDocument()).toString(),
    setPatch: (text, program, restoreCount) =>
      processor.setPatch(Buffer.from(text), program, restoreCount),
    startPreview: () => processor.startPreview(),
    stopPreview: () => processor.stopPreview(),
    playSample: (sampleId, gain) => processor.playSample(sampleId, gain),
  };

  function openPanel() {
    const store = createPanelStore();
    const link = new InstanceLink(instance, store);
    return { ...store, link, close: link.connect() };
  }

  /** Returns the left channel. A `transport` moves on from its `beatPosition`. */
  async function renderSeconds(seconds: number, transport: HostTransport | null = null) {
    await loadInstruments(processor.takeRequestedInstruments());
    const left = new Float32Array(seconds * HOST_SAMPLE_RATE);
    for (let offset = 0; offset < left.length; offset += BLOCK_FRAME_COUNT) {
      const block = left.subarray(offset, offset + BLOCK_FRAME_COUNT);
      const minutes = offset / HOST_SAMPLE_RATE / 60;
      processor.renderBlock(
        block,
        new Float32Array(block.length),
        transport && {
          ...transport,
          beatPosition: transport.beatPosition + minutes * transport.tempo,
        },
      );
    }
    return left;
  }

  return { processor, instance, openPanel, renderSeconds };
}
