#include "DeviceController.h"

#include <cmath>
#include <utility>

#include "SteadyTime.h"

namespace laras {
namespace {

/** Android's estimate varies by about one buffer between calls, which would shake the playhead. */
constexpr double kMinLatencyChangeSeconds = 0.015;

}  // namespace

DeviceController::DeviceController(Engine& engine, AudioDevice& device,
                                   std::function<void()> interruptPlayback)
    : engine_(engine), device_(device), interruptPlayback_(std::move(interruptPlayback)) {}

DeviceController::~DeviceController() {
  if (state_ == State::kRunning) {
    releaseDevice();
  }
}

void DeviceController::handleEvent(DeviceEvent event) {
  switch (event) {
    case DeviceEvent::kEnteredForeground:
      if (state_ == State::kBackground) {
        state_ = State::kClosed;
      }
      // An open stream makes the first key immediate, but opening one would stop the user's music.
      if (state_ == State::kClosed && !device_.isOtherAudioPlaying()) {
        acquireDevice();
      }
      break;
    case DeviceEvent::kEnteredBackground:
      stopOutput();
      state_ = State::kBackground;
      break;
    case DeviceEvent::kFocusLost:
      stopOutput();
      break;
    case DeviceEvent::kOutputUnplugged:
      interruptPlayback_();
      // A restart also silences ringing notes, which would continue on the loudspeaker.
      restartStream();
      break;
    case DeviceEvent::kStreamInvalidated:
      restartStream();
      break;
  }
}

void DeviceController::requestOutput() {
  if (state_ == State::kClosed) {
    acquireDevice();
  }
  if (state_ != State::kRunning) {
    stopOutput();
  }
}

void DeviceController::updateLatency() {
  if (state_ != State::kRunning) {
    return;
  }
  const double measuredSeconds = device_.getOutputLatencySeconds();
  if (std::abs(measuredSeconds - latencySeconds_) >= kMinLatencyChangeSeconds) {
    latencySeconds_ = measuredSeconds;
    engine_.setOutputLatency(latencySeconds_);
  }
}

void DeviceController::acquireDevice() {
  if (!device_.acquireFocus()) {
    return;
  }
  if (startStream()) {
    state_ = State::kRunning;
  } else {
    releaseDevice();
  }
}

void DeviceController::releaseDevice() {
  device_.closeStream();
  device_.releaseFocus();
  state_ = State::kClosed;
}

bool DeviceController::startStream() {
  const std::optional<double> sampleRate =
      device_.openStream([&engine = engine_](OutputBuffer output, int frameCount) {
        engine.renderBlock(output, frameCount, getSteadySeconds());
      });
  if (!sampleRate) {
    return false;
  }
  engine_.prepareStream(*sampleRate);
  return device_.startStream();
}

void DeviceController::restartStream() {
  if (state_ != State::kRunning) {
    return;
  }
  device_.closeStream();
  if (!startStream()) {
    stopOutput();
  }
}

void DeviceController::stopOutput() {
  if (state_ == State::kRunning) {
    releaseDevice();
  }
  interruptPlayback_();
  engine_.discardPendingNotes();
}

}  // namespace laras
