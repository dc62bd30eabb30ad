#include "../BounceQueue.h"

#include <gtest/gtest.h>

#include <filesystem>

#include "../../core/tests/EngineFixture.h"
#include "TemporaryDirectory.h"
#include "TestInstruments.h"
#include "WaitUntil.h"

namespace laras::test {
namespace {

using Code = FileBounceResult::Code;

class BounceQueueTest : public testing::Test {
 protected:
  BounceJob createJob(int seconds, const std::string& instrument = "test") {
    TestSchedule schedule = createLoop({{0, "sine"}});
    schedule.tracks[0].instrument = instrument;
    return {
        .id = 1,
        .settings = {decodeSchedule(encodeSchedule(schedule), *loader.getBank()),
                     int64_t{seconds} * kBankSampleRate},
        .outputs = {{{"track"}, directory.getPath("mix.wav")}},
        .onProgress = [this](double fraction) { fractions.push_back(fraction); },
        .onEnd = [this](const FileBounceResult& result) { code.set_value(result.code); },
    };
  }

  const TemporaryDirectory directory;
  const InstrumentLoader loader{mapTestInstrument};
  std::vector<double> fractions;
  std::promise<Code> code;
  std::unique_ptr<BounceQueue> queue = std::make_unique<BounceQueue>(loader);
};

TEST_F(BounceQueueTest, LoadsTheInstrumentsAndWritesTheFile) {
  queue->addJob(createJob(1));

  EXPECT_EQ(waitForValue(code), Code::kFinished);
  EXPECT_TRUE(loader.getBank()->hasInstrument("test"));
  EXPECT_GT(std::filesystem::file_size(directory.getPath("mix.wav")), 4u * kBankSampleRate);
}

TEST_F(BounceQueueTest, FailsRatherThanOmitAMissingInstrument) {
  queue->addJob(createJob(1, "rebab"));

  EXPECT_EQ(waitForValue(code), Code::kFailed);
  EXPECT_TRUE(directory.isEmpty());
}

TEST_F(BounceQueueTest, ReportsProgressAtMostOncePerPercent) {
  queue->addJob(createJob(60));

  waitForValue(code);
  ASSERT_FALSE(fractions.empty());
  EXPECT_LE(fractions.size(), 100u);
  EXPECT_EQ(fractions.back(), 1);
}

TEST_F(BounceQueueTest, CancellingLeavesNoFile) {
  BounceJob job = createJob(10);
  job.onProgress = [this](double) { queue->cancelJob(1); };

  queue->addJob(job);

  EXPECT_EQ(waitForValue(code), Code::kCancelled);
  EXPECT_TRUE(directory.isEmpty());
}

TEST_F(BounceQueueTest, CancellingAnotherJobHasNoEffect) {
  BounceJob job = createJob(2);
  job.onProgress = [this](double) { queue->cancelJob(2); };

  queue->addJob(job);

  EXPECT_EQ(waitForValue(code), Code::kFinished);
}

TEST_F(BounceQueueTest, DestructionCancelsTheRunningJob) {
  queue->addJob(createJob(6 * 3600));
  ASSERT_TRUE(waitUntil([this] { return !directory.isEmpty(); }));

  queue.reset();

  EXPECT_EQ(waitForValue(code), Code::kCancelled);
  EXPECT_TRUE(directory.isEmpty());
}

}  // namespace
}  // namespace laras::test
