#include "TestSignals.h"

#include <algorithm>
#include <cmath>
#include <cstdlib>
#include <numbers>

#include "Constants.h"
#include "TestFiles.h"

namespace laras::test {
namespace {

std::vector<int16_t> createConstant(float level, int frameCount) {
  return std::vector<int16_t>(frameCount, static_cast<int16_t>(level * 32768));
}

}  // namespace

std::shared_ptr<SampleBank> createTestBank() {
  static const auto fileBytes = encodeInstrumentFile({
      {"impulse", createConstant(kImpulseLevel, 1)},
      {"constant", createConstant(kConstantLevel, 4 * kBankSampleRate)},
      {"otherConstant", createConstant(kConstantLevel, 4 * kBankSampleRate)},
      {"gong", createConstant(kGongLevel, 4 * kBankSampleRate), true},
      {"sine", createSine(1000, 0.99, 1)},
  });
  auto bank = std::make_shared<SampleBank>();
  if (!bank->addInstrument("test", fileBytes, nullptr)) {
    std::abort();
  }
  return bank;
}

std::vector<int16_t> createSine(double frequencyHz, double amplitude, double seconds) {
  std::vector<int16_t> frames(std::lround(seconds * kBankSampleRate));
  for (size_t index = 0; index < frames.size(); index++) {
    const double phase = 2 * std::numbers::pi * frequencyHz * index / kBankSampleRate;
    frames[index] = static_cast<int16_t>(std::lround(32768 * amplitude * std::sin(phase)));
  }
  return frames;
}

std::vector<int> findImpulses(std::span<const float> frames) {
  // Resampling spreads an impulse over the frames that follow its peak.
  constexpr int kRingingFrameCount = 32;
  constexpr float kSilenceLevel = 1e-3f;
  std::vector<int> indices;
  for (int index = 0; index < std::ssize(frames); index++) {
    if (frames[index] > kSilenceLevel) {
      indices.push_back(index);
      index += kRingingFrameCount;
    }
  }
  return indices;
}

float measurePeak(std::span<const float> frames) {
  float peak = 0;
  for (const float frame : frames) {
    peak = std::max(peak, std::abs(frame));
  }
  return peak;
}

float measureLargestStep(std::span<const float> frames) {
  float largestStep = 0;
  for (size_t index = 1; index < frames.size(); index++) {
    largestStep = std::max(largestStep, std::abs(frames[index] - frames[index - 1]));
  }
  return largestStep;
}

}  // namespace laras::test
