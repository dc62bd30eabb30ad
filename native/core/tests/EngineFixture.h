#pragma once

#include <gtest/gtest.h>

#include <algorithm>
#include <vector>

#include "Engine.h"
#include "TestFiles.h"
#include "TestSignals.h"

namespace laras::test {

/** At TestSchedule's default tempo and the bank's sample rate. */
inline constexpr int kBeatFrameCount = 22050;

/** Returns a 4-beat loop with one track. */
inline TestSchedule createLoop(std::vector<TestEvent> events) {
  return {.tracks = {{.events = std::move(events)}}};
}

/** Returns a 4-beat loop with an impulse on every beat. */
inline TestSchedule createPulse(double tempo = 120) {
  TestSchedule schedule = createLoop({{0}, {1}, {2}, {3}});
  schedule.tempo = tempo;
  return schedule;
}

/** An engine over createTestBank, with a recording of its left channel. */
class EngineFixture : public testing::Test {
 protected:
  std::shared_ptr<const Schedule> decode(const TestSchedule& schedule) {
    return decodeSchedule(encodeSchedule(schedule), *bank);
  }

  /** Appends to `left` and `right`. */
  void renderFrames(int frameCount, int blockFrameCount = 128) {
    const size_t startIndex = left.size();
    left.resize(startIndex + frameCount);
    right.resize(startIndex + frameCount);
    for (int offset = 0; offset < frameCount; offset += blockFrameCount) {
      engine.renderBlock({&left[startIndex + offset], &right[startIndex + offset]},
                         std::min(blockFrameCount, frameCount - offset));
    }
  }

  void renderBeats(double beatCount) {
    renderFrames(static_cast<int>(beatCount * kBeatFrameCount));
  }

  /** Returns the time of each recorded impulse, in beats at the default tempo. */
  std::vector<double> findImpulseBeats() const {
    std::vector<double> beats;
    for (const int index : findImpulses(left)) {
      beats.push_back(static_cast<double>(index) / kBeatFrameCount);
    }
    return beats;
  }

  /** Returns how many voices of the constant samples sound in the last recorded frame. */
  float countVoices() const { return left.back() / kConstantLevel; }

  std::shared_ptr<SampleBank> bank = createTestBank();
  Engine engine{bank};
  std::vector<float> left;
  std::vector<float> right;
};

using Beats = std::vector<double>;

}  // namespace laras::test
