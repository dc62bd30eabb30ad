#pragma once

#include <functional>
#include <mutex>
#include <set>
#include <vector>

#include "../core/io/FileBounce.h"
#include "InstrumentLoader.h"
#include "WorkerThread.h"

namespace laras {

/** The callbacks run on the queue's thread. */
struct BounceJob {
  int id = 0;
  /** Its schedule must be non-null, and decoded with the loader's bank. */
  BounceSettings settings;
  std::vector<FileBounceOutput> outputs;
  /** Receives a fraction from 0 to 1, at most once per percent. */
  std::function<void(double)> onProgress;
  std::function<void(const FileBounceResult&)> onEnd;
};

/** Runs bounces one at a time on its own thread. Any thread may call its methods. */
class BounceQueue {
 public:
  explicit BounceQueue(InstrumentLoader loader);
  /** Cancels the running job, which removes its files, and drops the waiting ones. */
  ~BounceQueue();

  void addJob(BounceJob job);
  /** Does nothing if the job has ended. */
  void cancelJob(int jobId);

 private:
  FileBounceResult runJob(const BounceJob& job);
  bool isJobActive(int jobId);

  const InstrumentLoader loader_;
  std::mutex mutex_;
  /** Jobs that have neither ended nor been cancelled. Guarded by mutex_. */
  std::set<int> activeJobIds_;
  /** Declared last, so that it stops before the members that its tasks use are destroyed. */
  WorkerThread thread_;
};

}  // namespace laras
