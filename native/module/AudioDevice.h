#pragma once

#include <functional>
#include <optional>

#include "../core/Engine.h"

namespace laras {

enum class DeviceEvent {
  kEnteredForeground,
  kEnteredBackground,
  /** A call, an alarm or another app has taken the output. */
  kFocusLost,
  /** Headphones or a Bluetooth output have disconnected. */
  kOutputUnplugged,
  /** The system has stopped the stream, because its route or sample rate changed. */
  kStreamInvalidated,
};

/** May be called from any thread at any time, even after its device is destroyed. */
using DeviceEventListener = std::function<void(DeviceEvent)>;

/** Fills `frameCount` stereo frames. Real-time safe. */
using RenderCallback = std::function<void(OutputBuffer output, int frameCount)>;

/**
 * A platform's audio output. An implementation only translates: DeviceController makes every
 * decision. Its methods may block, and are never called concurrently.
 */
class AudioDevice {
 public:
  virtual ~AudioDevice() = default;

  /** Called once. Reports kEnteredForeground immediately if the app is in the foreground. */
  virtual void observeEvents(DeviceEventListener listener) = 0;

  virtual bool isOtherAudioPlaying() = 0;
  /** Stops other apps' audio. Returns false if the system refuses, as it does during a call. */
  virtual bool acquireFocus() = 0;
  virtual void releaseFocus() = 0;

  /** Opens a stopped stream at the device's own sample rate. Returns the rate, or nullopt. */
  virtual std::optional<double> openStream(RenderCallback renderCallback) = 0;
  virtual bool startStream() = 0;
  /** Returns after the last render callback. Does nothing if no stream is open. */
  virtual void closeStream() = 0;
  /** Requires an open stream. */
  virtual double getOutputLatencySeconds() = 0;

  virtual void setKeepScreenOn(bool isEnabled) = 0;
};

}  // namespace laras
