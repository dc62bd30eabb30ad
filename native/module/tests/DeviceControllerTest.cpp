#include "../DeviceController.h"

#include <gtest/gtest.h>

#include "../../core/tests/EngineFixture.h"
#include "FakeAudioDevice.h"

namespace laras::test {
namespace {

using enum DeviceEvent;

class DeviceControllerTest : public EngineFixture {
 protected:
  void tapKey(const char* sampleId = "constant") {
    engine.playSample(sampleId, 1);
    controller.requestOutput();
  }

  void startPlayback() {
    engine.startPlayback(decode(createPulse()));
    controller.requestOutput();
  }

  /** Enters the foreground and plays until beat 0.5. */
  void playHalfBeat() {
    controller.handleEvent(kEnteredForeground);
    startPlayback();
    system.renderSeconds(0.25);
  }

  bool isAudible() { return measurePeak(system.renderSeconds(1)) > 0; }
  bool isReleased() const { return !system.hasFocus && !system.isStreamOpen; }

  FakeAudioSystem system;
  FakeAudioDevice device{system};
  DeviceController controller{engine, device, [this] { engine.stopPlayback(); }};
};

TEST_F(DeviceControllerTest, OpensTheStreamBeforeTheFirstKey) {
  controller.handleEvent(kEnteredForeground);

  EXPECT_TRUE(system.isStreamRunning);
}

TEST_F(DeviceControllerTest, LeavesAnotherAppsMusicAloneUntilTheFirstKey) {
  system.isOtherAudioPlaying = true;

  controller.handleEvent(kEnteredForeground);
  EXPECT_TRUE(isReleased());

  tapKey();
  EXPECT_TRUE(isAudible());
}

TEST_F(DeviceControllerTest, ARepeatedForegroundEventDoesNotCutANote) {
  controller.handleEvent(kEnteredForeground);
  tapKey();
  system.renderSeconds(0.1);

  controller.handleEvent(kEnteredForeground);

  EXPECT_TRUE(isAudible());
}

TEST_F(DeviceControllerTest, AKeyDuringACallDoesNotSoundAfterIt) {
  system.grantsFocus = false;
  controller.handleEvent(kEnteredForeground);
  tapKey();

  system.grantsFocus = true;
  controller.handleEvent(kEnteredForeground);

  EXPECT_TRUE(system.isStreamRunning);
  EXPECT_FALSE(isAudible());
}

TEST_F(DeviceControllerTest, PlaybackStartedDuringACallStops) {
  system.grantsFocus = false;
  controller.handleEvent(kEnteredForeground);

  startPlayback();

  EXPECT_FALSE(engine.getClock().isPlaying);
}

TEST_F(DeviceControllerTest, NothingOpensTheStreamInTheBackground) {
  controller.handleEvent(kEnteredForeground);
  controller.handleEvent(kEnteredBackground);

  for (const DeviceEvent event : {kFocusLost, kOutputUnplugged, kStreamInvalidated}) {
    controller.handleEvent(event);
    tapKey();
    EXPECT_TRUE(isReleased());
  }
}

TEST_F(DeviceControllerTest, ARateChangeKeepsThePlayback) {
  playHalfBeat();

  system.sampleRate = 48000;
  controller.handleEvent(kStreamInvalidated);

  const std::vector<int> impulses = findImpulses(system.renderSeconds(1));
  ASSERT_EQ(impulses.size(), 2u);
  EXPECT_NEAR(impulses[0], 12000, 1);
  EXPECT_NEAR(impulses[1], 36000, 1);
}

TEST_F(DeviceControllerTest, ARateChangeKeepsThePitch) {
  controller.handleEvent(kEnteredForeground);
  system.sampleRate = 48000;
  controller.handleEvent(kStreamInvalidated);

  tapKey("sine");

  const std::vector<float> frames = system.renderSeconds(0.5);
  int periodCount = 0;
  for (size_t index = 1; index < frames.size(); index++) {
    periodCount += frames[index - 1] < 0 && frames[index] >= 0;
  }
  EXPECT_NEAR(periodCount, 500, 1);
}

TEST_F(DeviceControllerTest, PlaybackStopsIfTheStreamCannotReopen) {
  playHalfBeat();

  system.canOpenStream = false;
  controller.handleEvent(kStreamInvalidated);

  EXPECT_FALSE(engine.getClock().isPlaying);
  EXPECT_TRUE(isReleased());
}

TEST_F(DeviceControllerTest, TheNextKeyRetriesAStreamThatFailedToStart) {
  system.canStartStream = false;
  controller.handleEvent(kEnteredForeground);
  EXPECT_TRUE(isReleased());

  system.canStartStream = true;
  tapKey();

  EXPECT_TRUE(isAudible());
}

TEST_F(DeviceControllerTest, TheClockSubtractsTheOutputLatency) {
  playHalfBeat();

  system.latencySeconds = 0.2;
  controller.updateLatency();

  EXPECT_NEAR(engine.getClock().elapsedBeats, 0.1, 1e-6);
}

TEST_F(DeviceControllerTest, TheClockIgnoresLatencyJitter) {
  playHalfBeat();
  system.latencySeconds = 0.2;
  controller.updateLatency();

  system.latencySeconds = 0.195;
  controller.updateLatency();

  EXPECT_NEAR(engine.getClock().elapsedBeats, 0.1, 1e-6);
}

TEST_F(DeviceControllerTest, LostFocusReleasesTheDevice) {
  playHalfBeat();

  controller.handleEvent(kFocusLost);

  EXPECT_TRUE(isReleased());
}

TEST_F(DeviceControllerTest, TheBackgroundReleasesTheDevice) {
  playHalfBeat();

  controller.handleEvent(kEnteredBackground);

  EXPECT_TRUE(isReleased());
}

TEST_F(DeviceControllerTest, TheNextKeySoundsAfterLostFocus) {
  playHalfBeat();
  controller.handleEvent(kFocusLost);

  tapKey();

  EXPECT_TRUE(isAudible());
}

TEST_F(DeviceControllerTest, TheNextKeySoundsAfterUnplugging) {
  playHalfBeat();
  controller.handleEvent(kOutputUnplugged);

  tapKey();

  EXPECT_TRUE(isAudible());
}

class InterruptionTest : public DeviceControllerTest,
                         public testing::WithParamInterface<DeviceEvent> {};

TEST_P(InterruptionTest, StopsPlaybackAndResetsThePlayhead) {
  playHalfBeat();

  controller.handleEvent(GetParam());

  EXPECT_FALSE(engine.getClock().isPlaying);
  EXPECT_EQ(engine.getClock().positionBeats, 0);
}

TEST_P(InterruptionTest, LeavesNothingToResumeLater) {
  playHalfBeat();
  tapKey("gong");
  system.renderSeconds(0.1);

  controller.handleEvent(GetParam());
  controller.handleEvent(kEnteredForeground);

  EXPECT_TRUE(system.isStreamRunning);
  EXPECT_FALSE(isAudible());
}

INSTANTIATE_TEST_SUITE_P(EachEvent, InterruptionTest,
                         testing::Values(kFocusLost, kOutputUnplugged, kEnteredBackground));

}  // namespace
}  // namespace laras::test
