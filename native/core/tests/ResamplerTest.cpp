#include <cmath>
#include <numbers>

#include "EngineFixture.h"

namespace laras::test {
namespace {

class ResamplerTest : public EngineFixture {
 protected:
  static constexpr double kAmplitude = 0.5;

  /** Records 0.2 s of a sine played at `sampleRate`. */
  void renderSine(double frequencyHz, double sampleRate) {
    const std::string id = std::to_string(frequencyHz);
    ASSERT_TRUE(bank->addInstrument(
        id, encodeInstrumentFile({{id, createSine(frequencyHz, kAmplitude, 0.3)}})));
    engine.prepareStream(sampleRate);
    engine.startPlayback(decode(createLoop({{0, id}})));
    left.clear();
    renderFrames(static_cast<int>(0.2 * sampleRate));
  }

  /** Returns the largest deviation from an ideal sine after the attack, relative to kAmplitude. */
  double measureErrorDecibels(double amplitude, double frequencyHz, double sampleRate) const {
    double largestError = 0;
    for (size_t index = 100; index < left.size(); index++) {
      const double ideal =
          amplitude * std::sin(2 * std::numbers::pi * frequencyHz * index / sampleRate);
      largestError = std::max(largestError, std::abs(left[index] - ideal));
    }
    return 20 * std::log10(largestError / kAmplitude);
  }
};

TEST_F(ResamplerTest, ReproducesPitchLevelAndPhaseAtEveryStandardRate) {
  for (const double sampleRate : {16000, 22050, 32000, 44100, 48000, 88200, 96000, 192000}) {
    renderSine(2000, sampleRate);
    EXPECT_LT(measureErrorDecibels(kAmplitude, 2000, sampleRate), -70) << sampleRate << " Hz";
  }
}

TEST_F(ResamplerTest, KeepsHighPartialsFreeOfImages) {
  for (const double frequencyHz : {5000, 10000, 15000}) {
    renderSine(frequencyHz, 48000);
    EXPECT_LT(measureErrorDecibels(kAmplitude, frequencyHz, 48000), -70) << frequencyHz << " Hz";
  }
}

TEST_F(ResamplerTest, RemovesPartialsThatALowerRateWouldAlias) {
  renderSine(15000, 22050);

  EXPECT_LT(measureErrorDecibels(0, 15000, 22050), -70);
}

}  // namespace
}  // namespace laras::test
