#include "EngineFixture.h"

namespace laras::test {
namespace {

class ClockTest : public EngineFixture {
 protected:
  /** Renders 10 ms. */
  void renderBlockAt(double timeSeconds) {
    std::array<float, 441> frames;
    engine.renderBlock({frames.data(), frames.data()}, frames.size(), timeSeconds);
  }
};

TEST_F(ClockTest, ReportsAStartBeforeAnyRender) {
  engine.startPlayback(decode({.startBeat = -8}));

  EXPECT_TRUE(engine.getClock().isPlaying);
  EXPECT_EQ(engine.getClock().positionBeats, -8);
}

TEST_F(ClockTest, ReportsAStopBeforeAnyRender) {
  engine.startPlayback(decode({}));
  renderBeats(1);
  engine.stopPlayback();

  EXPECT_FALSE(engine.getClock().isPlaying);
  EXPECT_EQ(engine.getClock().positionBeats, 0);
}

TEST_F(ClockTest, WrapsThePositionButNotTheElapsedBeats) {
  engine.startPlayback(decode({.startBeat = -2}));
  renderBeats(7);

  EXPECT_DOUBLE_EQ(engine.getClock().positionBeats, 1);
  EXPECT_DOUBLE_EQ(engine.getClock().elapsedBeats, 7);
}

TEST_F(ClockTest, SubtractsTheOutputLatency) {
  engine.setOutputLatency(0.25);
  engine.startPlayback(decode({}));
  renderBeats(2);

  EXPECT_DOUBLE_EQ(engine.getClock().positionBeats, 1.5);
}

TEST_F(ClockTest, LatencyReachesBackToTheLoopEndRatherThanTheIntroduction) {
  engine.setOutputLatency(0.5);
  engine.startPlayback(decode({.startBeat = -2}));
  renderBeats(6.5);

  EXPECT_DOUBLE_EQ(engine.getClock().positionBeats, 3.5);
}

TEST_F(ClockTest, WaitsAtTheStartUntilItIsAudible) {
  engine.setOutputLatency(1);
  engine.startPlayback(decode({}));
  renderBeats(1);

  EXPECT_EQ(engine.getClock().positionBeats, 0);
}

TEST_F(ClockTest, InterpolatesBetweenBlocks) {
  engine.startPlayback(decode({.tempo = 60}));
  renderBlockAt(100);

  EXPECT_NEAR(engine.getClock(100.004).elapsedBeats, 0.004, 1e-9);
  EXPECT_NEAR(engine.getClock(100.007).elapsedBeats, 0.007, 1e-9);
}

TEST_F(ClockTest, DoesNotRunBackwardsAfterALateBlock) {
  engine.startPlayback(decode({.tempo = 60}));
  renderBlockAt(100);
  const double earlierBeats = engine.getClock(100.015).elapsedBeats;
  renderBlockAt(100.016);

  EXPECT_GE(engine.getClock(100.016).elapsedBeats, earlierBeats);
}

TEST_F(ClockTest, WaitsForAStalledStream) {
  engine.startPlayback(decode({.tempo = 60}));
  renderBlockAt(100);

  EXPECT_LT(engine.getClock(200).elapsedBeats, 0.2);
}

TEST_F(ClockTest, ReportsTheFinishOnce) {
  engine.startPlayback(decode({.elapsedBeatLimit = 1}));
  renderBeats(1.1);

  EXPECT_FALSE(engine.getClock().isPlaying);
  EXPECT_TRUE(engine.takePlaybackFinished());
  EXPECT_FALSE(engine.takePlaybackFinished());
}

TEST_F(ClockTest, FinishesOnlyWhenTheLimitIsAudible) {
  engine.setOutputLatency(0.5);
  engine.startPlayback(decode({.elapsedBeatLimit = 1}));
  renderBeats(1.9);

  EXPECT_FALSE(engine.takePlaybackFinished());
}

TEST_F(ClockTest, DoesNotReportTheFinishOfAReplacedPlayback) {
  engine.startPlayback(decode({.elapsedBeatLimit = 1}));
  renderBeats(2);
  engine.startPlayback(decode({}));

  EXPECT_FALSE(engine.takePlaybackFinished());
}

}  // namespace
}  // namespace laras::test
