#pragma once

#include <algorithm>
#include <cmath>

namespace laras {

/**
 * A soft-knee peak limiter. It has no look-ahead, so it delays nothing, and it leaves a signal
 * below kThreshold unchanged.
 */
class Limiter {
 public:
  static constexpr float kThreshold = 0.7f;
  static constexpr float kCeiling = 0.98f;

  explicit Limiter(double sampleRate)
      : holdFrameCount_(static_cast<int>(kHoldSeconds * sampleRate)),
        releaseFactor_(static_cast<float>(std::exp(-1 / (kReleaseSeconds * sampleRate)))) {}

  /** Advances by one frame, and returns the gain for both of its channels. */
  float computeGain(float left, float right) {
    const float peak = std::max(std::abs(left), std::abs(right));
    if (peak > envelope_) {
      envelope_ = peak;
      remainingHoldFrameCount_ = holdFrameCount_;
    } else if (remainingHoldFrameCount_ > 0) {
      remainingHoldFrameCount_--;
    } else if (envelope_ > kThreshold) {
      envelope_ = std::max(peak, envelope_ * releaseFactor_);
    }
    if (envelope_ <= kThreshold) {
      return 1;
    }
    constexpr float kKneeHeight = kCeiling - kThreshold;
    const float excess = envelope_ - kThreshold;
    return (kThreshold + kKneeHeight * excess / (kKneeHeight + excess)) / envelope_;
  }

 private:
  /** Longer than a period of the lowest gong, so that the gain does not follow its waveform. */
  static constexpr double kHoldSeconds = 0.03;
  static constexpr double kReleaseSeconds = 0.3;

  int holdFrameCount_;
  float releaseFactor_;
  float envelope_ = kThreshold;
  int remainingHoldFrameCount_ = 0;
};

}  // namespace laras
