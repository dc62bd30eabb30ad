#include "NativePlugin.h"

#include <filesystem>
#include <utility>

#include "../../module/SteadyTime.h"
#include "../../module/turboModule/JsiValues.h"
#include "../../wrapper/ProcessorRegistry.h"

namespace facebook::react {

using laras::findProcessor;

NativePlugin::NativePlugin(std::shared_ptr<CallInvoker> jsInvoker)
    : NativePluginCxxSpec(std::move(jsInvoker)) {}

NativeProcessorStatus NativePlugin::getStatus(jsi::Runtime&, int instanceId) {
  const auto processor = findProcessor(instanceId);
  const laras::ProcessorStatus status =
      processor ? processor->getStatus() : laras::ProcessorStatus{};
  return {
      .restoreCount = static_cast<double>(status.restoreCount),
      .isStateRefused = status.isStateRefused,
      .hostStateIndex = static_cast<int>(status.hostState),
      .isPreviewing = status.isPreviewing,
      .hostTempo = status.hostTempo,
      .startBar = status.startBar,
      .areInstrumentsLoaded = status.areInstrumentsLoaded,
  };
}

std::string NativePlugin::getDocument(jsi::Runtime&, int instanceId) {
  const auto processor = findProcessor(instanceId);
  return processor ? processor->getDocument() : "";
}

void NativePlugin::setPatch(jsi::Runtime& runtime, int instanceId, std::string document,
                            jsi::Object program, int restoreCount) {
  if (const auto processor = findProcessor(instanceId)) {
    processor->setPatch(std::move(document), getArrayBufferBytes(runtime, program),
                        static_cast<uint32_t>(restoreCount));
  }
}

void NativePlugin::startPreview(jsi::Runtime&, int instanceId) {
  if (const auto processor = findProcessor(instanceId)) {
    processor->startPreview();
  }
}

void NativePlugin::stopPreview(jsi::Runtime&, int instanceId) {
  if (const auto processor = findProcessor(instanceId)) {
    processor->stopPreview();
  }
}

void NativePlugin::playSample(jsi::Runtime&, int instanceId, std::string sampleId, double gain) {
  if (const auto processor = findProcessor(instanceId)) {
    processor->playSample(sampleId, static_cast<float>(gain));
  }
}

// The worklet runtime copies the function, and calls it on the UI thread with its own jsi::Runtime.
jsi::Object NativePlugin::createGetClockFunction(jsi::Runtime& moduleRuntime, int instanceId) {
  return jsi::Function::createFromHostFunction(
      moduleRuntime, jsi::PropNameID::forAscii(moduleRuntime, "getClock"), 0,
      [instanceId](jsi::Runtime& runtime, const jsi::Value&, const jsi::Value*,
                   size_t) -> jsi::Value {
        const auto processor = findProcessor(instanceId);
        return convertClock(runtime, processor ? processor->getClock(laras::getSteadySeconds())
                                               : laras::PlaybackClock{});
      });
}

// JSI converts a filesystem_error to a JavaScript error.
void NativePlugin::renameFile(jsi::Runtime&, std::string sourcePath, std::string destinationPath) {
  std::filesystem::rename(sourcePath, destinationPath);
}

}  // namespace facebook::react
