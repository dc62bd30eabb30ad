import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen reads this file, as it does NativeAudioEngine.ts.

export type NativeProcessorStatus = {
  restoreCount: number;
  isStateRefused: boolean;
  /** An index into HOST_STATES. */
  hostStateIndex: CodegenTypes.Int32;
  isPreviewing: boolean;
  hostTempo: number;
  startBar: number;
  areInstrumentsLoaded: boolean;
};

/**
 * A method with an `instanceId` is that of PluginInstance. Once the host has released the instance,
 * it does nothing or returns the value of a new instance.
 */
export interface Spec extends TurboModule {
  getStatus(instanceId: number): NativeProcessorStatus;
  getDocument(instanceId: number): string;
  setPatch(
    instanceId: number,
    panelDocument: string,
    program: CodegenTypes.UnsafeObject,
    restoreCount: number,
  ): void;
  startPreview(instanceId: number): void;
  stopPreview(instanceId: number): void;
  playSample(instanceId: number, sampleId: string, gain: number): void;
  /** Returns a host function that a worklet may capture and call. */
  createGetClockFunction(instanceId: number): CodegenTypes.UnsafeObject;
  /** Replaces the destination atomically, which react-native-file-access does not do on iOS. */
  renameFile(sourcePath: string, destinationPath: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePlugin');
