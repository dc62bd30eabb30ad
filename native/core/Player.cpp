#include "Player.h"

#include <algorithm>
#include <cmath>

namespace laras {
namespace {

/** An external position this close to the expected one is jitter, not a jump. */
constexpr double kJitterToleranceBeats = 1.0 / 16;
/** After a jump, an event this far behind still sounds, because hosts land slightly late. */
constexpr double kMinCatchUpSeconds = 0.005;

}  // namespace

Player::Player(double sampleRate) : sampleRate_(sampleRate), mixer_(sampleRate) {}

void Player::setSampleRate(double sampleRate) {
  sampleRate_ = sampleRate;
  mixer_ = Mixer(sampleRate);
  if (transport_ != Transport::kStopped) {
    mixer_.setTracks(schedule_->tracks);
    setTime(getElapsedBeats(), tempo_);
  }
}

void Player::startPlayback(const Schedule& schedule) {
  stopPlayback();
  transport_ = Transport::kInternal;
  schedule_ = &schedule;
  mixer_.setTracks(schedule.tracks);
  sequencer_.seekTo(schedule, 0);
  setTime(0, schedule.tempo);
}

void Player::followTransport(const Schedule& schedule, TransportPosition position) {
  const bool isStarting = transport_ != Transport::kExternal;
  if (isStarting) {
    startPlayback(schedule);
    transport_ = Transport::kExternal;
  }
  if (isStarting || isJump(position)) {
    const double catchUpBeats =
        std::max(position.catchUpBeats, kMinCatchUpSeconds * position.tempo / 60);
    sequencer_.seekTo(schedule, position.elapsedBeats - catchUpBeats);
  }
  setTime(position.elapsedBeats, position.tempo);
}

void Player::replaceSchedule(const Schedule& schedule) {
  if (transport_ == Transport::kStopped) {
    return;
  }
  schedule_ = &schedule;
  mixer_.setTracks(schedule.tracks);
  if (transport_ == Transport::kExternal) {
    sequencer_.replaceKeepingElapsedBeats(schedule);
  } else {
    sequencer_.replaceKeepingPosition(schedule);
    setTime(getElapsedBeats(), schedule.tempo);
  }
}

void Player::stopPlayback() {
  transport_ = Transport::kStopped;
  mixer_.setTracks({});
}

void Player::renderChunk(std::span<MixOutput> outputs, int frameCount) {
  if (transport_ == Transport::kStopped) {
    mixer_.renderFrames(outputs, 0, frameCount);
    return;
  }
  for (int frameOffset = 0; frameOffset < frameCount;) {
    while (const ScheduleEvent* event = sequencer_.takeDueEvent()) {
      mixer_.playEvent(*event);
    }
    const int segmentFrameCount = sequencer_.getFrameCountUntilNextEvent(frameCount - frameOffset);
    mixer_.renderFrames(outputs, frameOffset, segmentFrameCount);
    sequencer_.advanceFrames(segmentFrameCount);
    frameOffset += segmentFrameCount;
  }
}

void Player::setTime(double elapsedBeats, double tempo) {
  tempo_ = tempo;
  anchorElapsedBeats_ = elapsedBeats;
  sequencer_.setTime(elapsedBeats, sampleRate_ * 60 / tempo);
}

bool Player::isJump(TransportPosition position) const {
  // The host's tempo may have changed anywhere within the previous block.
  const double previousBlockBeats = getElapsedBeats() - anchorElapsedBeats_;
  const double tempoChangeBeats = previousBlockBeats * std::abs(position.tempo / tempo_ - 1);
  return std::abs(position.elapsedBeats - getElapsedBeats()) >
         kJitterToleranceBeats + tempoChangeBeats;
}

}  // namespace laras
