// Runs in the AudioWorklet.

import { WasmCore } from './wasmCore';
import { WasmEngine } from './wasmEngine';
import { ENGINE_PROCESSOR_NAME, type ClockReport, type EngineCommand } from './workletMessages';

/** The page extrapolates between reports, so only a command or the end needs one sooner. */
const REPORT_INTERVAL_SECONDS = 0.25;

class EngineProcessor extends AudioWorkletProcessor {
  private readonly core: WasmCore;
  private readonly engine: WasmEngine;
  private playbackId = 0;
  private nextReportSeconds = 0;

  constructor(options: AudioWorkletNodeOptions) {
    super();
    this.core = new WasmCore(options.processorOptions.module);
    this.engine = new WasmEngine(this.core, sampleRate);
    this.port.onmessage = event => this.applyCommand(event.data);
  }

  process(_inputs: Float32Array[][], [[left, right]]: Float32Array[][]): boolean {
    this.engine.renderFrames(left, right);
    this.reportClock(currentTime + left.length / sampleRate);
    return true;
  }

  private reportClock(contextSeconds: number): void {
    const hasFinished = this.engine.takePlaybackFinished();
    if (!hasFinished && contextSeconds < this.nextReportSeconds) {
      return;
    }
    const clock = this.engine.getClock();
    // The clock stays at 0 until the first frame has passed the output latency.
    if (hasFinished || clock.elapsedBeats > 0) {
      this.nextReportSeconds = contextSeconds + REPORT_INTERVAL_SECONDS;
      const report: ClockReport = {
        playbackId: this.playbackId,
        clock,
        contextSeconds,
        hasFinished,
      };
      this.port.postMessage(report);
    }
  }

  private applyCommand(command: EngineCommand): void {
    this.nextReportSeconds = 0;
    switch (command.type) {
      case 'addInstrument':
        try {
          this.core.addInstrument(command.instrument, command.bytes);
          command.replyPort.postMessage(null);
        } catch (error) {
          command.replyPort.postMessage(error);
        }
        break;
      case 'playSample':
        this.engine.playSample(command.sampleId, command.gain);
        break;
      case 'startPlayback':
        this.engine.startPlayback(command.bytes);
        this.playbackId = command.playbackId;
        break;
      case 'scheduleEvents':
        this.engine.scheduleEvents(command.bytes);
        break;
      case 'stopPlayback':
        this.engine.stopPlayback();
        break;
      case 'setOutputLatency':
        this.engine.setOutputLatency(command.seconds);
        break;
    }
  }
}

registerProcessor(ENGINE_PROCESSOR_NAME, EngineProcessor);
