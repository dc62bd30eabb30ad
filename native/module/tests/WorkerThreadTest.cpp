#include "../WorkerThread.h"

#include <gtest/gtest.h>

#include <memory>
#include <vector>

#include "WaitUntil.h"

namespace laras::test {
namespace {

TEST(WorkerThreadTest, RunsTasksInOrder) {
  std::vector<int> indices;
  std::promise<void> finished;
  WorkerThread thread;

  for (const int index : {0, 1, 2}) {
    thread.postTask([&indices, index] { indices.push_back(index); });
  }
  thread.postTask([&] { finished.set_value(); });

  waitForValue(finished);
  EXPECT_EQ(indices, (std::vector{0, 1, 2}));
}

TEST(WorkerThreadTest, ADelayedTaskDoesNotHoldUpALaterOne) {
  std::promise<bool> isFirstTaskDelayed;
  WorkerThread thread;

  thread.postTask([&] { isFirstTaskDelayed.set_value(true); }, std::chrono::hours(1));
  thread.postTask([&] { isFirstTaskDelayed.set_value(false); });

  EXPECT_FALSE(waitForValue(isFirstTaskDelayed));
}

TEST(WorkerThreadTest, HoldsNoTaskOnceStopped) {
  const auto resource = std::make_shared<int>();
  WorkerThread thread;
  thread.postTask([resource] {}, std::chrono::hours(1));

  thread.stopThread();
  thread.postTask([resource] {});

  EXPECT_EQ(resource.use_count(), 1);
}

}  // namespace
}  // namespace laras::test
