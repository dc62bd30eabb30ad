#include "Resampler.h"

#include <algorithm>
#include <cmath>
#include <cstring>
#include <numbers>

#include "Constants.h"

namespace laras {
namespace {

/** Enough for an exact ratio at every standard rate, and for under 0.5 cent at any other. */
constexpr int kMaxPhaseCount = 2048;
/** Taps per period of the lower rate. With the window below, the error is under -70 dB to 15 kHz.
 */
constexpr int kTapGroupSize = 16;
constexpr double kKaiserBeta = 8;

/** Compiles to one NEON, SSE or WebAssembly SIMD register. */
using Float4 = float __attribute__((vector_size(16)));

Float4 loadFloat4(const float* values) {
  Float4 vector;
  std::memcpy(&vector, values, sizeof vector);
  return vector;
}

/** `count` is a multiple of kTapGroupSize. */
float computeDotProduct(const float* first, const float* second, int count) {
  Float4 sums = {};
  for (int index = 0; index < count; index += kTapGroupSize) {
    const auto multiplyAt = [&](int offset) {
      return loadFloat4(first + index + offset) * loadFloat4(second + index + offset);
    };
    sums += (multiplyAt(0) + multiplyAt(4)) + (multiplyAt(8) + multiplyAt(12));
  }
  return (sums[0] + sums[2]) + (sums[1] + sums[3]);
}

/** Returns the smallest denominator of the closest fraction to `ratio`. */
int findPhaseCount(double ratio) {
  int bestCount = 1;
  double bestError = ratio;
  for (int count = 1; count <= kMaxPhaseCount; count++) {
    const double error = std::abs(std::round(ratio * count) / count - ratio);
    if (error < bestError) {
      bestCount = count;
      bestError = error;
    }
  }
  return bestCount;
}

/** The modified Bessel function of order 0. libc++ lacks std::cyl_bessel_i. */
double computeBesselI0(double x) {
  double sum = 1;
  double term = 1;
  for (int order = 1; order < 24; order++) {
    term *= x * x / (4.0 * order * order);
    sum += term;
  }
  return sum;
}

/** `distance` is in source frames; `cutoff` is relative to the source's Nyquist frequency. */
double computeCoefficient(double distance, double cutoff, int tapCount) {
  const double angle = std::numbers::pi * cutoff * distance;
  const double sinc = angle == 0 ? 1 : std::sin(angle) / angle;
  const double windowPosition = 2 * distance / tapCount;
  const double window =
      computeBesselI0(kKaiserBeta * std::sqrt(1 - windowPosition * windowPosition)) /
      computeBesselI0(kKaiserBeta);
  return cutoff * sinc * window;
}

/** Converts source frames from `firstIndex` on, with silence outside `source`. */
void convertFrames(std::span<const int16_t> source, int firstIndex, std::span<float> output) {
  const int outputCount = static_cast<int>(output.size());
  const int begin = std::clamp(-firstIndex, 0, outputCount);
  const int end = std::clamp(static_cast<int>(source.size()) - firstIndex, begin, outputCount);
  std::fill(output.begin(), output.begin() + begin, 0.0f);
  for (int index = begin; index < end; index++) {
    output[index] = source[firstIndex + index];
  }
  std::fill(output.begin() + end, output.end(), 0.0f);
}

}  // namespace

Resampler::Resampler(double outputSampleRate) {
  const double ratio = kBankSampleRate / outputSampleRate;
  phaseCount_ = findPhaseCount(ratio);
  phaseStep_ = static_cast<int>(std::lround(ratio * phaseCount_));
  if (phaseStep_ == phaseCount_) {
    return;
  }
  const int maxSourceStep = static_cast<int>(std::ceil(ratio));
  const double cutoff = std::min(1.0, 1 / ratio);
  tapCount_ = kTapGroupSize * maxSourceStep;
  sourceWindow_.resize(kMaxChunkFrameCount * maxSourceStep + tapCount_);
  for (int phase = 0; phase < phaseCount_; phase++) {
    for (int tap = 0; tap < tapCount_; tap++) {
      const double distance = (tap + 1 - tapCount_ / 2) - static_cast<double>(phase) / phaseCount_;
      coefficients_.push_back(static_cast<float>(computeCoefficient(distance, cutoff, tapCount_)));
    }
  }
}

void Resampler::readFrames(std::span<const int16_t> source, SourcePosition& position,
                           std::span<float> output) {
  const int frameCount = static_cast<int>(output.size());
  if (tapCount_ == 0) {
    convertFrames(source, position.frameIndex, output);
    position.frameIndex += frameCount;
    return;
  }
  const int sourceFrameCount = (position.phase + frameCount * phaseStep_) / phaseCount_;
  convertFrames(source, position.frameIndex + 1 - tapCount_ / 2,
                std::span(sourceWindow_).first(sourceFrameCount + tapCount_));

  const int wholeStep = phaseStep_ / phaseCount_;
  const int fractionStep = phaseStep_ % phaseCount_;
  const float* window = sourceWindow_.data();
  int phase = position.phase;
  for (float& frame : output) {
    frame = computeDotProduct(window, &coefficients_[phase * tapCount_], tapCount_);
    window += wholeStep;
    phase += fractionStep;
    if (phase >= phaseCount_) {
      phase -= phaseCount_;
      window++;
    }
  }
  position = {position.frameIndex + sourceFrameCount, phase};
}

bool Resampler::hasEnded(std::span<const int16_t> source, SourcePosition position) const {
  return position.frameIndex >= static_cast<int>(source.size()) + tapCount_ / 2;
}

}  // namespace laras
