#pragma once

#include <array>
#include <cstdint>

#include "Constants.h"
#include "Voice.h"

namespace laras {

/** A fixed set of voice slots, with the rules of voice stealing. */
class VoicePool {
 public:
  /** Starts a voice. Beyond kMaxVoiceCount, the oldest fades over `stealFadeFrameCount` frames. */
  Voice& startVoice(const Sample& sample, int stealFadeFrameCount);

  template <typename Function>
  void forEachVoice(Function function) {
    for (Voice& voice : slots_) {
      if (voice.sample) {
        function(voice);
      }
    }
  }

 private:
  void enforceVoiceLimit(int stealFadeFrameCount);
  Voice& findSlot();

  std::array<Voice, kVoiceSlotCount> slots_;
  uint64_t startedVoiceCount_ = 0;
};

}  // namespace laras
