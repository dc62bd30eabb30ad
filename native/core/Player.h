#pragma once

#include <span>

#include "Mixer.h"
#include "Schedule.h"
#include "Sequencer.h"

namespace laras {

/** An external transport at the first frame of a block. */
struct TransportPosition {
  /** Beats since the schedule's start. Negative while the start is still to come. */
  double elapsedBeats = 0;
  /** Beats per minute, in place of the schedule's tempo. */
  double tempo = 120;
  /** On a start or jump, events up to this many beats behind still sound, at once. */
  double catchUpBeats = 0;
};

/**
 * Plays a schedule through a mixer, for both live output and bounces. Not thread-safe. Only the
 * constructor and setSampleRate allocate. A schedule must stay alive until it is replaced or
 * stopped.
 */
class Player {
 public:
  enum class Transport { kStopped, kInternal, kExternal };

  explicit Player(double sampleRate);

  /** Silences every voice. The transport keeps its position. */
  void setSampleRate(double sampleRate);

  void startPlayback(const Schedule& schedule);
  /** Starts, follows or relocates the external transport. */
  void followTransport(const Schedule& schedule, TransportPosition position);
  /** Does nothing while stopped. */
  void replaceSchedule(const Schedule& schedule);
  /** Stops, and fades the schedule's voices. */
  void stopPlayback();
  /** Stops, and lets the schedule's voices ring on. */
  void finishPlayback() { transport_ = Transport::kStopped; }

  void playSample(const Sample& sample, StereoGain gain) { mixer_.playSample(sample, gain); }

  /** Overwrites the first `frameCount` frames of each output, at most kMaxChunkFrameCount. */
  void renderChunk(std::span<MixOutput> outputs, int frameCount);

  Transport getTransport() const { return transport_; }
  double getSampleRate() const { return sampleRate_; }
  double getTempo() const { return tempo_; }
  double getElapsedBeats() const { return sequencer_.getElapsedBeats(); }
  const BeatMapping& getBeatMapping() const { return sequencer_.getBeatMapping(); }

 private:
  void setTime(double elapsedBeats, double tempo);
  bool isJump(TransportPosition position) const;

  double sampleRate_;
  double tempo_ = 120;
  /** The elapsed beats at the latest setTime. */
  double anchorElapsedBeats_ = 0;
  Transport transport_ = Transport::kStopped;
  const Schedule* schedule_ = nullptr;
  Sequencer sequencer_;
  Mixer mixer_;
};

}  // namespace laras
