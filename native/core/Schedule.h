#pragma once

#include <cstdint>
#include <limits>
#include <memory>
#include <span>
#include <string>
#include <string_view>
#include <vector>

#include "SampleBank.h"

// These types mirror src/modules/playback/schedule.ts, which documents each field.

namespace laras {

enum class Damping : uint8_t { kNone, kSample, kTrack };

struct ScheduleEvent {
  double beat = 0;
  const SampleSlot* slot = nullptr;
  float gain = 1;
  Damping damping = Damping::kNone;
  uint8_t trackIndex = 0;
};

struct ScheduleTrack {
  std::string id;
  std::string instrument;
  float gain = 1;
  float pan = 0;
};

struct Schedule {
  double tempo = 120;
  double startBeat = 0;
  double loopStartBeat = 0;
  double loopEndBeat = 1;
  double elapsedBeatLimit = std::numeric_limits<double>::infinity();
  std::vector<ScheduleTrack> tracks;
  /** The events of all tracks, in ascending beat order. */
  std::vector<ScheduleEvent> events;
};

/**
 * Decodes the output of src/modules/playback/encodeSchedule.ts. Returns nullptr if `bytes` is
 * truncated, has another version or holds a value out of range. The result refers to slots of
 * `bank`, which must outlive it; its instruments may be loaded later. Not for the render thread.
 */
std::shared_ptr<const Schedule> decodeSchedule(std::span<const uint8_t> bytes, SampleBank& bank);

}  // namespace laras
