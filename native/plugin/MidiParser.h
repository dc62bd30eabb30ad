#pragma once

#include <cstdint>
#include <optional>
#include <span>

namespace laras {

/** A note-on from any channel. Note-offs are ignored: a struck key rings until it decays. */
struct MidiNoteOn {
  /** 0 to 127. */
  int note = 0;
  /** 0 to 1. */
  float velocity = 1;
  /** The sum of the JR timestamps that precede it. */
  double delaySeconds = 0;
};

/** Returns nullopt unless `bytes` is a MIDI 1.0 note-on with a velocity above 0. */
std::optional<MidiNoteOn> parseMidiNoteOn(std::span<const uint8_t> bytes);

/** Finds the MIDI 1.0 and 2.0 note-ons in a sequence of Universal MIDI Packets. */
class MidiPacketReader {
 public:
  explicit MidiPacketReader(std::span<const uint32_t> words) : remainingWords_(words) {}

  /** Returns nullopt at the end of the words, or at a truncated packet. */
  std::optional<MidiNoteOn> readNoteOn();

 private:
  std::span<const uint32_t> remainingWords_;
  double delaySeconds_ = 0;
};

}  // namespace laras
