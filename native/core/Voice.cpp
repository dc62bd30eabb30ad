#include "Voice.h"

#include <algorithm>
#include <array>

namespace laras {

void Voice::startFade(int frameCount) {
  if (!isFading()) {
    fadeFrameCount = frameCount;
    fadeStep = gain / static_cast<float>(frameCount);
  } else if (frameCount < fadeFrameCount) {
    fadeStep *= static_cast<float>(fadeFrameCount) / static_cast<float>(frameCount);
    fadeFrameCount = frameCount;
  }
}

void Voice::addFrames(Resampler& resampler, std::span<float> output) {
  constexpr float kPcmScale = 1.0f / 32768;
  const int frameCount = static_cast<int>(output.size());
  std::array<float, kMaxChunkFrameCount> frames;
  resampler.readFrames(sample->frames, position, std::span(frames).first(frameCount));
  hasRendered = true;

  bool hasEnded = resampler.hasEnded(sample->frames, position);
  if (isFading()) {
    const float step = fadeStep * kPcmScale;
    const int remainingCount = fadeFrameCount;
    const int audibleCount = std::min(frameCount, remainingCount);
    for (int index = 0; index < audibleCount; index++) {
      output[index] += frames[index] * (step * static_cast<float>(remainingCount - index));
    }
    fadeFrameCount -= audibleCount;
    hasEnded = hasEnded || fadeFrameCount == 0;
  } else {
    const float scale = gain * kPcmScale;
    for (int index = 0; index < frameCount; index++) {
      output[index] += frames[index] * scale;
    }
  }
  if (hasEnded) {
    *this = {};
  }
}

}  // namespace laras
