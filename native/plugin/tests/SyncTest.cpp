#include "ScriptedHost.h"

namespace laras::test {
namespace {

class SyncTest : public testing::TestWithParam<StreamFormat> {
 protected:
  SyncTest() { host.loadProgram(); }

  ScriptedHost host{GetParam()};
};

INSTANTIATE_TEST_SUITE_P(Formats, SyncTest,
                         testing::Values(StreamFormat{22050, 1}, StreamFormat{22050, 4096},
                                         StreamFormat{44100, 128}, StreamFormat{48000, 37},
                                         StreamFormat{48000, 1024}, StreamFormat{96000, 4096}),
                         [](const auto& info) {
                           return std::to_string(static_cast<int>(info.param.sampleRate)) + "Hz" +
                                  std::to_string(info.param.blockFrameCount);
                         });

TEST_P(SyncTest, Acceptance12StartsAfterACountInOfNegativeBeats) {
  host.startRecording(-4);
  host.renderBeats(8);

  host.expectImpulses({2, 2.5, 3.5});
}

TEST_P(SyncTest, Acceptance12StartsAtBar2AfterACountInThatMovesWithoutRecording) {
  host.startPlaying(0);
  host.renderBlocksBefore(4);
  host.transport.isRecording = true;
  host.renderBeats(4);

  host.expectImpulses({2, 2.5, 3.5});
}

TEST_P(SyncTest, Acceptance12StartsAtBar2AfterAnUnreportedCountIn) {
  host.loadProgram({.sync = {.isEnabled = true, .countInBarCount = 1}});
  host.startRecording(0);
  host.renderBeats(8);

  host.expectImpulses({2, 2.5, 3.5});
}

TEST_P(SyncTest, ARecordingFlagOneBlockLateDelaysOnlyStep0) {
  host.startPlaying(0);
  host.renderBlocksBefore(4);
  host.renderBlock(GetParam().blockFrameCount);
  const double flagSeconds = static_cast<double>(host.left.size()) / GetParam().sampleRate;
  host.transport.isRecording = true;
  host.renderBeats(3.5);

  host.expectImpulses({flagSeconds, 2.5, 3.5});
}

TEST_P(SyncTest, FollowsATempoChange) {
  host.startRecording(-1);
  host.renderBeats(1.5);
  host.transport.tempo = 240;
  host.renderBeats(3);

  host.expectImpulses({0.5, 0.875, 1.375}, 1.5);
}

TEST_P(SyncTest, FollowsTheHostsLoop) {
  host.startRecording(-1);
  host.renderBeats(3);
  host.transport.beatPosition = 0;
  host.renderBeats(1.5);

  host.expectImpulses({0.5, 1, 1.5, 2});
}

TEST_P(SyncTest, FollowsAJumpIntoALaterPassOfThePiece) {
  host.startRecording(-1);
  host.renderBeats(1.5);
  host.transport.beatPosition = 18;
  host.renderBeats(2);

  host.expectImpulses({0.5, 1.25}, 1.5);
}

TEST_P(SyncTest, StopsWithTheHost) {
  host.startRecording(-1);
  host.renderBeats(1.5);
  host.stopTransport();
  host.renderBeats(3);

  host.expectImpulses({0.5});
}

TEST_P(SyncTest, AJitteringPositionDropsAndDoublesNoNote) {
  host.jitterBeats = 0.002;
  host.startRecording(-1);
  host.renderBeats(5);

  host.expectImpulses({0.5, 1, 2}, host.jitterBeats * host.getFramesPerBeat() + 1);
}

TEST_P(SyncTest, ArmedButStoppedIsNotRecording) {
  host.transport.isRecording = true;
  host.renderBeats(2);

  host.expectImpulses({});
  EXPECT_EQ(host.processor.getStatus().startBar, 0);
}

TEST_P(SyncTest, GongOnTheDownbeatPlaysTheLastBeatFirst) {
  TestProgram program;
  program.schedule.startBeat = 7;
  program.schedule.tracks[0].events.push_back({7});
  host.loadProgram(program);
  host.startRecording(-1);
  host.renderBeats(4);

  host.expectImpulses({0.5, 1, 1.5});
}

TEST_P(SyncTest, AMixdownOfTheReopenedProjectMatchesTheTake) {
  ScriptedHost recordingHost;
  recordingHost.loadProgram({.sync = {.isEnabled = true, .countInBarCount = 1}});
  recordingHost.startRecording(0);
  recordingHost.renderBeats(1);

  ASSERT_TRUE(host.processor.setState(recordingHost.processor.getState()));
  host.startPlaying(0);
  host.renderBeats(8);

  host.expectImpulses({2, 2.5, 3.5});
}

TEST_P(SyncTest, PreviewPlaysAtThePiecesTempoWithoutATransport) {
  host.hasTransport = false;
  host.processor.startPreview();
  host.renderBeats(3);

  host.expectImpulses({0, 1});
}

TEST_P(SyncTest, AMidiNoteSoundsAtItsFrameOffset) {
  const int frameOffset = GetParam().blockFrameCount / 2;
  host.renderBeats(1);
  host.processor.addMidiMessage(std::array<uint8_t, 3>{0x90, kMappedNote, 127}, frameOffset);
  host.renderBeats(1);

  host.expectImpulses({0.5 + frameOffset / GetParam().sampleRate});
}

TEST_P(SyncTest, TwoInstancesShareABankAndKeepTheirOwnStarts) {
  const auto bank = createTestBank();
  ScriptedHost first(GetParam(), bank);
  ScriptedHost second(GetParam(), bank);
  first.loadProgram();
  second.loadProgram();
  first.startRecording(-1);
  second.startRecording(2);
  for (int beat = 0; beat < 4; beat++) {
    first.renderBeats(1);
    second.renderBeats(1);
  }

  first.expectImpulses({0.5, 1});
  second.expectImpulses({1, 1.5});
}

}  // namespace
}  // namespace laras::test
