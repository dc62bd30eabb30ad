#include <cmath>

#include "EngineFixture.h"

namespace laras::test {
namespace {

using ScheduleTest = EngineFixture;

TEST_F(ScheduleTest, MergesTracksInBeatOrder) {
  const auto schedule =
      decode({.tracks = {{.id = "a", .events = {{0}, {2}}}, {.id = "b", .events = {{1}, {3}}}}});

  std::vector<int> trackIndices;
  for (const ScheduleEvent& event : schedule->events) {
    trackIndices.push_back(event.trackIndex);
  }
  EXPECT_EQ(trackIndices, (std::vector{0, 1, 0, 1}));
}

TEST_F(ScheduleTest, RefusesEveryTruncation) {
  const auto bytes = encodeSchedule(createPulse());
  for (size_t byteCount = 0; byteCount < bytes.size(); byteCount++) {
    EXPECT_EQ(decodeSchedule(std::span(bytes).first(byteCount), *bank), nullptr) << byteCount;
  }
}

TEST_F(ScheduleTest, RefusesTrailingBytes) {
  auto bytes = encodeSchedule(createPulse());
  bytes.push_back(0);

  EXPECT_EQ(decodeSchedule(bytes, *bank), nullptr);
}

TEST_F(ScheduleTest, RefusesANewerVersion) {
  auto bytes = encodeSchedule(createPulse());
  bytes[4] = 2;

  EXPECT_EQ(decodeSchedule(bytes, *bank), nullptr);
}

TEST_F(ScheduleTest, RefusesInvalidTiming) {
  EXPECT_EQ(decode({.tempo = 0}), nullptr);
  EXPECT_EQ(decode({.tempo = NAN}), nullptr);
  EXPECT_EQ(decode({.startBeat = INFINITY}), nullptr);
  EXPECT_EQ(decode({.loopStartBeat = 4, .loopEndBeat = 4}), nullptr);
  EXPECT_EQ(decode({.elapsedBeatLimit = -1}), nullptr);
}

TEST_F(ScheduleTest, RefusesInvalidTracks) {
  EXPECT_EQ(decode({.tracks = {{.gain = 2}}}), nullptr);
  EXPECT_EQ(decode({.tracks = {{.pan = NAN}}}), nullptr);
  EXPECT_EQ(decode({.tracks = {{.id = "same"}, {.id = "same"}}}), nullptr);
}

TEST_F(ScheduleTest, RefusesInvalidEvents) {
  EXPECT_EQ(decode(createLoop({{2}, {1}})), nullptr);
  EXPECT_EQ(decode(createLoop({{.gain = -1}})), nullptr);
  EXPECT_EQ(decode(createLoop({{.damping = static_cast<Damping>(3)}})), nullptr);
}

TEST_F(ScheduleTest, RefusesTooManyTracks) {
  TestSchedule schedule;
  for (int index = 0; index <= kMaxTrackCount; index++) {
    schedule.tracks.push_back({.id = std::to_string(index)});
  }

  EXPECT_EQ(decode(schedule), nullptr);
}

TEST_F(ScheduleTest, RefusesOrSafelyPlaysEveryFlippedBit) {
  const auto bytes = encodeSchedule(createPulse());
  for (size_t bitIndex = 0; bitIndex < 8 * bytes.size(); bitIndex++) {
    auto damagedBytes = bytes;
    damagedBytes[bitIndex / 8] ^= 1 << (bitIndex % 8);
    if (const auto schedule = decodeSchedule(damagedBytes, *bank)) {
      engine.startPlayback(schedule);
      renderFrames(256);
    }
  }
  EXPECT_LE(measurePeak(left), 1);
}

}  // namespace
}  // namespace laras::test
