#include "VoicePool.h"

namespace laras {
namespace {

bool isStolenBefore(const Voice& first, const Voice& second) {
  if (first.isExemptFromStealing != second.isExemptFromStealing) {
    return second.isExemptFromStealing;
  }
  return first.sequenceNumber < second.sequenceNumber;
}

}  // namespace

Voice& VoicePool::startVoice(const Sample& sample, int stealFadeFrameCount) {
  // Only a sample's latest voice is exempt, or repeated gong strokes would occupy every voice.
  if (sample.isExemptFromStealing) {
    forEachVoice([&](Voice& voice) {
      if (voice.sample == &sample) {
        voice.isExemptFromStealing = false;
      }
    });
  }
  enforceVoiceLimit(stealFadeFrameCount);
  Voice& voice = findSlot();
  voice = {.sample = &sample,
           .sequenceNumber = startedVoiceCount_++,
           .isExemptFromStealing = sample.isExemptFromStealing};
  return voice;
}

void VoicePool::enforceVoiceLimit(int stealFadeFrameCount) {
  int voiceCount = 0;
  Voice* candidate = nullptr;
  forEachVoice([&](Voice& voice) {
    if (voice.isFading()) {
      return;
    }
    voiceCount++;
    if (!candidate || isStolenBefore(voice, *candidate)) {
      candidate = &voice;
    }
  });
  if (voiceCount >= kMaxVoiceCount) {
    candidate->startFade(stealFadeFrameCount);
  }
}

/** Returns a free slot or, if fading voices fill the spare slots, the one nearest to its end. */
Voice& VoicePool::findSlot() {
  Voice* candidate = nullptr;
  for (Voice& voice : slots_) {
    if (!voice.sample) {
      return voice;
    }
    if (voice.isFading() && (!candidate || voice.fadeFrameCount < candidate->fadeFrameCount)) {
      candidate = &voice;
    }
  }
  return *candidate;
}

}  // namespace laras
