#include "TestFiles.h"

#include "Constants.h"

namespace laras::test {
namespace {

struct ByteWriter {
  template <typename Value>
  void writeNumber(Value value) {
    writeText({reinterpret_cast<const char*>(&value), sizeof value});
  }

  void writeText(std::string_view text) { bytes.insert(bytes.end(), text.begin(), text.end()); }

  void writeString(std::string_view text) {
    writeNumber<uint32_t>(text.size());
    writeText(text);
  }

  std::vector<uint8_t> bytes;
};

/** Gives each event an entry of its own in the track's sample table. */
void writeTrack(ByteWriter& writer, const TestTrack& track) {
  writer.writeString(track.id);
  writer.writeString(track.instrument);
  writer.writeNumber(track.gain);
  writer.writeNumber(track.pan);
  writer.writeNumber<uint32_t>(track.events.size());
  for (const TestEvent& event : track.events) {
    writer.writeString(event.sampleId);
  }
  writer.writeNumber<uint32_t>(track.events.size());
  uint16_t sampleIndex = 0;
  for (const TestEvent& event : track.events) {
    writer.writeNumber(event.beat);
    writer.writeNumber(event.gain);
    writer.writeNumber(sampleIndex++);
    writer.writeNumber(event.damping);
  }
}

}  // namespace

std::vector<uint8_t> encodeInstrumentFile(const std::vector<TestSample>& samples) {
  ByteWriter writer;
  writer.writeText("LRSB");
  writer.writeNumber<uint32_t>(1);
  writer.writeNumber<uint32_t>(kBankSampleRate);
  writer.writeNumber<uint32_t>(samples.size());
  size_t byteOffset = 16 + 64 * samples.size();
  for (const TestSample& sample : samples) {
    writer.writeText(sample.id + std::string(52 - sample.id.size(), '\0'));
    writer.writeNumber<uint32_t>(byteOffset);
    writer.writeNumber<uint32_t>(sample.frames.size());
    writer.writeNumber<uint32_t>(sample.isExemptFromStealing);
    byteOffset += 2 * sample.frames.size();
  }
  for (const TestSample& sample : samples) {
    writer.writeText(
        {reinterpret_cast<const char*>(sample.frames.data()), 2 * sample.frames.size()});
  }
  return writer.bytes;
}

std::vector<uint8_t> encodeSchedule(const TestSchedule& schedule) {
  ByteWriter writer;
  writer.writeText("LRSC");
  writer.writeNumber<uint32_t>(1);
  writer.writeNumber(schedule.tempo);
  writer.writeNumber(schedule.startBeat);
  writer.writeNumber(schedule.loopStartBeat);
  writer.writeNumber(schedule.loopEndBeat);
  writer.writeNumber(schedule.elapsedBeatLimit);
  writer.writeNumber<uint32_t>(schedule.tracks.size());
  for (const TestTrack& track : schedule.tracks) {
    writeTrack(writer, track);
  }
  return writer.bytes;
}

}  // namespace laras::test
