#pragma once

#include <gtest/gtest.h>

#include <atomic>
#include <memory>
#include <mutex>
#include <vector>

#include "../AudioDevice.h"

namespace laras::test {

/** The system behind a FakeAudioDevice. A test drives it from any thread. */
class FakeAudioSystem {
 public:
  // What the system answers.
  std::atomic<bool> isOtherAudioPlaying = false;
  std::atomic<bool> grantsFocus = true;
  std::atomic<bool> canOpenStream = true;
  std::atomic<bool> canStartStream = true;
  std::atomic<double> sampleRate = 44100;
  std::atomic<double> latencySeconds = 0;

  // What the app holds.
  std::atomic<bool> hasFocus = false;
  std::atomic<bool> isStreamOpen = false;
  std::atomic<bool> isStreamRunning = false;
  std::atomic<bool> isScreenKeptOn = false;

  /** Returns the left channel, which is silent unless a stream is running. */
  std::vector<float> renderSeconds(double seconds) {
    const std::lock_guard lock(mutex_);
    std::vector<float> left(static_cast<size_t>(seconds * sampleRate));
    std::vector<float> right(left.size());
    if (isStreamRunning) {
      renderCallback_({left.data(), right.data()}, static_cast<int>(left.size()));
    }
    return left;
  }

  void reportEvent(DeviceEvent event) {
    const std::lock_guard lock(mutex_);
    listener_(event);
  }

 private:
  friend class FakeAudioDevice;
  std::mutex mutex_;
  RenderCallback renderCallback_;
  DeviceEventListener listener_;
};

/** Fails the test if it is called in an order that a real device would refuse. */
class FakeAudioDevice final : public AudioDevice {
 public:
  explicit FakeAudioDevice(FakeAudioSystem& system) : system_(system) {}

  void observeEvents(DeviceEventListener listener) override {
    const std::lock_guard lock(system_.mutex_);
    system_.listener_ = listener;
    listener(DeviceEvent::kEnteredForeground);
  }

  bool isOtherAudioPlaying() override { return system_.isOtherAudioPlaying; }

  bool acquireFocus() override { return system_.hasFocus = system_.grantsFocus.load(); }

  void releaseFocus() override {
    EXPECT_FALSE(system_.isStreamOpen);
    system_.hasFocus = false;
  }

  std::optional<double> openStream(RenderCallback renderCallback) override {
    EXPECT_TRUE(system_.hasFocus);
    EXPECT_FALSE(system_.isStreamOpen);
    if (!system_.canOpenStream) {
      return std::nullopt;
    }
    const std::lock_guard lock(system_.mutex_);
    system_.renderCallback_ = std::move(renderCallback);
    system_.isStreamOpen = true;
    return system_.sampleRate;
  }

  bool startStream() override {
    EXPECT_TRUE(system_.isStreamOpen);
    return system_.isStreamRunning = system_.canStartStream.load();
  }

  void closeStream() override {
    const std::lock_guard lock(system_.mutex_);
    system_.isStreamRunning = false;
    system_.isStreamOpen = false;
  }

  double getOutputLatencySeconds() override {
    EXPECT_TRUE(system_.isStreamOpen);
    return system_.latencySeconds;
  }

  void setKeepScreenOn(bool isEnabled) override { system_.isScreenKeptOn = isEnabled; }

 private:
  FakeAudioSystem& system_;
};

}  // namespace laras::test
