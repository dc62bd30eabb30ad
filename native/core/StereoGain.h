#pragma once

#include <algorithm>
#include <cmath>
#include <numbers>
#include <span>

namespace laras {

struct StereoGain {
  float left = 0;
  float right = 0;

  bool operator==(const StereoGain&) const = default;
};

/** Applies the equal-power pan law. `pan` is from -1 (left) to 1 (right). */
inline StereoGain computeStereoGain(float gain, float pan) {
  constexpr float kEighthTurn = std::numbers::pi_v<float> / 4;
  return {gain * std::sin((1 - pan) * kEighthTurn), gain * std::sin((1 + pan) * kEighthTurn)};
}

/** A stereo gain that moves to each new target along a line, so that a change does not click. */
class GainRamp {
 public:
  explicit GainRamp(StereoGain gain = {}) : target_(gain) {}

  void setTarget(StereoGain target, int frameCount) {
    if (target == target_) {
      return;
    }
    const StereoGain current = getGain();
    target_ = target;
    step_ = {(current.left - target.left) / frameCount,
             (current.right - target.right) / frameCount};
    remainingFrameCount_ = frameCount;
  }

  StereoGain getGain(int frameOffset = 0) const {
    const auto remaining = static_cast<float>(remainingFrameCount_ - frameOffset);
    return {target_.left + step_.left * remaining, target_.right + step_.right * remaining};
  }

  /** Adds `mono` to both channels, without advancing the ramp. */
  void addPanned(std::span<const float> mono, float* __restrict left,
                 float* __restrict right) const {
    const int frameCount = static_cast<int>(mono.size());
    const int rampFrameCount = std::min(frameCount, remainingFrameCount_);
    for (int index = 0; index < rampFrameCount; index++) {
      const StereoGain gain = getGain(index);
      left[index] += mono[index] * gain.left;
      right[index] += mono[index] * gain.right;
    }
    const StereoGain gain = target_;
    for (int index = rampFrameCount; index < frameCount; index++) {
      left[index] += mono[index] * gain.left;
      right[index] += mono[index] * gain.right;
    }
  }

  void advanceFrames(int frameCount) {
    remainingFrameCount_ = std::max(0, remainingFrameCount_ - frameCount);
  }

 private:
  StereoGain target_;
  StereoGain step_;
  int remainingFrameCount_ = 0;
};

}  // namespace laras
