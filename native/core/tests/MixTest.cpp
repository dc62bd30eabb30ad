#include <cmath>

#include "EngineFixture.h"

namespace laras::test {
namespace {

using MixTest = EngineFixture;

constexpr float kSteepestRampStep = 1.1 * kConstantLevel / (kGainRampSeconds * kBankSampleRate);

TestTrack createHeldTrack(const std::string& id, float gain) {
  return {.id = id, .gain = gain, .events = {{0, "constant"}}};
}

TEST_F(MixTest, PansWithEqualPower) {
  engine.startPlayback(decode({.tracks = {{.pan = 0.5, .events = {{0}}}}}));
  renderFrames(1);

  EXPECT_GT(right[0], left[0]);
  EXPECT_FLOAT_EQ(std::hypot(left[0], right[0]), kImpulseLevel);
}

TEST_F(MixTest, WritesInterleavedFrames) {
  std::array<float, 4> frames = {9, 9, 9, 9};
  engine.startPlayback(decode({.tracks = {{.pan = 1, .events = {{0}}}}}));

  engine.renderBlock({&frames[0], &frames[1], 2}, 2);

  EXPECT_EQ(frames, (std::array<float, 4>{0, kImpulseLevel, 0, 0}));
}

TEST_F(MixTest, MutesARingingTrackWithoutAClick) {
  engine.startPlayback(decode({.tracks = {createHeldTrack("a", 1)}}));
  renderBeats(1);
  engine.scheduleEvents(decode({.tracks = {createHeldTrack("a", 0)}}));
  renderBeats(0.1);

  EXPECT_EQ(countVoices(), 0);
  EXPECT_LT(measureLargestStep(left), kSteepestRampStep);
}

TEST_F(MixTest, AMutedTrackStartsNoVoices) {
  engine.startPlayback(decode({.tracks = {createHeldTrack("a", 0)}}));
  renderBeats(1);
  engine.scheduleEvents(decode({.tracks = {createHeldTrack("a", 1)}}));
  renderBeats(1);

  EXPECT_EQ(measurePeak(left), 0);
}

TEST_F(MixTest, VoicesFollowTheirTrackWhenTracksAreReordered) {
  const TestTrack silentTrack = {.id = "silent", .gain = 0};
  engine.startPlayback(decode({.tracks = {createHeldTrack("a", 1), silentTrack}}));
  renderBeats(1);
  engine.scheduleEvents(decode({.tracks = {silentTrack, createHeldTrack("a", 1)}}));
  renderBeats(1);

  EXPECT_EQ(countVoices(), 1);
  EXPECT_EQ(measureLargestStep(left), 0);
}

TEST_F(MixTest, FadesARemovedTrackFromItsOwnLevel) {
  engine.startPlayback(decode({.tracks = {createHeldTrack("a", 0.5), createHeldTrack("b", 1)}}));
  renderBeats(1);
  engine.scheduleEvents(decode({.tracks = {createHeldTrack("b", 1)}}));
  renderBeats(1);

  EXPECT_EQ(countVoices(), 1);
  EXPECT_LT(measureLargestStep(left), kSteepestRampStep);
}

TEST_F(MixTest, TwelveTracksAtFullVolumeDoNotClip) {
  TestSchedule schedule;
  for (int index = 0; index < 12; index++) {
    schedule.tracks.push_back({.id = std::to_string(index), .events = {{0, "sine"}, {1, "sine"}}});
  }
  engine.startPlayback(decode(schedule));
  renderBeats(2);

  EXPECT_GT(measurePeak(left), Limiter::kThreshold);
  EXPECT_LE(measurePeak(left), Limiter::kCeiling);
}

TEST_F(MixTest, TheLimiterKeepsASustainedWaveformSmooth) {
  engine.startPlayback(decode(createLoop(std::vector<TestEvent>(12, {0, "sine"}))));
  renderBeats(1);

  const auto sustain = std::span(left).subspan(100);
  const float sineStep = measurePeak(sustain) * 2 * std::numbers::pi * 1000 / kBankSampleRate;
  EXPECT_NEAR(measureLargestStep(sustain), sineStep, 0.01 * sineStep);
}

TEST_F(MixTest, TheLimiterRecoversAfterAPeak) {
  engine.startPlayback(decode(createLoop({{0}, {0}, {0}, {0, "constant"}})));
  renderBeats(1);

  EXPECT_EQ(countVoices(), 1);
}

}  // namespace
}  // namespace laras::test
