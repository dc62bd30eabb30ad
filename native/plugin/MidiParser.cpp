#include "MidiParser.h"

#include <array>

namespace laras {
namespace {

constexpr uint32_t kUtilityPacketType = 0x0;
constexpr uint32_t kMidi1PacketType = 0x2;
constexpr uint32_t kMidi2PacketType = 0x4;
constexpr std::array<size_t, 16> kWordCountsByPacketType = {1, 1, 1, 2, 2, 4, 1, 1,
                                                            2, 2, 2, 3, 3, 4, 4, 4};

constexpr uint32_t kNoteOnStatus = 0x9;
constexpr uint32_t kJrTimestampStatus = 0x2;
constexpr double kJrTicksPerSecond = 31250;

uint32_t getPacketType(uint32_t firstWord) {
  return firstWord >> 28;
}

uint32_t getPacketStatus(uint32_t firstWord) {
  return (firstWord >> 20) & 0xF;
}

std::optional<MidiNoteOn> parsePacketNoteOn(std::span<const uint32_t> packet) {
  const uint32_t word = packet[0];
  if (getPacketType(word) == kMidi1PacketType) {
    return parseMidiNoteOn(std::array{static_cast<uint8_t>(word >> 16),
                                      static_cast<uint8_t>(word >> 8), static_cast<uint8_t>(word)});
  }
  if (getPacketType(word) == kMidi2PacketType && getPacketStatus(word) == kNoteOnStatus) {
    return MidiNoteOn{.note = static_cast<int>((word >> 8) & 0x7F),
                      .velocity = static_cast<float>(packet[1] >> 16) / 0xFFFF};
  }
  return std::nullopt;
}

}  // namespace

std::optional<MidiNoteOn> parseMidiNoteOn(std::span<const uint8_t> bytes) {
  if (bytes.size() < 3 || bytes[0] >> 4 != kNoteOnStatus || bytes[2] == 0) {
    return std::nullopt;
  }
  return MidiNoteOn{.note = bytes[1] & 0x7F,
                    .velocity = static_cast<float>(bytes[2] & 0x7F) / 0x7F};
}

std::optional<MidiNoteOn> MidiPacketReader::readNoteOn() {
  while (!remainingWords_.empty()) {
    const uint32_t word = remainingWords_[0];
    const size_t wordCount = kWordCountsByPacketType[getPacketType(word)];
    if (wordCount > remainingWords_.size()) {
      break;
    }
    const auto packet = remainingWords_.first(wordCount);
    remainingWords_ = remainingWords_.subspan(wordCount);

    if (getPacketType(word) == kUtilityPacketType && getPacketStatus(word) == kJrTimestampStatus) {
      delaySeconds_ += (word & 0xFFFF) / kJrTicksPerSecond;
    } else if (auto noteOn = parsePacketNoteOn(packet)) {
      noteOn->delaySeconds = delaySeconds_;
      return noteOn;
    }
  }
  return std::nullopt;
}

}  // namespace laras
