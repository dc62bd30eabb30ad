#pragma once

#include <cstdint>
#include <optional>

#include "Sequencer.h"

namespace laras {

/** Mirrors PlaybackClock in src/modules/playback/audioEngine.ts. */
struct PlaybackClock {
  bool isPlaying = false;
  double positionBeats = 0;
  double elapsedBeats = 0;
};

/** What the render thread publishes after each block. */
struct ClockSnapshot {
  /** Identifies the startPlayback or stopPlayback call that the block reflects. */
  uint32_t playbackId = 0;
  bool isPlaying = false;
  bool isExternal = false;
  /** Whether elapsedBeatLimit ended this playback. */
  bool hasFinished = false;
  /** At the end of the block. */
  double elapsedBeats = 0;
  double beatsPerSecond = 0;
  /** When the next block is due, on the host's clock. */
  std::optional<double> endTimeSeconds = std::nullopt;
  BeatMapping mapping = {};
};

}  // namespace laras
