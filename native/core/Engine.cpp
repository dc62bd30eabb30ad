#include "Engine.h"

#include <algorithm>
#include <cmath>

namespace laras {
namespace {

/** The clock waits for a stalled stream once it has run this far past the last block. */
constexpr double kMaxExtrapolationSeconds = 0.1;
/** Keeps the sequencer's beat arithmetic exact to well below one frame. */
constexpr double kMaxTransportBeats = 1e7;
/** Bounds the number of late events that one block can start. */
constexpr double kMaxCatchUpBeats = 4;

/** Unlike std::clamp, returns `minimum` for NaN. */
double clampNumber(double value, double minimum, double maximum) {
  return value >= minimum ? std::min(value, maximum) : minimum;
}

double clampSampleRate(double sampleRate) {
  return clampNumber(sampleRate, kMinSampleRate, kMaxSampleRate);
}

StereoGain computeNoteGain(float gain, float pan) {
  return computeStereoGain(static_cast<float>(clampNumber(gain, 0, 1)),
                           static_cast<float>(clampNumber(pan, -1, 1)));
}

}  // namespace

Engine::Engine(std::shared_ptr<SampleBank> bank, double sampleRate)
    : bank_(std::move(bank)),
      player_(clampSampleRate(sampleRate)),
      limiter_(clampSampleRate(sampleRate)) {}

void Engine::startPlayback(std::shared_ptr<const Schedule> schedule) {
  const std::lock_guard lock(commandMutex_);
  latestRequest_.schedule = std::move(schedule);
  requestPlayback(true);
}

void Engine::scheduleEvents(std::shared_ptr<const Schedule> schedule) {
  const std::lock_guard lock(commandMutex_);
  latestRequest_.schedule = std::move(schedule);
  requests_.writeValue(latestRequest_);
}

void Engine::stopPlayback() {
  const std::lock_guard lock(commandMutex_);
  requestPlayback(false);
}

void Engine::requestPlayback(bool isPlaying) {
  latestRequest_.playbackId++;
  latestRequest_.isPlaying = isPlaying;
  reportedElapsedBeats_ = 0;
  hasReportedFinish_ = false;
  requests_.writeValue(latestRequest_);
}

void Engine::playSample(std::string_view sampleId, float gain) {
  if (const Sample* sample = bank_->getSlot(sampleId).getSample()) {
    const std::lock_guard lock(commandMutex_);
    playedNotes_.pushItem({sample, computeNoteGain(gain, 0)});
  }
}

void Engine::setOutputLatency(double seconds) {
  constexpr double kMaxLatencySeconds = 5;
  outputLatencySeconds_.store(static_cast<float>(clampNumber(seconds, 0, kMaxLatencySeconds)));
}

PlaybackClock Engine::getClock(std::optional<double> nowSeconds) {
  const std::lock_guard lock(commandMutex_);
  snapshots_.fetchValue();
  const ClockSnapshot& snapshot = snapshots_.getValue();
  const bool isRequestPending = snapshot.playbackId != latestRequest_.playbackId;
  if (isRequestPending && latestRequest_.isPlaying) {
    return {.isPlaying = true, .positionBeats = latestRequest_.schedule->startBeat};
  }
  if (isRequestPending || !snapshot.isPlaying) {
    return {};
  }

  double secondsSinceBlockEnd = -outputLatencySeconds_.load();
  if (nowSeconds && snapshot.endTimeSeconds) {
    secondsSinceBlockEnd +=
        std::min(*nowSeconds - *snapshot.endTimeSeconds, kMaxExtrapolationSeconds);
  }
  // Callback jitter must not move the clock backwards. An external transport may jump.
  const double minElapsedBeats = snapshot.isExternal ? 0 : reportedElapsedBeats_;
  reportedElapsedBeats_ = std::max(
      minElapsedBeats, snapshot.elapsedBeats + secondsSinceBlockEnd * snapshot.beatsPerSecond);
  return {.isPlaying = true,
          .positionBeats = snapshot.mapping.getPositionBeats(reportedElapsedBeats_),
          .elapsedBeats = reportedElapsedBeats_};
}

bool Engine::takePlaybackFinished() {
  const std::lock_guard lock(commandMutex_);
  snapshots_.fetchValue();
  const ClockSnapshot& snapshot = snapshots_.getValue();
  if (hasReportedFinish_) {
    return false;
  }
  hasReportedFinish_ = snapshot.hasFinished && snapshot.playbackId == latestRequest_.playbackId;
  return hasReportedFinish_;
}

void Engine::prepareStream(double sampleRate) {
  player_.setSampleRate(clampSampleRate(sampleRate));
  limiter_ = Limiter(clampSampleRate(sampleRate));
}

void Engine::discardPendingNotes() {
  while (playedNotes_.popItem()) {
  }
}

void Engine::setTransportPosition(std::optional<TransportPosition> position) {
  applyPlaybackRequest();
  const Schedule* schedule = requests_.getValue().schedule.get();
  if (position && schedule) {
    player_.followTransport(
        *schedule, {clampNumber(position->elapsedBeats, -kMaxTransportBeats, kMaxTransportBeats),
                    clampNumber(position->tempo, kMinTempo, kMaxTempo),
                    clampNumber(position->catchUpBeats, 0, kMaxCatchUpBeats)});
  } else if (player_.getTransport() == Player::Transport::kExternal) {
    player_.stopPlayback();
  }
}

void Engine::triggerSample(const SampleSlot& slot, float gain, float pan, int frameOffset) {
  if (const Sample* sample = slot.getSample()) {
    triggeredNotes_.pushItem({sample, computeNoteGain(gain, pan), frameOffset});
  }
}

void Engine::renderBlock(OutputBuffer output, int frameCount, std::optional<double> timeSeconds) {
  applyPlaybackRequest();
  while (const auto note = playedNotes_.popItem()) {
    player_.playSample(*note->sample, note->gain);
  }

  int frameOffset = 0;
  const auto renderUntil = [&](int endOffset) {
    while (frameOffset < endOffset) {
      const int chunkFrameCount = std::min(endOffset - frameOffset, kMaxChunkFrameCount);
      renderChunk(output, frameOffset, chunkFrameCount);
      frameOffset += chunkFrameCount;
    }
  };
  while (const auto note = triggeredNotes_.popItem()) {
    renderUntil(std::min(note->frameOffset, frameCount));
    player_.playSample(*note->sample, note->gain);
  }
  renderUntil(frameCount);

  finishAtLimit();
  if (timeSeconds) {
    *timeSeconds += frameCount / player_.getSampleRate();
  }
  publishClock(timeSeconds);
}

void Engine::applyPlaybackRequest() {
  if (!requests_.fetchValue()) {
    return;
  }
  const PlaybackRequest& request = requests_.getValue();
  if (request.playbackId == appliedPlaybackId_) {
    player_.replaceSchedule(*request.schedule);
    return;
  }
  appliedPlaybackId_ = request.playbackId;
  hasFinished_ = false;
  if (request.isPlaying) {
    player_.startPlayback(*request.schedule);
  } else {
    player_.stopPlayback();
  }
}

void Engine::renderChunk(OutputBuffer output, int frameOffset, int frameCount) {
  player_.renderChunk({&mix_, 1}, frameCount);
  for (int index = 0; index < frameCount; index++) {
    const float gain = limiter_.computeGain(mix_.left[index], mix_.right[index]);
    const int outputIndex = (frameOffset + index) * output.stride;
    output.left[outputIndex] = mix_.left[index] * gain;
    output.right[outputIndex] = mix_.right[index] * gain;
  }
}

/** Playback finishes when the listener reaches the limit, so the clock runs until then. */
void Engine::finishAtLimit() {
  if (player_.getTransport() != Player::Transport::kInternal) {
    return;
  }
  const double latencyBeats = outputLatencySeconds_.load() * player_.getTempo() / 60;
  if (player_.getElapsedBeats() - latencyBeats >= requests_.getValue().schedule->elapsedBeatLimit) {
    player_.finishPlayback();
    hasFinished_ = true;
  }
}

void Engine::publishClock(std::optional<double> endTimeSeconds) {
  snapshots_.writeValue({
      .playbackId = appliedPlaybackId_,
      .isPlaying = player_.getTransport() != Player::Transport::kStopped,
      .isExternal = player_.getTransport() == Player::Transport::kExternal,
      .hasFinished = hasFinished_,
      .elapsedBeats = player_.getElapsedBeats(),
      .beatsPerSecond = player_.getTempo() / 60,
      .endTimeSeconds = endTimeSeconds,
      .mapping = player_.getBeatMapping(),
  });
}

}  // namespace laras
