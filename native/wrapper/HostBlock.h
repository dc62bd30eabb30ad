#pragma once

#include <algorithm>
#include <cstddef>
#include <cstdint>
#include <span>

// Bounds for the values that a host passes with each block. Real-time safe.

namespace laras {

/** Returns the frame of the block on which an event sounds. A late event sounds on frame 0. */
inline int getFrameOffset(int64_t eventSampleTime, double blockSampleTime, int frameCount) {
  const double offset = static_cast<double>(eventSampleTime) - blockSampleTime;
  return offset > 0 ? static_cast<int>(std::min<double>(offset, frameCount - 1)) : 0;
}

/** Returns the whole words of the `byteCount` bytes at `words` that lie within `byteCapacity`. */
inline std::span<const uint32_t> getMidiWords(const uint32_t* words, size_t byteCount,
                                              size_t byteCapacity) {
  return {words, std::min(byteCount, byteCapacity) / sizeof(uint32_t)};
}

}  // namespace laras
