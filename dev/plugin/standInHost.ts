import type { InstrumentId } from '../../src/modules/instruments/instruments';
import { STOPPED_CLOCK } from '../../src/modules/playback/audioEngine';
import type { PluginInstance } from '../../src/modules/plugin/pluginInstance';
import { INITIAL_STATUS } from '../../src/modules/plugin/pluginSlice';
import { startCoreWorklet } from '../audio/browserAudio';
import { createInstrumentLoader } from '../audio/instrumentLoader';
import type { ReadInstrumentFile } from '../audio/wasmCore';
import {
  HOST_PROCESSOR_NAME,
  type HostCommand,
  type HostEvent,
  type HostReport,
} from './hostMessages';
import processorUrl from './hostProcessor?worker&url';

/** A host with one instance of the real processor, which runs in an AudioWorklet. */
export interface StandInHost {
  readonly instance: PluginInstance;
  sendCommand(command: HostCommand): void;
  getState(): Promise<Uint8Array>;
  getReport(): HostReport;
  /** Returns the function that removes the listener. */
  addReportListener(listener: () => void): () => void;
}

export async function createStandInHost(
  readInstrumentFile: ReadInstrumentFile,
): Promise<StandInHost> {
  const { node } = await startCoreWorklet(processorUrl, HOST_PROCESSOR_NAME);

  let report: HostReport = {
    status: INITIAL_STATUS,
    clock: STOPPED_CLOCK,
    mode: 'stopped',
    beatPosition: 0,
    isCountingIn: false,
  };
  let documentText = '';
  let pendingLoadCount = 0;
  const reportListeners = new Set<() => void>();
  const stateResolvers: ((state: Uint8Array) => void)[] = [];

  const sendCommand = (command: HostCommand): void => node.port.postMessage(command);
  const loadInstruments = createInstrumentLoader(readInstrumentFile, (instrument, bytes) =>
    sendCommand({ type: 'addInstrument', instrument, bytes }),
  );

  /** A failure shows in the status, as on a phone. */
  async function loadRequested(instruments: InstrumentId[]): Promise<void> {
    pendingLoadCount++;
    await loadInstruments(instruments).catch(() => {});
    // The reply proves that the worklet has added the instruments and reported them.
    await getState();
    pendingLoadCount--;
  }

  function getState(): Promise<Uint8Array> {
    sendCommand({ type: 'getState' });
    return new Promise(resolve => stateResolvers.push(resolve));
  }

  node.port.onmessage = ({ data: event }: MessageEvent<HostEvent>) => {
    switch (event.type) {
      case 'report':
        report = event.report;
        return reportListeners.forEach(listener => listener());
      case 'state':
        return stateResolvers.shift()?.(event.state);
      case 'document':
        documentText = new TextDecoder().decode(event.documentBytes);
        return;
      case 'instrumentsRequested':
        return loadRequested(event.instruments);
    }
  };

  const instance: PluginInstance = {
    // A phone loads before setPatch returns, so its panel never sees a load in progress.
    getStatus: () => ({
      ...report.status,
      areInstrumentsLoaded: report.status.areInstrumentsLoaded || pendingLoadCount > 0,
    }),
    getDocument: () => documentText,
    setPatch: (text, program, restoreCount) => {
      const documentBytes = new TextEncoder().encode(text);
      sendCommand({ type: 'setPatch', documentBytes, program, restoreCount });
    },
    startPreview: () => sendCommand({ type: 'startPreview' }),
    stopPreview: () => sendCommand({ type: 'stopPreview' }),
    playSample: (sampleId, gain) => sendCommand({ type: 'playSample', sampleId, gain }),
    getClock: () => report.clock,
  };

  return {
    instance,
    sendCommand,
    getState,
    getReport: () => report,
    addReportListener: listener => {
      reportListeners.add(listener);
      return () => reportListeners.delete(listener);
    },
  };
}
