#pragma once

#include <array>
#include <cstdint>
#include <limits>

#include "Constants.h"

namespace laras {

/** The header of a stereo 16-bit WAV file at kBankSampleRate, laid out as it is written. */
struct WavHeader {
  static constexpr uint32_t kBytesPerFrame = 4;
  static constexpr uint32_t kRiffOverheadByteCount = 36;
  static constexpr int64_t kMaxFrameCount =
      (std::numeric_limits<uint32_t>::max() - kRiffOverheadByteCount) / kBytesPerFrame;

  explicit WavHeader(uint32_t frameCount)
      : riffByteCount(kRiffOverheadByteCount + frameCount * kBytesPerFrame),
        dataByteCount(frameCount * kBytesPerFrame) {}

  std::array<char, 4> riffId = {'R', 'I', 'F', 'F'};
  uint32_t riffByteCount;
  std::array<char, 4> waveId = {'W', 'A', 'V', 'E'};
  std::array<char, 4> formatId = {'f', 'm', 't', ' '};
  uint32_t formatByteCount = 16;
  uint16_t pcmFormatTag = 1;
  uint16_t channelCount = 2;
  uint32_t sampleRate = kBankSampleRate;
  uint32_t bytesPerSecond = kBankSampleRate * kBytesPerFrame;
  uint16_t bytesPerFrame = kBytesPerFrame;
  uint16_t bitsPerSample = 16;
  std::array<char, 4> dataId = {'d', 'a', 't', 'a'};
  uint32_t dataByteCount;
};

static_assert(sizeof(WavHeader) == 44);

}  // namespace laras
