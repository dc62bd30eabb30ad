#include "Schedule.h"

#include <algorithm>

#include "ByteReader.h"
#include "Constants.h"

namespace laras {
namespace {

constexpr std::string_view kScheduleMagic = "LRSC";
constexpr uint32_t kScheduleVersion = 1;
constexpr double kMaxBeat = 1e6;
constexpr double kMinLoopBeatCount = 1.0 / 64;

/** Returns false for NaN. */
bool isInRange(double value, double minimum, double maximum) {
  return value >= minimum && value <= maximum;
}

bool hasEarlierBeat(const ScheduleEvent& first, const ScheduleEvent& second) {
  return first.beat < second.beat;
}

bool readTiming(ByteReader& reader, Schedule& schedule) {
  schedule.tempo = reader.readNumber<double>();
  schedule.startBeat = reader.readNumber<double>();
  schedule.loopStartBeat = reader.readNumber<double>();
  schedule.loopEndBeat = reader.readNumber<double>();
  schedule.elapsedBeatLimit = reader.readNumber<double>();
  return isInRange(schedule.tempo, kMinTempo, kMaxTempo) &&
         isInRange(schedule.startBeat, -kMaxBeat, kMaxBeat) &&
         isInRange(schedule.loopStartBeat, -kMaxBeat, kMaxBeat) &&
         isInRange(schedule.loopEndBeat, schedule.loopStartBeat + kMinLoopBeatCount, kMaxBeat) &&
         schedule.elapsedBeatLimit >= 0;
}

std::vector<const SampleSlot*> readSampleTable(ByteReader& reader, SampleBank& bank) {
  const uint32_t sampleCount = reader.readNumber<uint32_t>();
  std::vector<const SampleSlot*> slots;
  while (slots.size() < sampleCount && !reader.hasFailed()) {
    slots.push_back(&bank.getSlot(reader.readString()));
  }
  return slots;
}

/** Merges one track's events into `events`. */
bool readEvents(ByteReader& reader, SampleBank& bank, uint8_t trackIndex,
                std::vector<ScheduleEvent>& events) {
  const std::vector<const SampleSlot*> slots = readSampleTable(reader, bank);
  const uint32_t eventCount = reader.readNumber<uint32_t>();
  std::vector<ScheduleEvent> trackEvents;
  double previousBeat = -kMaxBeat;
  for (uint32_t index = 0; index < eventCount; index++) {
    const double beat = reader.readNumber<double>();
    const float gain = reader.readNumber<float>();
    const uint16_t sampleIndex = reader.readNumber<uint16_t>();
    const auto damping = reader.readNumber<Damping>();
    if (reader.hasFailed() || !isInRange(beat, previousBeat, kMaxBeat) || !isInRange(gain, 0, 1) ||
        sampleIndex >= slots.size() || damping > Damping::kTrack) {
      return false;
    }
    trackEvents.push_back({beat, slots[sampleIndex], gain, damping, trackIndex});
    previousBeat = beat;
  }
  std::vector<ScheduleEvent> mergedEvents(events.size() + trackEvents.size());
  std::merge(events.begin(), events.end(), trackEvents.begin(), trackEvents.end(),
             mergedEvents.begin(), hasEarlierBeat);
  events = std::move(mergedEvents);
  return true;
}

bool readTrack(ByteReader& reader, SampleBank& bank, Schedule& schedule) {
  ScheduleTrack track;
  track.id = reader.readString();
  track.instrument = reader.readString();
  track.gain = reader.readNumber<float>();
  track.pan = reader.readNumber<float>();
  const bool isDuplicate = std::any_of(schedule.tracks.begin(), schedule.tracks.end(),
                                       [&](const auto& other) { return other.id == track.id; });
  if (isDuplicate || !isInRange(track.gain, 0, 1) || !isInRange(track.pan, -1, 1)) {
    return false;
  }
  const auto trackIndex = static_cast<uint8_t>(schedule.tracks.size());
  schedule.tracks.push_back(std::move(track));
  return readEvents(reader, bank, trackIndex, schedule.events);
}

}  // namespace

std::shared_ptr<const Schedule> decodeSchedule(std::span<const uint8_t> bytes, SampleBank& bank) {
  ByteReader reader(bytes);
  auto schedule = std::make_shared<Schedule>();
  if (reader.readText(kScheduleMagic.size()) != kScheduleMagic ||
      reader.readNumber<uint32_t>() != kScheduleVersion || !readTiming(reader, *schedule)) {
    return nullptr;
  }
  const uint32_t trackCount = reader.readNumber<uint32_t>();
  if (trackCount > kMaxTrackCount) {
    return nullptr;
  }
  for (uint32_t index = 0; index < trackCount; index++) {
    if (!readTrack(reader, bank, *schedule)) {
      return nullptr;
    }
  }
  if (reader.hasFailed() || reader.getRemainingByteCount() > 0) {
    return nullptr;
  }
  return schedule;
}

}  // namespace laras
