#pragma once

#include <cstdint>
#include <span>
#include <vector>

namespace laras {

/** A read position within a sample: whole frames, and a fraction counted in filter phases. */
struct SourcePosition {
  int frameIndex = 0;
  int phase = 0;
};

/** Reads samples at the output rate through a polyphase windowed-sinc filter with no delay. */
class Resampler {
 public:
  /** Allocates. */
  explicit Resampler(double outputSampleRate);

  /**
   * Writes `output` (at most kMaxChunkFrameCount frames, in PCM units) and advances `position`.
   * Frames outside `source` read as silence.
   */
  void readFrames(std::span<const int16_t> source, SourcePosition& position,
                  std::span<float> output);

  /** Returns whether every later frame would be silent. */
  bool hasEnded(std::span<const int16_t> source, SourcePosition position) const;

 private:
  /** Source frames per output frame, as the fraction phaseStep_ / phaseCount_. */
  int phaseStep_ = 1;
  int phaseCount_ = 1;
  /** 0 when the rates are equal and nothing is filtered. */
  int tapCount_ = 0;
  /** tapCount_ coefficients for each phase. */
  std::vector<float> coefficients_;
  std::vector<float> sourceWindow_;
};

}  // namespace laras
