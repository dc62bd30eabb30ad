#pragma once

#include <array>
#include <cstdint>
#include <span>

#include "Constants.h"
#include "Resampler.h"
#include "Schedule.h"
#include "StereoGain.h"
#include "VoicePool.h"

namespace laras {

/** One chunk of the sum of some tracks. */
struct MixOutput {
  /** Bit n selects track n. Bit kNoTrack selects the voices that have no track. */
  uint32_t trackMask = ~0u;
  std::array<float, kMaxChunkFrameCount> left = {};
  std::array<float, kMaxChunkFrameCount> right = {};
};

/** Plays voices into one bus per track, and pans the buses. Only the constructor allocates. */
class Mixer {
 public:
  explicit Mixer(double sampleRate);

  /** Voices follow their track's id. Those of a track that is no longer listed fade. */
  void setTracks(std::span<const ScheduleTrack> tracks);

  /** Applies the event's damping and starts its voice. */
  void playEvent(const ScheduleEvent& event);

  /** Starts a voice that belongs to no track. */
  void playSample(const Sample& sample, StereoGain gain);

  /** Overwrites `frameCount` frames of each output, from `frameOffset` on. */
  void renderFrames(std::span<MixOutput> outputs, int frameOffset, int frameCount);

 private:
  struct Bus {
    /** A hash, because the schedule that owns the id may be freed before the next arrives. */
    uint64_t trackIdHash = 0;
    bool isMuted = false;
    GainRamp gain;
  };

  int convertToFrameCount(double seconds) const;

  double sampleRate_;
  Resampler resampler_;
  VoicePool voices_;
  std::array<Bus, kMaxTrackCount> buses_;
  int busCount_ = 0;
  /** The row at kNoTrack holds one untracked voice at a time. */
  std::array<std::array<float, kMaxChunkFrameCount>, kMaxTrackCount + 1> busFrames_ = {};
};

}  // namespace laras
