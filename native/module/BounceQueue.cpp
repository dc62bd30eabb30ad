#include "BounceQueue.h"

#include <string>
#include <utility>

namespace laras {

BounceQueue::BounceQueue(InstrumentLoader loader) : loader_(std::move(loader)) {}

BounceQueue::~BounceQueue() {
  const std::lock_guard lock(mutex_);
  activeJobIds_.clear();
}

void BounceQueue::addJob(BounceJob job) {
  const std::lock_guard lock(mutex_);
  activeJobIds_.insert(job.id);
  thread_.postTask([this, job = std::move(job)] {
    const FileBounceResult result = runJob(job);
    cancelJob(job.id);
    job.onEnd(result);
  });
}

void BounceQueue::cancelJob(int jobId) {
  const std::lock_guard lock(mutex_);
  activeJobIds_.erase(jobId);
}

bool BounceQueue::isJobActive(int jobId) {
  const std::lock_guard lock(mutex_);
  return activeJobIds_.contains(jobId);
}

FileBounceResult BounceQueue::runJob(const BounceJob& job) {
  std::vector<std::string> instruments;
  for (const ScheduleTrack& track : job.settings.schedule->tracks) {
    instruments.push_back(track.instrument);
  }
  if (const auto errorMessage = loader_.loadInstruments(instruments)) {
    return {FileBounceResult::Code::kFailed, *errorMessage};
  }

  int reportedPercent = 0;
  return bounceToFiles(job.settings, job.outputs, [&](double fraction) {
    const int percent = static_cast<int>(fraction * 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      job.onProgress(fraction);
    }
    return isJobActive(job.id);
  });
}

}  // namespace laras
