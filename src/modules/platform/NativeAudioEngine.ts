import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen reads this file, and requires the `Native` prefix, the name `Spec` and the default
// export. It has no ArrayBuffer type, so an encoded schedule is declared as UnsafeObject.

export type NativeBounceOutput = {
  trackIds: ReadonlyArray<string>;
  path: string | null;
};

export type NativeBounceFailure = {
  code: 'NO_SPACE' | 'FAILED' | 'CANCELLED';
  message: string;
};

export interface Spec extends TurboModule {
  /** Returns `{ playSample, getClock }`: host functions that a worklet may capture and call. */
  createWorkletFunctions(): CodegenTypes.UnsafeObject;
  loadInstruments(instruments: ReadonlyArray<string>): Promise<void>;
  startPlayback(playbackId: number, schedule: CodegenTypes.UnsafeObject): void;
  scheduleEvents(schedule: CodegenTypes.UnsafeObject): void;
  stopPlayback(): void;
  setPlaybackEndListener(listener: (playbackId: number, isInterrupted: boolean) => void): void;
  /** Resolves with null once every file is written. */
  bounceToFiles(
    bounceId: number,
    schedule: CodegenTypes.UnsafeObject,
    frameCount: number,
    fadeFrameCount: number,
    outputs: ReadonlyArray<NativeBounceOutput>,
    onProgress: (fraction: number) => void,
  ): Promise<NativeBounceFailure | null>;
  cancelBounce(bounceId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioEngine');
