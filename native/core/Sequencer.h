#pragma once

#include <cstdint>

#include "Schedule.h"

namespace laras {

/** Converts beats elapsed since the start of playback to a position in the schedule. */
struct BeatMapping {
  /** Elapsed beats minus position, in the current pass through the loop. */
  double offsetBeats = 0;
  /** The lowest valid position: before loopStartBeat only during the first pass. */
  double firstBeat = 0;
  double loopStartBeat = 0;
  double loopEndBeat = 1;

  double getPositionBeats(double elapsedBeats) const;
};

/**
 * Walks through a schedule in time with an integer frame count, and yields each event once.
 * It does not own the schedule, and never allocates.
 */
class Sequencer {
 public:
  /** Sets the time of the current frame. The event cursor stays, so no event repeats or is lost. */
  void setTime(double elapsedBeats, double framesPerBeat);

  /** Moves the cursor to `elapsedBeats` after the schedule's startBeat. */
  void seekTo(const Schedule& schedule, double elapsedBeats);

  /** Continues in `schedule` from the same position, or from its equivalent within the loop. */
  void replaceKeepingPosition(const Schedule& schedule);

  /** Continues in `schedule` as if it had been playing from the start. */
  void replaceKeepingElapsedBeats(const Schedule& schedule);

  /** Returns the next event that starts on the current frame, or nullptr if none remains. */
  const ScheduleEvent* takeDueEvent();

  /** Returns from 1 to `maxFrameCount`. Call it once takeDueEvent has returned nullptr. */
  int getFrameCountUntilNextEvent(int maxFrameCount) const;

  void advanceFrames(int frameCount) { framesSinceAnchor_ += frameCount; }

  double getElapsedBeats() const;
  const BeatMapping& getBeatMapping() const { return mapping_; }

 private:
  void moveCursor(const Schedule& schedule, double elapsedBeats);
  double getResumeElapsedBeats() const;
  bool isCursorAtLoopEnd() const;
  /** Returns the frames until the cursor's event or loop end; infinity if it is past the limit. */
  double getCursorFrameOffset() const;

  const Schedule* schedule_ = nullptr;
  BeatMapping mapping_;
  size_t eventIndex_ = 0;
  /** Every event before this time has been yielded or skipped. */
  double consumedElapsedBeats_ = 0;

  double anchorElapsedBeats_ = 0;
  int64_t framesSinceAnchor_ = 0;
  double framesPerBeat_ = 1;
};

}  // namespace laras
