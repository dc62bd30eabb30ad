// The globals of an AudioWorklet, which TypeScript's DOM library lacks.

declare const sampleRate: number;
declare const currentTime: number;

declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}

declare function registerProcessor(
  name: string,
  processorClass: new (options: AudioWorkletNodeOptions) => AudioWorkletProcessor,
): void;
