import { HOST_STATES, type PluginInstance } from '../plugin/pluginInstance';
import type { Spec } from './NativePlugin';

export function createPhonePluginInstance(nativePlugin: Spec, instanceId: number): PluginInstance {
  return {
    getStatus() {
      const { hostStateIndex, ...status } = nativePlugin.getStatus(instanceId);
      return { ...status, hostState: HOST_STATES[hostStateIndex] };
    },
    getDocument: () => nativePlugin.getDocument(instanceId),
    setPatch: (panelDocument, program, restoreCount) =>
      nativePlugin.setPatch(instanceId, panelDocument, program.buffer, restoreCount),
    startPreview: () => nativePlugin.startPreview(instanceId),
    stopPreview: () => nativePlugin.stopPreview(instanceId),
    playSample: (sampleId, gain) => nativePlugin.playSample(instanceId, sampleId, gain),
    // This stays unwrapped: a worklet can call a host function, but not a JavaScript closure.
    getClock: nativePlugin.createGetClockFunction(instanceId) as PluginInstance['getClock'],
  };
}
