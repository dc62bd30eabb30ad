#include "ScriptedHost.h"

namespace laras::test {
namespace {

constexpr uint32_t kMidi1NoteOn = 0x2090007F | kMappedNote << 8;
constexpr uint32_t kMidi2NoteOn = 0x40900000 | kMappedNote << 8;

class MidiTest : public testing::Test {
 protected:
  MidiTest() { host.loadProgram(); }

  void renderMessage(std::vector<uint8_t> bytes) {
    host.processor.addMidiMessage(bytes, 0);
    host.renderBlock(4096);
  }

  void renderPackets(std::vector<uint32_t> words) {
    host.processor.addMidiPackets(words, 0);
    host.renderBlock(4096);
  }

  ScriptedHost host;
};

TEST_F(MidiTest, VelocityScalesTheLevelOnAnyChannel) {
  renderMessage({0x9A, kMappedNote, 64});

  EXPECT_NEAR(measurePeak(host.left), kImpulseLevel * 64 / 127, 1e-3);
}

TEST_F(MidiTest, AnUnmappedNoteIsSilent) {
  renderMessage({0x90, kMappedNote + 1, 127});

  EXPECT_EQ(measurePeak(host.left), 0);
}

TEST_F(MidiTest, OtherMessagesAreSilent) {
  renderMessage({0x80, kMappedNote, 127});
  renderMessage({0x90, kMappedNote, 0});
  renderMessage({0xB0, kMappedNote, 127});
  renderMessage({0x90, kMappedNote});
  renderMessage({});

  EXPECT_EQ(measurePeak(host.left), 0);
}

TEST_F(MidiTest, PlaysAMidi1Packet) {
  renderPackets({kMidi1NoteOn});

  host.expectImpulses({0});
}

TEST_F(MidiTest, PlaysAMidi2PacketAtIts16BitVelocity) {
  renderPackets({kMidi2NoteOn, 0x80000000});

  EXPECT_NEAR(measurePeak(host.left), kImpulseLevel / 2, 1e-3);
}

TEST_F(MidiTest, JrTimestampsAddUp) {
  constexpr uint32_t kDelayOf20Ms = 0x00200000 | 625;
  renderPackets({kDelayOf20Ms, kMidi1NoteOn, kDelayOf20Ms, kMidi1NoteOn});

  host.expectImpulses({0.02, 0.04});
}

TEST_F(MidiTest, ThePayloadOfAnotherPacketIsNotANote) {
  renderPackets({0x50000000, kMidi1NoteOn, kMidi1NoteOn, kMidi1NoteOn});

  EXPECT_EQ(measurePeak(host.left), 0);
}

TEST_F(MidiTest, ATruncatedPacketIsSilent) {
  renderPackets({kMidi2NoteOn});

  EXPECT_EQ(measurePeak(host.left), 0);
}

}  // namespace
}  // namespace laras::test
