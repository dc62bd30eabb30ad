#include "NativeAudioEngine.h"

#include <utility>

#include "JsiValues.h"

namespace facebook::react {
namespace {

using WeakService = std::weak_ptr<laras::AudioService>;

std::optional<NativeBounceFailure> convertBounceResult(const laras::FileBounceResult& result) {
  using Code = laras::FileBounceResult::Code;
  switch (result.code) {
    case Code::kFinished:
      return std::nullopt;
    case Code::kCancelled:
      return NativeBounceFailure{"CANCELLED", result.message};
    case Code::kNoSpace:
      return NativeBounceFailure{"NO_SPACE", result.message};
    case Code::kFailed:
      break;
  }
  return NativeBounceFailure{"FAILED", result.message};
}

// The worklet runtime copies these two host functions, calls them with its own jsi::Runtime on the
// UI thread, and can outlive the module. So they capture nothing except a weak pointer.

jsi::Function createPlaySampleFunction(jsi::Runtime& moduleRuntime, WeakService weakService) {
  return jsi::Function::createFromHostFunction(
      moduleRuntime, jsi::PropNameID::forAscii(moduleRuntime, "playSample"), 2,
      [weakService](jsi::Runtime& runtime, const jsi::Value&, const jsi::Value* arguments,
                    size_t argumentCount) -> jsi::Value {
        if (argumentCount < 2) {
          throw jsi::JSError(runtime, "playSample requires sampleId and gain");
        }
        const std::string sampleId = arguments[0].asString(runtime).utf8(runtime);
        const auto gain = static_cast<float>(arguments[1].asNumber());
        const auto service = weakService.lock();
        return convertClock(runtime,
                            service ? service->playSample(sampleId, gain) : laras::PlaybackClock{});
      });
}

jsi::Function createGetClockFunction(jsi::Runtime& moduleRuntime, WeakService weakService) {
  return jsi::Function::createFromHostFunction(
      moduleRuntime, jsi::PropNameID::forAscii(moduleRuntime, "getClock"), 0,
      [weakService](jsi::Runtime& runtime, const jsi::Value&, const jsi::Value*,
                    size_t) -> jsi::Value {
        const auto service = weakService.lock();
        return convertClock(runtime, service ? service->getClock() : laras::PlaybackClock{});
      });
}

}  // namespace

NativeAudioEngine::NativeAudioEngine(std::shared_ptr<CallInvoker> jsInvoker,
                                     std::unique_ptr<laras::AudioDevice> device,
                                     laras::InstrumentMapper mapInstrument)
    : NativeAudioEngineCxxSpec(std::move(jsInvoker)),
      service_(std::make_shared<laras::AudioService>(std::move(device), std::move(mapInstrument))) {
}

jsi::Object NativeAudioEngine::createWorkletFunctions(jsi::Runtime& runtime) {
  jsi::Object functions(runtime);
  functions.setProperty(runtime, "playSample", createPlaySampleFunction(runtime, service_));
  functions.setProperty(runtime, "getClock", createGetClockFunction(runtime, service_));
  return functions;
}

AsyncPromise<> NativeAudioEngine::loadInstruments(jsi::Runtime& runtime,
                                                  std::vector<std::string> instruments) {
  AsyncPromise<> promise(runtime, jsInvoker_);
  service_->loadInstruments(std::move(instruments),
                            [promise](std::optional<std::string> errorMessage) mutable {
                              if (errorMessage) {
                                promise.reject(Error(*errorMessage));
                              } else {
                                promise.resolve();
                              }
                            });
  return promise;
}

void NativeAudioEngine::startPlayback(jsi::Runtime& runtime, int playbackId, jsi::Object schedule) {
  service_->startPlayback(playbackId, decodeSchedule(runtime, schedule));
}

void NativeAudioEngine::scheduleEvents(jsi::Runtime& runtime, jsi::Object schedule) {
  service_->scheduleEvents(decodeSchedule(runtime, schedule));
}

void NativeAudioEngine::stopPlayback(jsi::Runtime&) {
  service_->stopPlayback();
}

void NativeAudioEngine::setPlaybackEndListener(jsi::Runtime&, AsyncCallback<int, bool> listener) {
  service_->setPlaybackEndListener([listener](int playbackId, laras::PlaybackEndReason reason) {
    listener.call(playbackId, reason == laras::PlaybackEndReason::kInterrupted);
  });
}

AsyncPromise<std::optional<NativeBounceFailure>> NativeAudioEngine::bounceToFiles(
    jsi::Runtime& runtime, int bounceId, jsi::Object schedule, double frameCount,
    double fadeFrameCount, std::vector<NativeBounceOutput> outputs,
    AsyncCallback<double> onProgress) {
  laras::BounceJob job;
  job.id = bounceId;
  job.settings = {decodeSchedule(runtime, schedule), static_cast<int64_t>(frameCount),
                  static_cast<int64_t>(fadeFrameCount)};
  for (const NativeBounceOutput& output : outputs) {
    job.outputs.push_back({output.trackIds, output.path});
  }
  AsyncPromise<std::optional<NativeBounceFailure>> promise(runtime, jsInvoker_);
  job.onProgress = [onProgress](double fraction) { onProgress.call(fraction); };
  job.onEnd = [promise](const laras::FileBounceResult& result) mutable {
    promise.resolve(convertBounceResult(result));
  };
  service_->getBounceQueue().addJob(std::move(job));
  return promise;
}

void NativeAudioEngine::cancelBounce(jsi::Runtime&, int bounceId) {
  service_->getBounceQueue().cancelJob(bounceId);
}

std::shared_ptr<const laras::Schedule> NativeAudioEngine::decodeSchedule(
    jsi::Runtime& runtime, const jsi::Object& schedule) {
  auto decodedSchedule =
      laras::decodeSchedule(getArrayBufferBytes(runtime, schedule), service_->getBank());
  if (!decodedSchedule) {
    throw jsi::JSError(runtime, "schedule is malformed or holds a value out of range");
  }
  return decodedSchedule;
}

}  // namespace facebook::react
