// Runs in the AudioWorklet.

import { WasmCore } from '../audio/wasmCore';
import { HOST_PROCESSOR_NAME, type HostCommand, type HostEvent } from './hostMessages';
import { StandInTransport } from './standInTransport';
import { WasmProcessor } from './wasmProcessor';

const REPORT_INTERVAL_SECONDS = 0.01;

class HostProcessor extends AudioWorkletProcessor {
  private readonly core: WasmCore;
  private readonly processor: WasmProcessor;
  private readonly transport = new StandInTransport(sampleRate);
  private nextReportSeconds = 0;

  constructor(options: AudioWorkletNodeOptions) {
    super();
    this.core = new WasmCore(options.processorOptions.module);
    this.processor = new WasmProcessor(this.core, sampleRate);
    this.port.onmessage = event => {
      this.applyCommand(event.data);
      this.sendReport();
    };
  }

  process(_inputs: Float32Array[][], [[left, right]]: Float32Array[][]): boolean {
    this.processor.renderBlock(left, right, this.transport.getReport(left.length));
    this.transport.advance(left, right);
    if (currentTime >= this.nextReportSeconds) {
      this.nextReportSeconds = currentTime + REPORT_INTERVAL_SECONDS;
      this.sendReport();
    }
    return true;
  }

  private sendEvent(event: HostEvent): void {
    this.port.postMessage(event);
  }

  private sendReport(): void {
    const { mode, beatPosition, isCountingIn } = this.transport;
    const report = { ...this.processor.getStatus(), mode, beatPosition, isCountingIn };
    this.sendEvent({ type: 'report', report });
  }

  private sendPatchEvents(): void {
    this.sendEvent({ type: 'document', documentBytes: this.processor.getDocument() });
    const instruments = this.processor.takeRequestedInstruments();
    this.sendEvent({ type: 'instrumentsRequested', instruments });
  }

  private applyCommand(command: HostCommand): void {
    const { processor, transport } = this;
    switch (command.type) {
      case 'addInstrument':
        return this.core.addInstrument(command.instrument, command.bytes);
      case 'setSettings':
        transport.settings = command.settings;
        return;
      case 'setMode':
        return transport.setMode(command.mode);
      case 'getState':
        return this.sendEvent({ type: 'state', state: processor.getState() });
      case 'setState':
        processor.setState(command.state);
        return this.sendPatchEvents();
      case 'addMidiMessage':
        return processor.addMidiMessage(command.message);
      case 'setPatch':
        processor.setPatch(command.documentBytes, command.program, command.restoreCount);
        return this.sendPatchEvents();
      case 'startPreview':
        return processor.startPreview();
      case 'stopPreview':
        return processor.stopPreview();
      case 'playSample':
        return processor.playSample(command.sampleId, command.gain);
    }
  }
}

registerProcessor(HOST_PROCESSOR_NAME, HostProcessor);
