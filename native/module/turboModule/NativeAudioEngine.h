#pragma once

#include <LarasSpecJSI.h>

#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "../AudioService.h"

namespace facebook::react {

using NativeBounceOutput =
    NativeAudioEngineNativeBounceOutput<std::vector<std::string>, std::optional<std::string>>;
template <>
struct Bridging<NativeBounceOutput>
    : NativeAudioEngineNativeBounceOutputBridging<NativeBounceOutput> {};

using NativeBounceFailure = NativeAudioEngineNativeBounceFailure<std::string, std::string>;
template <>
struct Bridging<NativeBounceFailure>
    : NativeAudioEngineNativeBounceFailureBridging<NativeBounceFailure> {};

/**
 * Implements src/modules/platform/NativeAudioEngine.ts by converting values for an AudioService.
 * A JavaScript reload destroys the module, and the service with it.
 */
class NativeAudioEngine : public NativeAudioEngineCxxSpec<NativeAudioEngine> {
 public:
  NativeAudioEngine(std::shared_ptr<CallInvoker> jsInvoker,
                    std::unique_ptr<laras::AudioDevice> device,
                    laras::InstrumentMapper mapInstrument);

  jsi::Object createWorkletFunctions(jsi::Runtime& runtime);
  AsyncPromise<> loadInstruments(jsi::Runtime& runtime, std::vector<std::string> instruments);
  void startPlayback(jsi::Runtime& runtime, int playbackId, jsi::Object schedule);
  void scheduleEvents(jsi::Runtime& runtime, jsi::Object schedule);
  void stopPlayback(jsi::Runtime& runtime);
  void setPlaybackEndListener(jsi::Runtime& runtime, AsyncCallback<int, bool> listener);
  AsyncPromise<std::optional<NativeBounceFailure>> bounceToFiles(
      jsi::Runtime& runtime, int bounceId, jsi::Object schedule, double frameCount,
      double fadeFrameCount, std::vector<NativeBounceOutput> outputs,
      AsyncCallback<double> onProgress);
  void cancelBounce(jsi::Runtime& runtime, int bounceId);

 private:
  /** Throws a JavaScript error unless `schedule` is an ArrayBuffer that holds a valid schedule. */
  std::shared_ptr<const laras::Schedule> decodeSchedule(jsi::Runtime& runtime,
                                                        const jsi::Object& schedule);

  const std::shared_ptr<laras::AudioService> service_;
};

}  // namespace facebook::react
