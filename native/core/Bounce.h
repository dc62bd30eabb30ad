#pragma once

#include <cstdint>
#include <memory>
#include <span>
#include <string>
#include <vector>

#include "Player.h"
#include "Schedule.h"

namespace laras {

/** Receives one file from start to end. */
class ByteSink {
 public:
  virtual ~ByteSink() = default;
  /** Returns false if the bytes could not be written. */
  virtual bool writeBytes(std::span<const uint8_t> bytes) = 0;
};

struct BounceOutput {
  std::vector<std::string> trackIds;
  /** With nullptr, the output counts towards the common gain but is not written. */
  ByteSink* sink = nullptr;
};

/** Mirrors BounceRequest in src/modules/playback/audioEngine.ts, apart from its outputs. */
struct BounceSettings {
  /** Its instruments must be loaded before the first step. */
  std::shared_ptr<const Schedule> schedule;
  int64_t frameCount = 0;
  int64_t fadeFrameCount = 0;
};

/**
 * Renders a schedule offline to stereo 16-bit WAV files, in constant memory. The first pass finds
 * the peak of all outputs; the second writes them at one gain. Any one thread may drive it.
 */
class Bounce {
 public:
  enum class Status { kRunning, kFinished, kWriteFailed };

  /** Returns nullptr if a track id is unknown, or a frame count is negative or too large for WAV.
   */
  static std::unique_ptr<Bounce> createBounce(BounceSettings settings,
                                              std::span<const BounceOutput> outputs);

  /** Renders about a second of audio. Call it until it no longer returns kRunning. */
  Status renderStep();

  /** Returns a fraction from 0 to 1. */
  double getProgress() const;

 private:
  explicit Bounce(BounceSettings settings);

  void startPass();
  int renderChunk();
  void measureStep();
  bool writeHeaders();
  bool writeStep();

  const BounceSettings settings_;
  std::vector<MixOutput> mixes_;
  /** Parallel to mixes_. */
  std::vector<ByteSink*> sinks_;
  std::vector<std::vector<int16_t>> pcmBuffers_;
  std::unique_ptr<Player> player_;
  bool isMeasuring_ = true;
  int64_t passFrameIndex_ = 0;
  float peak_ = 0;
};

}  // namespace laras
