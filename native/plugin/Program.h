#pragma once

#include <array>
#include <cstdint>
#include <memory>
#include <span>
#include <string>
#include <vector>

#include "Schedule.h"

namespace laras {

inline constexpr int kMidiNoteCount = 128;

struct SyncSettings {
  bool isEnabled = false;
  /** The length of the count-in in a host that does not report it. */
  int countInBarCount = 0;
  /** Whether later takes leave the start where it is, as for an overdub of another track. */
  bool isStartLocked = false;
};

/** What an instance plays. The default is silent. See src/modules/plugin/program.ts. */
struct Program {
  SyncSettings sync = {};
  /** nullptr for a note that is silent. */
  std::array<const SampleSlot*, kMidiNoteCount> slotsByNote = {};
  float noteGain = 1;
  float notePan = 0;
  std::shared_ptr<const Schedule> schedule = std::make_shared<Schedule>();
  /** The instruments of the schedule's tracks, each once. */
  std::vector<std::string> instruments = {};
};

/** Decodes the output of encodeProgram. Returns nullptr if `bytes` is invalid. */
std::shared_ptr<const Program> decodeProgram(std::span<const uint8_t> bytes, SampleBank& bank);

}  // namespace laras
