#pragma once

#include <cstdint>
#include <limits>
#include <string>
#include <vector>

#include "Schedule.h"

// Writers of the two binary formats, whose production writers are TypeScript.

namespace laras::test {

struct TestSample {
  std::string id;
  std::vector<int16_t> frames;
  bool isExemptFromStealing = false;
};

struct TestEvent {
  double beat = 0;
  std::string sampleId = "impulse";
  float gain = 1;
  Damping damping = Damping::kNone;
};

struct TestTrack {
  std::string id = "track";
  std::string instrument = "test";
  float gain = 1;
  /** Fully left by default, so that the left channel holds the samples unscaled. */
  float pan = -1;
  std::vector<TestEvent> events = {};
};

struct TestSchedule {
  double tempo = 120;
  double startBeat = 0;
  double loopStartBeat = 0;
  double loopEndBeat = 4;
  double elapsedBeatLimit = std::numeric_limits<double>::infinity();
  std::vector<TestTrack> tracks = {};
};

std::vector<uint8_t> encodeInstrumentFile(const std::vector<TestSample>& samples);
std::vector<uint8_t> encodeSchedule(const TestSchedule& schedule);

}  // namespace laras::test
