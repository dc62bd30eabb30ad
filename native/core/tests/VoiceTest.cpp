#include "EngineFixture.h"

namespace laras::test {
namespace {

using VoiceTest = EngineFixture;

/** The slope of one voice that fades over kStealFadeSeconds, with a margin for rounding. */
constexpr float kSteepestFadeStep = 1.1 * kConstantLevel / (kStealFadeSeconds * kBankSampleRate);

TestSchedule createDensePattern(TestEvent firstEvent, const std::string& sampleId) {
  TestSchedule schedule = createLoop({firstEvent});
  for (int index = 1; index < 200; index++) {
    schedule.tracks[0].events.push_back({index / 100.0, sampleId});
  }
  return schedule;
}

TEST_F(VoiceTest, LimitsPolyphonyTo48Voices) {
  engine.startPlayback(decode(createDensePattern({0, "constant"}, "constant")));
  renderBeats(3);

  EXPECT_EQ(countVoices(), 48);
}

TEST_F(VoiceTest, Voice49FadesTheOldestWithoutAClick) {
  std::vector<TestEvent> events(48, {0, "constant", 0});
  events.front().gain = 1;
  events.push_back({1, "constant", 0});
  engine.startPlayback(decode(createLoop(events)));
  renderBeats(1);
  ASSERT_EQ(countVoices(), 1);

  renderFrames(kStealFadeSeconds * kBankSampleRate + 2);

  EXPECT_EQ(countVoices(), 0);
  EXPECT_LT(measureLargestStep(left), kSteepestFadeStep);
}

TEST_F(VoiceTest, TheGongSurvivesADensePattern) {
  engine.startPlayback(decode(createDensePattern({0, "gong"}, "constant")));
  renderBeats(3);

  EXPECT_EQ(left.back(), kGongLevel + 47 * kConstantLevel);
}

TEST_F(VoiceTest, RepeatedGongStrokesLeaveRoomForOtherNotes) {
  std::vector<TestEvent> events(48, {0, "gong", 0});
  events.insert(events.end(), 10, {1, "constant"});
  engine.startPlayback(decode(createLoop(events)));
  renderBeats(2);

  EXPECT_EQ(countVoices(), 10);
}

TEST_F(VoiceTest, KeepsTheNewestVoicesWhenAStepExceedsEverySlot) {
  engine.startPlayback(
      decode(createLoop(std::vector<TestEvent>(3 * kVoiceSlotCount, {0, "constant"}))));
  renderBeats(1);

  EXPECT_EQ(countVoices(), 48);
}

TEST_F(VoiceTest, TrackDampingFadesThePreviousStep) {
  engine.startPlayback(
      decode(createLoop({{0, "constant"}, {1, "otherConstant", 0, Damping::kTrack}})));
  renderBeats(1.2);

  EXPECT_EQ(countVoices(), 0);
  EXPECT_LT(measureLargestStep(left), kSteepestFadeStep);
}

TEST_F(VoiceTest, NotesOfOneStepDoNotDampEachOther) {
  engine.startPlayback(decode(
      createLoop({{0, "constant", 1, Damping::kTrack}, {0, "otherConstant", 1, Damping::kTrack}})));
  renderBeats(1);

  EXPECT_EQ(countVoices(), 2);
}

TEST_F(VoiceTest, DampingSparesOtherTracks) {
  engine.startPlayback(
      decode({.tracks = {{.id = "a", .events = {{0, "constant"}}},
                         {.id = "b", .events = {{1, "constant", 1, Damping::kTrack}}}}}));
  renderBeats(2);

  EXPECT_EQ(countVoices(), 2);
}

TEST_F(VoiceTest, SampleDampingFadesOnlyTheSameSample) {
  engine.startPlayback(decode(createLoop(
      {{0, "constant", 1}, {0, "otherConstant", 0.5}, {1, "constant", 0, Damping::kSample}})));
  renderBeats(2);

  EXPECT_EQ(countVoices(), 0.5);
}

TEST_F(VoiceTest, NotesPlayedByHandOverlap) {
  engine.playSample("constant", 1);
  renderBeats(1);
  const float singleLevel = left.back();
  engine.playSample("constant", 1);
  renderBeats(1);

  EXPECT_FLOAT_EQ(left.back(), 2 * singleLevel);
}

TEST_F(VoiceTest, StoppingFadesScheduledVoices) {
  engine.startPlayback(decode(createLoop({{0, "constant"}})));
  renderBeats(1);
  engine.stopPlayback();
  renderBeats(0.25);

  EXPECT_EQ(countVoices(), 0);
  EXPECT_LT(measureLargestStep(left), kSteepestFadeStep);
}

TEST_F(VoiceTest, StoppingLeavesNotesPlayedByHand) {
  engine.startPlayback(decode(createLoop({})));
  engine.playSample("constant", 1);
  renderBeats(1);
  engine.stopPlayback();
  renderBeats(1);

  EXPECT_GT(left.front(), 0);
  EXPECT_EQ(left.back(), left.front());
}

TEST_F(VoiceTest, VoicesRingOnAfterTheLimit) {
  TestSchedule schedule = createLoop({{0, "constant"}});
  schedule.elapsedBeatLimit = 1;
  engine.startPlayback(decode(schedule));
  renderBeats(3);

  EXPECT_EQ(countVoices(), 1);
}

TEST_F(VoiceTest, AnUnknownSampleIsSilent) {
  engine.playSample("unknown", 1);
  renderBeats(1);

  EXPECT_EQ(measurePeak(left), 0);
}

TEST_F(VoiceTest, ANewStreamStartsWithoutEarlierVoices) {
  engine.playSample("constant", 1);
  renderBeats(1);
  engine.prepareStream(kBankSampleRate);
  renderFrames(1);

  EXPECT_EQ(countVoices(), 0);
}

TEST_F(VoiceTest, ANoteWaitsForTheStreamToOpen) {
  engine.playSample("impulse", 1);
  engine.prepareStream(48000);
  renderBeats(1);

  EXPECT_EQ(findImpulseBeats(), Beats{0});
}

TEST_F(VoiceTest, ADiscardedNoteIsSilent) {
  engine.playSample("impulse", 1);
  engine.discardPendingNotes();
  renderBeats(1);

  EXPECT_EQ(measurePeak(left), 0);
}

}  // namespace
}  // namespace laras::test
