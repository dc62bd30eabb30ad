#include "AudioService.h"

#include <utility>

#include "SteadyTime.h"

namespace laras {
namespace {

constexpr std::chrono::milliseconds kPollInterval{20};

}  // namespace

AudioService::AudioService(std::unique_ptr<AudioDevice> device, InstrumentMapper mapInstrument)
    : loader_(std::move(mapInstrument)),
      engine_(loader_.getBank()),
      device_(std::move(device)),
      deviceController_(engine_, *device_,
                        [this] { endPlayback(PlaybackEndReason::kInterrupted); }),
      bounceQueue_(loader_) {
  deviceThread_->postTask([this] {
    // A stopped thread drops its tasks, so a late event never reaches a destroyed `this`.
    device_->observeEvents([this, thread = deviceThread_](DeviceEvent event) {
      thread->postTask([this, event] { deviceController_.handleEvent(event); });
    });
  });
}

AudioService::~AudioService() {
  deviceThread_->stopThread();
  if (isPolling_) {
    device_->setKeepScreenOn(false);
  }
}

void AudioService::loadInstruments(std::vector<std::string> instruments, LoadCallback onEnd) {
  loaderThread_.postTask([this, instruments = std::move(instruments), onEnd = std::move(onEnd)] {
    onEnd(loader_.loadInstruments(instruments));
  });
}

PlaybackClock AudioService::playSample(std::string_view sampleId, float gain) {
  engine_.playSample(sampleId, gain);
  deviceThread_->postTask([this] { deviceController_.requestOutput(); });
  return getClock();
}

PlaybackClock AudioService::getClock() {
  return engine_.getClock(getSteadySeconds());
}

void AudioService::startPlayback(int playbackId, std::shared_ptr<const Schedule> schedule) {
  const std::lock_guard lock(playbackMutex_);
  engine_.startPlayback(std::move(schedule));
  playbackId_ = playbackId;
  deviceThread_->postTask([this] {
    deviceController_.requestOutput();
    if (!isPolling_) {
      pollPlayback();
    }
  });
}

void AudioService::scheduleEvents(std::shared_ptr<const Schedule> schedule) {
  engine_.scheduleEvents(std::move(schedule));
}

void AudioService::stopPlayback() {
  const std::lock_guard lock(playbackMutex_);
  engine_.stopPlayback();
  playbackId_.reset();
}

void AudioService::setPlaybackEndListener(PlaybackEndListener listener) {
  const std::lock_guard lock(playbackMutex_);
  playbackEndListener_ = std::move(listener);
}

void AudioService::pollPlayback() {
  deviceController_.updateLatency();
  endPlayback(PlaybackEndReason::kFinished);

  const bool wasPolling = std::exchange(isPolling_, isPlaying());
  if (isPolling_ != wasPolling) {
    device_->setKeepScreenOn(isPolling_);
  }
  if (isPolling_) {
    deviceThread_->postTask([this] { pollPlayback(); }, kPollInterval);
  }
}

void AudioService::endPlayback(PlaybackEndReason reason) {
  std::unique_lock lock(playbackMutex_);
  if (!playbackId_) {
    return;
  }
  if (reason == PlaybackEndReason::kInterrupted) {
    engine_.stopPlayback();
  } else if (!engine_.takePlaybackFinished()) {
    return;
  }
  const int playbackId = *std::exchange(playbackId_, std::nullopt);
  const PlaybackEndListener listener = playbackEndListener_;
  lock.unlock();
  if (listener) {
    listener(playbackId, reason);
  }
}

bool AudioService::isPlaying() {
  const std::lock_guard lock(playbackMutex_);
  return playbackId_.has_value();
}

}  // namespace laras
