#pragma once

#include <cstdint>
#include <span>

#include "Constants.h"
#include "Resampler.h"
#include "SampleBank.h"
#include "StereoGain.h"

namespace laras {

/** The track index of a note played by hand, or of one whose track is no longer scheduled. */
inline constexpr int kNoTrack = kMaxTrackCount;

/** One sounding sample. */
struct Voice {
  /** nullptr while the slot is free. */
  const Sample* sample = nullptr;
  int trackIndex = kNoTrack;
  float gain = 0;
  /** Stands in for the track's gain and pan when trackIndex is kNoTrack. */
  StereoGain untrackedGain = {};
  /** Ascends in the order in which voices start. */
  uint64_t sequenceNumber = 0;
  bool isExemptFromStealing = false;
  bool hasRendered = false;
  SourcePosition position = {};
  /** The frames that remain of the fade. 0 unless the voice is fading. */
  int fadeFrameCount = 0;
  /** The gain that the fade removes in each frame. */
  float fadeStep = 0;

  bool isFading() const { return fadeFrameCount > 0; }

  /** Fades to silence over `frameCount` frames, unless a shorter fade is in progress. */
  void startFade(int frameCount);

  /** Adds the next frames to `output`, and frees the slot once the voice has ended. */
  void addFrames(Resampler& resampler, std::span<float> output);
};

}  // namespace laras
