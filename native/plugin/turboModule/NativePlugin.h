#pragma once

#include <LarasSpecJSI.h>

#include <memory>
#include <string>

namespace facebook::react {

using NativeProcessorStatus =
    NativePluginNativeProcessorStatus<double, bool, int, bool, double, double, bool>;
template <>
struct Bridging<NativeProcessorStatus>
    : NativePluginNativeProcessorStatusBridging<NativeProcessorStatus> {};

/**
 * Implements src/modules/platform/NativePlugin.ts by converting values for the processors in
 * wrapper/ProcessorRegistry.h. It has no state, and opens no audio device.
 */
class NativePlugin : public NativePluginCxxSpec<NativePlugin> {
 public:
  explicit NativePlugin(std::shared_ptr<CallInvoker> jsInvoker);

  NativeProcessorStatus getStatus(jsi::Runtime& runtime, int instanceId);
  std::string getDocument(jsi::Runtime& runtime, int instanceId);
  void setPatch(jsi::Runtime& runtime, int instanceId, std::string document, jsi::Object program,
                int restoreCount);
  void startPreview(jsi::Runtime& runtime, int instanceId);
  void stopPreview(jsi::Runtime& runtime, int instanceId);
  void playSample(jsi::Runtime& runtime, int instanceId, std::string sampleId, double gain);
  jsi::Object createGetClockFunction(jsi::Runtime& runtime, int instanceId);
  void renameFile(jsi::Runtime& runtime, std::string sourcePath, std::string destinationPath);
};

}  // namespace facebook::react
