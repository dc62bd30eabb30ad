#include "Sequencer.h"

#include <algorithm>
#include <cmath>
#include <limits>

namespace laras {
namespace {

/** Beats that differ by less than this are equal. It is far below one frame. */
constexpr double kBeatTolerance = 1e-7;
/** Rounds an event that lies exactly between two frames up, whatever the rounding error. */
constexpr double kFrameRoundingBias = 0.5 + 1e-4;

size_t findFirstEventIndex(const Schedule& schedule, double beat) {
  const auto event =
      std::partition_point(schedule.events.begin(), schedule.events.end(),
                           [&](const ScheduleEvent& candidate) { return candidate.beat < beat; });
  return static_cast<size_t>(event - schedule.events.begin());
}

}  // namespace

double BeatMapping::getPositionBeats(double elapsedBeats) const {
  const double position = elapsedBeats - offsetBeats;
  if (position >= firstBeat && position < loopEndBeat) {
    return position;
  }
  const double loopBeatCount = loopEndBeat - loopStartBeat;
  const double remainder = std::fmod(position - loopStartBeat, loopBeatCount);
  return loopStartBeat + std::fmod(remainder + loopBeatCount, loopBeatCount);
}

void Sequencer::setTime(double elapsedBeats, double framesPerBeat) {
  anchorElapsedBeats_ = elapsedBeats;
  framesSinceAnchor_ = 0;
  framesPerBeat_ = framesPerBeat;
}

void Sequencer::seekTo(const Schedule& schedule, double elapsedBeats) {
  mapping_.offsetBeats = -schedule.startBeat;
  mapping_.firstBeat = schedule.startBeat;
  moveCursor(schedule, std::max(0.0, elapsedBeats));
}

void Sequencer::replaceKeepingPosition(const Schedule& schedule) {
  moveCursor(schedule, getResumeElapsedBeats());
}

void Sequencer::replaceKeepingElapsedBeats(const Schedule& schedule) {
  seekTo(schedule, getResumeElapsedBeats());
}

const ScheduleEvent* Sequencer::takeDueEvent() {
  while (getCursorFrameOffset() <= 0) {
    if (!isCursorAtLoopEnd()) {
      const ScheduleEvent& event = schedule_->events[eventIndex_++];
      consumedElapsedBeats_ = event.beat + mapping_.offsetBeats + kBeatTolerance;
      return &event;
    }
    mapping_.offsetBeats += schedule_->loopEndBeat - schedule_->loopStartBeat;
    mapping_.firstBeat = schedule_->loopStartBeat;
    eventIndex_ = findFirstEventIndex(*schedule_, schedule_->loopStartBeat);
  }
  return nullptr;
}

int Sequencer::getFrameCountUntilNextEvent(int maxFrameCount) const {
  return static_cast<int>(std::min<double>(getCursorFrameOffset(), maxFrameCount));
}

double Sequencer::getElapsedBeats() const {
  return anchorElapsedBeats_ + static_cast<double>(framesSinceAnchor_) / framesPerBeat_;
}

void Sequencer::moveCursor(const Schedule& schedule, double elapsedBeats) {
  const double previousPosition = elapsedBeats - mapping_.offsetBeats;
  const bool hadLooped = mapping_.firstBeat == mapping_.loopStartBeat;
  mapping_.loopStartBeat = schedule.loopStartBeat;
  mapping_.loopEndBeat = schedule.loopEndBeat;
  mapping_.firstBeat = std::min(schedule.startBeat, schedule.loopStartBeat);

  const double position = mapping_.getPositionBeats(elapsedBeats);
  const bool hasMoved = position != previousPosition;
  if (hasMoved) {
    mapping_.offsetBeats = elapsedBeats - position;
  }
  if ((hadLooped || hasMoved) && position >= schedule.loopStartBeat) {
    mapping_.firstBeat = schedule.loopStartBeat;
  }
  schedule_ = &schedule;
  eventIndex_ = findFirstEventIndex(schedule, position);
  consumedElapsedBeats_ = elapsedBeats;
}

/** An event up to half a frame old can still be due, so the search starts one frame back. */
double Sequencer::getResumeElapsedBeats() const {
  return std::max(consumedElapsedBeats_, getElapsedBeats() - 1 / framesPerBeat_);
}

bool Sequencer::isCursorAtLoopEnd() const {
  return eventIndex_ == schedule_->events.size() ||
         schedule_->events[eventIndex_].beat >= schedule_->loopEndBeat;
}

double Sequencer::getCursorFrameOffset() const {
  const double beat =
      isCursorAtLoopEnd() ? schedule_->loopEndBeat : schedule_->events[eventIndex_].beat;
  const double elapsedBeats = beat + mapping_.offsetBeats;
  if (elapsedBeats > schedule_->elapsedBeatLimit - kBeatTolerance) {
    return std::numeric_limits<double>::infinity();
  }
  const double frame = (elapsedBeats - anchorElapsedBeats_) * framesPerBeat_;
  return std::floor(frame + kFrameRoundingBias) - static_cast<double>(framesSinceAnchor_);
}

}  // namespace laras
