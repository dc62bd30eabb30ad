#include <cmath>
#include <random>

#include "EngineFixture.h"

namespace laras::test {
namespace {

class ExternalTransportTest : public EngineFixture {
 protected:
  ExternalTransportTest() { engine.scheduleEvents(decode(createPulse(40))); }

  /** Plays the host's transport from `startBeat` to `endBeat`. */
  void playHost(double startBeat, double endBeat, double tempo = 120) {
    const double framesPerBeat = sampleRate * 60 / tempo;
    const int frameCount = std::lround((endBeat - startBeat) * framesPerBeat);
    for (int offset = 0; offset < frameCount; offset += blockFrameCount) {
      const double jitter = std::uniform_real_distribution(-1.0, 1.0)(random) * jitterBeats;
      engine.setTransportPosition({{startBeat + offset / framesPerBeat + jitter, tempo}});
      renderFrames(std::min(blockFrameCount, frameCount - offset), blockFrameCount);
    }
  }

  double sampleRate = kBankSampleRate;
  int blockFrameCount = 512;
  double jitterBeats = 0;
  std::mt19937 random;
};

TEST_F(ExternalTransportTest, StartsToTheFrameInsideABlockAtAnyRateAndBlockSize) {
  for (const int rate : {22050, 44100, 48000, 96000}) {
    for (const int blockSize : {1, 100, 4096}) {
      sampleRate = rate;
      blockFrameCount = blockSize;
      engine.setTransportPosition(std::nullopt);
      engine.prepareStream(rate);
      left.clear();

      playHost(-0.2, 1.1, 600);

      EXPECT_EQ(findImpulses(left), (std::vector{rate / 50, 6 * rate / 50}))
          << rate << " Hz, blocks of " << blockSize;
    }
  }
}

TEST_F(ExternalTransportTest, CatchesUpOnTheFirstNoteAfterALateStart) {
  engine.setTransportPosition({{.elapsedBeats = 0.5, .catchUpBeats = 0.6}});
  renderBeats(1);

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 0.5}));
}

TEST_F(ExternalTransportTest, FollowsATempoChange) {
  playHost(0, 1.5, 120);
  playHost(1.5, 3.5, 60);

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 1, 2.5, 4.5}));
}

TEST_F(ExternalTransportTest, RepeatsNoNoteWhenTheTempoFellWithinALongBlock) {
  blockFrameCount = 4096;
  playHost(0.85, 1.03, 120);
  playHost(0.95, 1.5, 60);

  EXPECT_EQ(findImpulses(left).size(), 1u);
}

TEST_F(ExternalTransportTest, DropsAndDoublesNoNoteUnderJitter) {
  blockFrameCount = 64;
  jitterBeats = 0.005;
  playHost(0, 16.5);

  EXPECT_EQ(findImpulses(left).size(), 17u);
  EXPECT_EQ(measurePeak(left), kImpulseLevel);
}

TEST_F(ExternalTransportTest, ReplaysTheNotesOfAHostLoop) {
  playHost(1, 2.5);
  playHost(1, 2.5);

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 1, 1.5, 2.5}));
}

TEST_F(ExternalTransportTest, SkipsTheNotesThatAJumpPasses) {
  playHost(0, 0.5);
  playHost(1001.5, 1002.5);

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 1}));
  EXPECT_EQ(measurePeak(left), kImpulseLevel);
}

TEST_F(ExternalTransportTest, DerivesThePositionFromTheHostAfterTheLoopChanges) {
  playHost(0, 5);
  engine.scheduleEvents(decode({.loopEndBeat = 16}));
  playHost(5, 6);

  EXPECT_NEAR(engine.getClock().positionBeats, 6, 1e-9);
}

TEST_F(ExternalTransportTest, StopsWithTheHost) {
  playHost(0, 0.5);
  engine.setTransportPosition(std::nullopt);
  renderBeats(4);

  EXPECT_EQ(findImpulseBeats(), Beats{0});
  EXPECT_FALSE(engine.getClock().isPlaying);
}

TEST_F(ExternalTransportTest, AStoppedHostLeavesInternalPlaybackRunning) {
  engine.startPlayback(decode(createPulse()));
  engine.setTransportPosition(std::nullopt);
  renderBeats(2);

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 1}));
}

TEST_F(ExternalTransportTest, SurvivesAPositionThatIsNotANumber) {
  engine.setTransportPosition({{NAN, NAN}});
  renderFrames(512);

  EXPECT_EQ(measurePeak(left), 0);
}

}  // namespace
}  // namespace laras::test
