#include <utility>

#include "EngineFixture.h"

namespace laras::test {
namespace {

using TimingTest = EngineFixture;

TEST_F(TimingTest, LoopsTheSchedule) {
  engine.startPlayback(decode(createLoop({{0}, {2.5}})));
  renderBeats(9);

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 2.5, 4, 6.5, 8}));
}

TEST_F(TimingTest, PlaysTheIntroductionOnce) {
  TestSchedule schedule = createLoop({{-2}, {1}});
  schedule.startBeat = -2;
  engine.startPlayback(decode(schedule));
  renderBeats(12);

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 3, 7, 11}));
}

TEST_F(TimingTest, StartsInsideTheLoop) {
  TestSchedule schedule = createLoop({{0}, {3}});
  schedule.startBeat = 3;
  engine.startPlayback(decode(schedule));
  renderBeats(6);

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 1, 4, 5}));
}

TEST_F(TimingTest, SkipsEventsOutsideTheLoop) {
  engine.startPlayback(decode(createLoop({{-1}, {1}, {4}, {5}})));
  renderBeats(8);

  EXPECT_EQ(findImpulseBeats(), (Beats{1, 5}));
}

TEST_F(TimingTest, OmitsAnEventExactlyAtTheLimit) {
  TestSchedule schedule = createPulse();
  schedule.elapsedBeatLimit = 5;
  engine.startPlayback(decode(schedule));
  renderBeats(8);

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 1, 2, 3, 4}));
}

TEST_F(TimingTest, RendersTheSameFramesAtAnyBlockSize) {
  TestSchedule schedule =
      createLoop({{0, "sine", 1, Damping::kTrack}, {0.25, "sine", 0.5, Damping::kTrack}});
  schedule.tempo = 137;
  schedule.loopEndBeat = 0.5;
  const auto renderWithBlockSize = [&](int blockFrameCount) {
    engine.prepareStream(48000);
    engine.startPlayback(decode(schedule));
    left.clear();
    renderFrames(24000, blockFrameCount);
    return left;
  };

  const auto expectedFrames = renderWithBlockSize(128);
  for (const int blockFrameCount : {1, 7, 441, 4096}) {
    EXPECT_TRUE(renderWithBlockSize(blockFrameCount) == expectedFrames) << blockFrameCount;
  }
}

TEST_F(TimingTest, DropsAndDoublesNoNoteWhenEditedOnEveryFrame) {
  TestSchedule schedule = createLoop({{0}, {1.0 / 3}});
  schedule.tempo = 937;
  schedule.loopEndBeat = 0.5;
  const auto decodedSchedule = decode(schedule);
  engine.startPlayback(decodedSchedule);
  renderFrames(20000);
  const auto expectedFrames = std::exchange(left, {});

  engine.startPlayback(decodedSchedule);
  for (int index = 0; index < 20000; index++) {
    engine.scheduleEvents(decodedSchedule);
    renderFrames(1);
  }

  EXPECT_EQ(findImpulses(left), findImpulses(expectedFrames));
  EXPECT_EQ(measurePeak(left), kImpulseLevel);
}

TEST_F(TimingTest, DropsAndDoublesNoNoteWhenTheTempoChangesOnEveryFrame) {
  const std::array schedules = {decode(createPulse(1000)), decode(createPulse(613))};
  engine.startPlayback(schedules[0]);
  for (int index = 0; engine.getClock().elapsedBeats < 12.5; index++) {
    engine.scheduleEvents(schedules[index % 2]);
    renderFrames(1);
  }

  EXPECT_EQ(findImpulses(left).size(), 13u);
  EXPECT_EQ(measurePeak(left), kImpulseLevel);
}

TEST_F(TimingTest, ContinuesFromTheSameBeatAtANewTempo) {
  engine.startPlayback(decode(createPulse(120)));
  renderBeats(1.5);
  engine.scheduleEvents(decode(createPulse(60)));
  renderBeats(4);

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 1, 2.5, 4.5}));
}

TEST_F(TimingTest, PlaysANoteAddedBehindThePlayheadInTheNextPass) {
  engine.startPlayback(decode(createLoop({})));
  renderBeats(2);
  engine.scheduleEvents(decode(createLoop({{1}, {3}})));
  renderBeats(4);

  EXPECT_EQ(findImpulseBeats(), (Beats{3, 5}));
}

TEST_F(TimingTest, WrapsThePositionIntoAShortenedLoop) {
  engine.startPlayback(decode({.loopEndBeat = 16}));
  renderBeats(9);
  engine.scheduleEvents(decode(createLoop({{2}})));
  renderBeats(6);

  EXPECT_EQ(findImpulseBeats(), (Beats{10, 14}));
}

TEST_F(TimingTest, StaysSilentWhenAScheduleArrivesWhileStopped) {
  engine.scheduleEvents(decode(createPulse()));
  renderBeats(2);

  EXPECT_EQ(measurePeak(left), 0);
}

TEST_F(TimingTest, KeepsItsPositionWhenTheSampleRateChanges) {
  engine.startPlayback(decode(createPulse()));
  renderBeats(1.5);
  engine.prepareStream(96000);
  left.clear();
  renderFrames(96000);

  EXPECT_EQ(findImpulses(left), (std::vector{24000, 72000}));
}

TEST_F(TimingTest, PlaysASampleThatLoadsAfterItsSchedule) {
  engine.startPlayback(decode(createLoop({{0, "late"}, {2, "late"}})));
  renderBeats(1);
  ASSERT_TRUE(bank->addInstrument("late", encodeInstrumentFile({{"late", {10000}}})));
  renderBeats(4);

  EXPECT_EQ(findImpulseBeats(), (Beats{2, 4}));
}

TEST_F(TimingTest, TriggersASampleAtItsFrameOffset) {
  engine.triggerSample(bank->getSlot("impulse"), 1, 0, 3);
  engine.triggerSample(bank->getSlot("impulse"), 1, 0, 700);
  renderFrames(1024, 1024);

  EXPECT_EQ(findImpulses(left), (std::vector{3, 700}));
}

}  // namespace
}  // namespace laras::test
