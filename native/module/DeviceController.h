#pragma once

#include <functional>

#include "../core/Engine.h"
#include "AudioDevice.h"

namespace laras {

/**
 * The state machine that connects an engine to an audio device, on both platforms. It has no
 * thread of its own, and its methods must not be called concurrently.
 */
class DeviceController {
 public:
  /** `interruptPlayback` must stop the engine's transport. `engine` and `device` outlive this. */
  DeviceController(Engine& engine, AudioDevice& device, std::function<void()> interruptPlayback);
  ~DeviceController();

  void handleEvent(DeviceEvent event);

  /** Call after giving the engine something to play. If no stream can open, that is discarded. */
  void requestOutput();

  /** Passes the device's latency to the engine. Call it periodically during playback. */
  void updateLatency();

 private:
  enum class State { kBackground, kClosed, kRunning };

  /** Enters kRunning if it can, and otherwise leaves the device released. */
  void acquireDevice();
  void releaseDevice();
  bool startStream();
  void restartStream();
  /** Releases the device, and drops whatever would otherwise sound when it next opens. */
  void stopOutput();

  Engine& engine_;
  AudioDevice& device_;
  const std::function<void()> interruptPlayback_;
  State state_ = State::kBackground;
  double latencySeconds_ = 0;
};

}  // namespace laras
