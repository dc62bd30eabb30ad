#pragma once

#include <gtest/gtest.h>

#include <algorithm>
#include <cmath>
#include <random>
#include <vector>

#include "Processor.h"
#include "TestFiles.h"
#include "TestSignals.h"

namespace laras::test {

inline constexpr uint8_t kMappedNote = 60;

struct TestProgram {
  SyncSettings sync = {.isEnabled = true};
  /** Irregular, so that a start on any step but step 0 shows. */
  TestSchedule schedule = {.tempo = 60, .loopEndBeat = 8, .tracks = {{.events = {{0}, {1}, {3}}}}};
};

/** Writes the layout of src/modules/plugin/program.ts, with kMappedNote as the only note. */
inline std::vector<uint8_t> encodeProgram(const TestProgram& program) {
  std::vector<uint8_t> bytes = {1, program.sync.isEnabled,
                                static_cast<uint8_t>(program.sync.countInBarCount),
                                program.sync.isStartLocked};
  const auto appendNumber = [&](auto value) {
    const auto* first = reinterpret_cast<const uint8_t*>(&value);
    bytes.insert(bytes.end(), first, first + sizeof value);
  };
  appendNumber(1.0f);
  appendNumber(-1.0f);
  for (int note = 0; note < kMidiNoteCount; note++) {
    const std::string sampleId = note == kMappedNote ? "impulse" : "";
    appendNumber(static_cast<uint32_t>(sampleId.size()));
    bytes.insert(bytes.end(), sampleId.begin(), sampleId.end());
  }
  const std::vector<uint8_t> schedule = encodeSchedule(program.schedule);
  bytes.insert(bytes.end(), schedule.begin(), schedule.end());
  return bytes;
}

struct StreamFormat {
  double sampleRate = 44100;
  int blockFrameCount = 128;
};

/** One processor, a transport that tests change between calls, and a recording of the output. */
class ScriptedHost {
 public:
  explicit ScriptedHost(StreamFormat format = {},
                        std::shared_ptr<SampleBank> bank = createTestBank())
      : processor(std::move(bank), [this](const auto& names) { requestedInstruments = names; }),
        format_(format) {
    processor.prepareStream(format.sampleRate);
  }

  void loadProgram(const TestProgram& program = {}) {
    ASSERT_TRUE(
        processor.setPatch("document", encodeProgram(program), processor.getStatus().restoreCount));
  }

  void startPlaying(double beatPosition) {
    transport.isMoving = true;
    transport.beatPosition = beatPosition;
  }

  void startRecording(double beatPosition) {
    startPlaying(beatPosition);
    transport.isRecording = true;
  }

  void stopTransport() {
    transport.isMoving = false;
    transport.isRecording = false;
  }

  void renderBlock(int frameCount) {
    HostTransport reported = transport;
    reported.beatPosition += std::uniform_real_distribution(-1.0, 1.0)(random_) * jitterBeats;
    right_.resize(frameCount);
    left.resize(left.size() + frameCount);
    processor.renderBlock({&left[left.size() - frameCount], right_.data()}, frameCount,
                          hasTransport ? std::optional(reported) : std::nullopt);
    if (transport.isMoving) {
      transport.beatPosition += frameCount / getFramesPerBeat();
    }
  }

  /** Renders exactly `beatCount` beats at the host's tempo: the last block may be short. */
  void renderBeats(double beatCount) {
    const int frameCount = static_cast<int>(std::round(beatCount * getFramesPerBeat()));
    for (int offset = 0; offset < frameCount; offset += format_.blockFrameCount) {
      renderBlock(std::min(format_.blockFrameCount, frameCount - offset));
    }
  }

  /** Renders whole blocks, and stops before the one that contains `beatPosition`. */
  void renderBlocksBefore(double beatPosition) {
    while (transport.beatPosition + format_.blockFrameCount / getFramesPerBeat() < beatPosition) {
      renderBlock(format_.blockFrameCount);
    }
  }

  /** Asserts on the recorded impulses, whose times count from the first recorded frame. */
  void expectImpulses(const std::vector<double>& expectedSeconds,
                      double toleranceFrames = 1) const {
    const std::vector<int> frames = findImpulses(left);
    ASSERT_EQ(frames.size(), expectedSeconds.size());
    for (size_t index = 0; index < frames.size(); index++) {
      EXPECT_NEAR(frames[index], expectedSeconds[index] * format_.sampleRate, toleranceFrames)
          << "impulse " << index;
    }
  }

  double getFramesPerBeat() const { return format_.sampleRate * 60 / transport.tempo; }

  std::vector<std::string> requestedInstruments;
  Processor processor;
  /** 120 BPM in 4/4 by default: a beat is 0.5 s. */
  HostTransport transport;
  bool hasTransport = true;
  double jitterBeats = 0;
  std::vector<float> left;

 private:
  const StreamFormat format_;
  std::vector<float> right_;
  std::minstd_rand random_;
};

}  // namespace laras::test
