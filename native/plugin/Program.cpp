#include "Program.h"

#include <set>

#include "ByteReader.h"

namespace laras {
namespace {

constexpr uint8_t kProgramVersion = 1;

}  // namespace

std::shared_ptr<const Program> decodeProgram(std::span<const uint8_t> bytes, SampleBank& bank) {
  ByteReader reader(bytes);
  if (reader.readNumber<uint8_t>() != kProgramVersion) {
    return nullptr;
  }
  const auto program = std::make_shared<Program>();
  program->sync.isEnabled = reader.readNumber<uint8_t>() != 0;
  program->sync.countInBarCount = reader.readNumber<uint8_t>();
  program->sync.isStartLocked = reader.readNumber<uint8_t>() != 0;
  program->noteGain = reader.readNumber<float>();
  program->notePan = reader.readNumber<float>();
  for (const SampleSlot*& slot : program->slotsByNote) {
    const std::string_view sampleId = reader.readString();
    slot = sampleId.empty() ? nullptr : &bank.getSlot(sampleId);
  }
  program->schedule = decodeSchedule(reader.readBytes(reader.getRemainingByteCount()), bank);
  if (reader.hasFailed() || !program->schedule) {
    return nullptr;
  }

  std::set<std::string> instruments;
  for (const ScheduleTrack& track : program->schedule->tracks) {
    instruments.insert(track.instrument);
  }
  program->instruments.assign(instruments.begin(), instruments.end());
  return program;
}

}  // namespace laras
