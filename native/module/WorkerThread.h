#pragma once

#include <chrono>
#include <condition_variable>
#include <functional>
#include <map>
#include <mutex>
#include <thread>

namespace laras {

/** Runs tasks one at a time, in the order in which they become due. */
class WorkerThread {
 public:
  using Task = std::function<void()>;

  WorkerThread();
  ~WorkerThread();

  /** Any thread. Does nothing after stopThread. */
  void postTask(Task task, std::chrono::milliseconds delay = {});

  /** Waits for the running task, and drops the others. Must not be called from a task. */
  void stopThread();

 private:
  void runTasks();
  /** Blocks until a task is due. Returns an empty task once the thread is stopped. */
  Task takeNextTask();

  std::mutex mutex_;
  std::condition_variable changed_;
  std::multimap<std::chrono::steady_clock::time_point, Task> tasksByDueTime_;
  bool isStopped_ = false;
  std::thread thread_;
};

}  // namespace laras
