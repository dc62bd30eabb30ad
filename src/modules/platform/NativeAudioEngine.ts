import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen reads this file, and requires its name, the name `Spec` and the default export. It has
// no ArrayBuffer type, so an encoded schedule is declared as UnsafeObject.

export type NativeBounceOutput = {
  trackIds: ReadonlyArray<string>;
  path: string | null;
};

export interface Spec extends TurboModule {
  /** Returns `{ playSample, getClock }`: host functions that any runtime's thread may call. */
  createWorkletFunctions(): CodegenTypes.UnsafeObject;
  loadInstruments(instruments: ReadonlyArray<string>): Promise<void>;
  startPlayback(playbackId: number, schedule: CodegenTypes.UnsafeObject): void;
  scheduleEvents(schedule: CodegenTypes.UnsafeObject): void;
  stopPlayback(): void;
  setPlaybackEndListener(listener: (playbackId: number, isInterrupted: boolean) => void): void;
  cancelBounce(bounceId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioEngine');
