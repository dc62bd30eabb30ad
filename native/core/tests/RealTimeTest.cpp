#include <atomic>
#include <functional>
#include <thread>

#include "EngineFixture.h"
#include "HeapCounter.h"

namespace laras::test {
namespace {

using RealTimeTest = EngineFixture;

TestSchedule createBusySchedule(int trackCount) {
  TestSchedule schedule = {.tempo = 1000, .loopEndBeat = 0.25};
  for (int index = 0; index < trackCount; index++) {
    schedule.tracks.push_back(
        {.id = "a track id too long for an inline string " + std::to_string(index),
         .events = {{0, "sine"}, {0.1, "late"}, {0.2, "gong", 1, Damping::kSample}}});
  }
  return schedule;
}

TEST_F(RealTimeTest, RenderingNeverAllocatesOrFrees) {
  std::array<float, 1024> frames;
  const SampleSlot& slot = bank->getSlot("sine");
  engine.prepareStream(48000);
  int renderOperationCount = 0;

  for (int index = 0; index < 60; index++) {
    if (index % 7 == 0) {
      engine.startPlayback(decode(createBusySchedule(12)));
    }
    engine.scheduleEvents(decode(createBusySchedule(1 + index % kMaxTrackCount)));
    engine.playSample("sine", 1);
    if (index % 11 == 0) {
      engine.stopPlayback();
    }
    const int countBefore = getHeapOperationCount();
    engine.setTransportPosition(index < 40 ? std::nullopt
                                           : std::optional(TransportPosition{index * 0.3, 300}));
    engine.triggerSample(slot, 1, 0, 100);
    engine.renderBlock({&frames[0], &frames[1], 2}, 512, index);
    renderOperationCount += getHeapOperationCount() - countBefore;
  }

  ASSERT_GT(getHeapOperationCount(), 0) << "The counting operators are not linked";
  EXPECT_EQ(renderOperationCount, 0);
}

TEST_F(RealTimeTest, RetiredSchedulesAreFreed) {
  std::weak_ptr<const Schedule> firstSchedule;
  for (int index = 0; index < 5; index++) {
    const auto schedule = decode(createPulse());
    if (index == 0) {
      firstSchedule = schedule;
    }
    engine.scheduleEvents(schedule);
    renderFrames(128);
  }

  EXPECT_TRUE(firstSchedule.expired());
}

TEST_F(RealTimeTest, TheLastOfManyCommandsAppliesWhenNoStreamIsOpen) {
  for (int index = 0; index < 1000; index++) {
    engine.stopPlayback();
    engine.startPlayback(decode(createLoop({{index < 999 ? 0.0 : 1.0}})));
  }
  renderBeats(2);

  EXPECT_EQ(findImpulseBeats(), Beats{1});
}

// ThreadSanitizer fails this test on any data race.
TEST_F(RealTimeTest, FourThreadsSendCommandsDuringRender) {
  const auto lateFile = encodeInstrumentFile({{"late", createSine(500, 0.5, 0.1)}});
  const std::function<void(int)> commands[] = {
      [&](int index) {
        index % 9 == 0 ? engine.stopPlayback()
                       : engine.startPlayback(decode(createBusySchedule(3)));
      },
      [&](int index) { engine.scheduleEvents(decode(createBusySchedule(index % 12))); },
      [&](int index) {
        engine.playSample("late", 1);
        engine.getClock(index);
        engine.takePlaybackFinished();
      },
      [&](int index) {
        engine.setOutputLatency(index * 1e-4);
        engine.playSample("sine", 1);
        EXPECT_TRUE(index < 100 || bank->addInstrument("late", lateFile));
      },
  };
  std::atomic<int> runningCount = std::size(commands);
  std::vector<std::thread> threads;
  for (const auto& command : commands) {
    threads.emplace_back([&] {
      for (int index = 0; index < 500; index++) {
        command(index);
        std::this_thread::yield();
      }
      runningCount--;
    });
  }

  while (runningCount > 0) {
    renderFrames(64);
  }
  for (std::thread& thread : threads) {
    thread.join();
  }

  EXPECT_LE(measurePeak(left), 1);
}

TEST_F(RealTimeTest, TwoEnginesShareABankWithoutSharingState) {
  Engine otherEngine(bank, 48000);
  otherEngine.startPlayback(decode(createBusySchedule(4)));
  engine.startPlayback(decode(createPulse()));
  std::thread otherThread([&] {
    std::vector<float> frames(2 * 8192);
    otherEngine.renderBlock({&frames[0], &frames[1], 2}, 8192);
  });

  renderBeats(3);
  otherThread.join();

  EXPECT_EQ(findImpulseBeats(), (Beats{0, 1, 2}));
}

}  // namespace
}  // namespace laras::test
