#include "../AudioService.h"

#include <gtest/gtest.h>

#include "../../core/tests/EngineFixture.h"
#include "FakeAudioDevice.h"
#include "TestInstruments.h"
#include "WaitUntil.h"

namespace laras::test {
namespace {

using PlaybackEnd = std::pair<int, PlaybackEndReason>;

class AudioServiceTest : public testing::Test {
 protected:
  void SetUp() override {
    service->setPlaybackEndListener([this](int playbackId, PlaybackEndReason reason) {
      playbackEnd.set_value({playbackId, reason});
    });
    ASSERT_TRUE(waitUntil([this] { return system.isStreamRunning.load(); }));
  }

  std::optional<std::string> loadInstrument(const std::string& instrument) {
    const auto result = std::make_shared<std::promise<std::optional<std::string>>>();
    service->loadInstruments({instrument},
                             [result](auto errorMessage) { result->set_value(errorMessage); });
    return waitForValue(*result);
  }

  void startPlayback(int playbackId, const TestSchedule& schedule = createPulse()) {
    service->startPlayback(playbackId,
                           decodeSchedule(encodeSchedule(schedule), service->getBank()));
  }

  bool waitForScreenLock(bool isKeptOn) {
    return waitUntil([&] { return system.isScreenKeptOn == isKeptOn; });
  }

  FakeAudioSystem system;
  std::promise<PlaybackEnd> playbackEnd;
  std::unique_ptr<AudioService> service =
      std::make_unique<AudioService>(std::make_unique<FakeAudioDevice>(system), mapTestInstrument);
};

TEST_F(AudioServiceTest, AKeySoundsInTheNextBlock) {
  ASSERT_EQ(loadInstrument("test"), std::nullopt);

  service->playSample("sine", 1);

  EXPECT_GT(measurePeak(system.renderSeconds(0.005)), 0.1);
}

TEST_F(AudioServiceTest, ReportsAnInstrumentThatFailsToLoad) {
  EXPECT_NE(loadInstrument("rebab"), std::nullopt);
}

TEST_F(AudioServiceTest, AKeyReturnsTheClock) {
  startPlayback(1);

  EXPECT_TRUE(service->playSample("sine", 1).isPlaying);
}

TEST_F(AudioServiceTest, AKeyReopensTheStreamAfterACall) {
  ASSERT_EQ(loadInstrument("test"), std::nullopt);
  startPlayback(1);
  ASSERT_TRUE(waitForScreenLock(true));
  system.reportEvent(DeviceEvent::kFocusLost);
  ASSERT_TRUE(waitForScreenLock(false));

  service->playSample("sine", 1);

  ASSERT_TRUE(waitUntil([this] { return system.isStreamRunning.load(); }));
  EXPECT_GT(measurePeak(system.renderSeconds(0.005)), 0.1);
}

TEST_F(AudioServiceTest, ReportsAFinishedPlayback) {
  TestSchedule schedule = createPulse();
  schedule.elapsedBeatLimit = 1;
  startPlayback(7, schedule);

  system.renderSeconds(1);

  EXPECT_EQ(waitForValue(playbackEnd), PlaybackEnd(7, PlaybackEndReason::kFinished));
}

TEST_F(AudioServiceTest, ReportsAnInterruptionOfTheLatestPlayback) {
  startPlayback(1);
  startPlayback(2);

  system.reportEvent(DeviceEvent::kOutputUnplugged);

  EXPECT_EQ(waitForValue(playbackEnd), PlaybackEnd(2, PlaybackEndReason::kInterrupted));
  EXPECT_FALSE(service->getClock().isPlaying);
}

TEST_F(AudioServiceTest, ReportsNoEndForAStoppedPlayback) {
  startPlayback(1);
  service->stopPlayback();

  system.reportEvent(DeviceEvent::kFocusLost);
  ASSERT_TRUE(waitUntil([this] { return !system.hasFocus; }));
  service.reset();

  EXPECT_EQ(playbackEnd.get_future().wait_for(std::chrono::seconds(0)),
            std::future_status::timeout);
}

TEST_F(AudioServiceTest, KeepsTheScreenOnOnlyDuringPlayback) {
  EXPECT_FALSE(system.isScreenKeptOn);

  startPlayback(1);
  EXPECT_TRUE(waitForScreenLock(true));

  service->stopPlayback();
  EXPECT_TRUE(waitForScreenLock(false));
}

TEST_F(AudioServiceTest, DestructionReleasesTheDeviceAndTheScreen) {
  startPlayback(1);
  ASSERT_TRUE(waitForScreenLock(true));

  service.reset();

  EXPECT_FALSE(system.isStreamOpen);
  EXPECT_FALSE(system.hasFocus);
  EXPECT_FALSE(system.isScreenKeptOn);
}

TEST_F(AudioServiceTest, IgnoresAnEventAfterDestruction) {
  service.reset();

  system.reportEvent(DeviceEvent::kEnteredForeground);

  EXPECT_FALSE(system.isStreamOpen);
}

/** Under ThreadSanitizer, this also fails on a data race. */
TEST_F(AudioServiceTest, RecoversFromConcurrentCommandsAndEvents) {
  ASSERT_EQ(loadInstrument("test"), std::nullopt);
  service->setPlaybackEndListener([](int, PlaybackEndReason) {});
  const auto repeatAction = [](std::function<void(int)> action) {
    return std::jthread([action] {
      for (int index = 0; index < 500; index++) {
        action(index);
        std::this_thread::yield();
      }
    });
  };
  {
    constexpr int kEventKindCount = static_cast<int>(DeviceEvent::kStreamInvalidated) + 1;
    const std::jthread threads[] = {
        repeatAction([this](int) { system.renderSeconds(0.002); }),
        repeatAction([this](int) { service->playSample("sine", 1); }),
        repeatAction([this](int index) { startPlayback(index); }),
        repeatAction([this](int index) {
          system.reportEvent(static_cast<DeviceEvent>(index % kEventKindCount));
        }),
    };
  }

  system.reportEvent(DeviceEvent::kEnteredForeground);

  EXPECT_TRUE(waitUntil([this] {
    service->playSample("sine", 1);
    return measurePeak(system.renderSeconds(0.005)) > 0;
  }));
}

}  // namespace
}  // namespace laras::test
