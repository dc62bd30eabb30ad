#include "ScriptedHost.h"

namespace laras::test {
namespace {

class TakeTest : public testing::Test {
 protected:
  TakeTest() { host.loadProgram(); }

  void setCountIn(int barCount) { host.loadProgram({.sync = {true, barCount}}); }
  ProcessorStatus getStatus() { return host.processor.getStatus(); }

  ScriptedHost host;
};

TEST_F(TakeTest, StartsAtOnceOnADownbeatWithoutACountIn) {
  host.startRecording(8);
  host.renderBeats(2);

  host.expectImpulses({0, 0.5});
  EXPECT_EQ(getStatus().startBar, 3);
}

TEST_F(TakeTest, APunchInWaitsForTheNextDownbeat) {
  host.startPlaying(0);
  host.renderBeats(2.5);
  host.transport.isRecording = true;
  host.renderBeats(2);

  host.expectImpulses({2});
}

TEST_F(TakeTest, TheCountInSettingIsIgnoredAfterNegativeBeats) {
  setCountIn(1);
  host.startRecording(-4);
  host.renderBeats(4.5);

  host.expectImpulses({2});
}

TEST_F(TakeTest, TheCountInSettingIsIgnoredAfterMovingWithoutRecording) {
  setCountIn(1);
  host.startPlaying(0);
  host.renderBeats(4);
  host.transport.isRecording = true;
  host.renderBeats(0.5);

  host.expectImpulses({2});
}

TEST_F(TakeTest, AShortPreRollIsNotACountIn) {
  setCountIn(1);
  host.startRecording(-0.1);
  host.renderBeats(4.5);

  host.expectImpulses({2.05});
}

TEST_F(TakeTest, TheCountInFollowsTheTimeSignature) {
  setCountIn(2);
  host.transport.timeSignatureNumerator = 6;
  host.transport.timeSignatureDenominator = 8;
  host.startRecording(0);
  host.renderBeats(6.5);

  host.expectImpulses({3});
  EXPECT_EQ(getStatus().startBar, 3);
}

TEST_F(TakeTest, BarsCountFromTheHostsDownbeat) {
  host.transport.downbeatPosition = 7;
  host.startRecording(9);
  host.renderBeats(2.5);

  host.expectImpulses({1});
}

TEST_F(TakeTest, ASecondTakeMovesTheStart) {
  host.startRecording(0);
  host.renderBeats(0.5);
  host.stopTransport();
  host.renderBeats(0.5);
  host.startRecording(4);
  host.renderBeats(1.5);

  host.expectImpulses({0, 0.5, 1});
}

TEST_F(TakeTest, ALockedStartStaysWhereTheFirstTakePutIt) {
  host.loadProgram({.sync = {.isEnabled = true, .isStartLocked = true}});
  host.startRecording(4);
  host.renderBeats(0.5);
  host.stopTransport();
  host.renderBeats(0.5);
  host.startRecording(6);
  host.renderBeats(1.5);

  host.expectImpulses({0, 1});
  EXPECT_EQ(getStatus().startBar, 2);
}

TEST_F(TakeTest, PlaybackBeforeAnyTakeIsSilent) {
  host.startPlaying(0);
  host.renderBeats(4);

  host.expectImpulses({});
  EXPECT_EQ(getStatus().hostState, HostState::kNotFollowing);
}

TEST_F(TakeTest, RecordingWithSyncOffIsSilent) {
  host.loadProgram({.sync = {.isEnabled = false}});
  host.startRecording(0);
  host.renderBeats(4);

  host.expectImpulses({});
}

TEST_F(TakeTest, AnEditDuringATakeKeepsThePosition) {
  host.startRecording(0);
  host.renderBeats(1.5);
  TestProgram edited;
  edited.schedule.tracks[0].events = {{0}, {1}, {2}};
  host.loadProgram(edited);
  host.renderBeats(2);

  host.expectImpulses({0, 0.5, 1});
}

TEST_F(TakeTest, RecordingEndsThePreview) {
  host.processor.startPreview();
  host.renderBeats(1);
  host.startRecording(-4);
  host.renderBeats(4.5);

  host.expectImpulses({0, 2.5});
  EXPECT_FALSE(getStatus().isPreviewing);
}

TEST_F(TakeTest, PreviewCommandsDoNotDisturbATake) {
  host.startRecording(0);
  host.renderBeats(0.5);
  host.processor.startPreview();
  host.renderBeats(0.25);
  host.processor.stopPreview();
  host.renderBeats(1);

  host.expectImpulses({0, 0.5});
}

TEST_F(TakeTest, TheClockIsStoppedDuringTheCountIn) {
  host.startRecording(-4);
  host.renderBeats(2);

  EXPECT_EQ(getStatus().hostState, HostState::kBeforeStart);
  EXPECT_FALSE(host.processor.getClock().isPlaying);
}

TEST_F(TakeTest, TheClockGivesThePositionInThePiece) {
  host.startRecording(4);
  host.renderBeats(2);

  EXPECT_NEAR(host.processor.getClock().positionBeats, 2, 1e-6);
}

TEST_F(TakeTest, ReportsAHostWithoutTransport) {
  host.hasTransport = false;
  host.renderBeats(0.1);

  EXPECT_EQ(getStatus().hostState, HostState::kNoTransport);
}

TEST_F(TakeTest, AnInvalidPositionCountsAsNoTransport) {
  host.startRecording(std::nan(""));
  host.renderBeats(0.1);

  EXPECT_EQ(getStatus().hostState, HostState::kNoTransport);
}

}  // namespace
}  // namespace laras::test
