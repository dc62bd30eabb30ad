#include "WorkerThread.h"

#include <utility>

namespace laras {

WorkerThread::WorkerThread() : thread_([this] { runTasks(); }) {}

WorkerThread::~WorkerThread() {
  stopThread();
}

void WorkerThread::postTask(Task task, std::chrono::milliseconds delay) {
  const std::lock_guard lock(mutex_);
  if (!isStopped_) {
    tasksByDueTime_.emplace(std::chrono::steady_clock::now() + delay, std::move(task));
    changed_.notify_one();
  }
}

void WorkerThread::stopThread() {
  {
    const std::lock_guard lock(mutex_);
    isStopped_ = true;
    tasksByDueTime_.clear();
    changed_.notify_one();
  }
  if (thread_.joinable()) {
    thread_.join();
  }
}

void WorkerThread::runTasks() {
  while (const Task task = takeNextTask()) {
    task();
  }
}

WorkerThread::Task WorkerThread::takeNextTask() {
  std::unique_lock lock(mutex_);
  while (!isStopped_) {
    if (tasksByDueTime_.empty()) {
      changed_.wait(lock);
      continue;
    }
    const auto dueTime = tasksByDueTime_.begin()->first;
    if (dueTime <= std::chrono::steady_clock::now()) {
      return std::move(tasksByDueTime_.extract(tasksByDueTime_.begin()).mapped());
    }
    changed_.wait_until(lock, dueTime);
  }
  return {};
}

}  // namespace laras
