#include "ScriptedHost.h"

namespace laras::test {
namespace {

std::vector<uint8_t> createRecordedState() {
  ScriptedHost host;
  host.loadProgram();
  host.startRecording(4);
  host.renderBeats(0.1);
  return host.processor.getState();
}

class StateTest : public testing::Test {
 protected:
  ScriptedHost host;
  const std::vector<uint8_t> state = createRecordedState();
};

TEST_F(StateTest, ARestoredStateIsSavedUnchanged) {
  ASSERT_TRUE(host.processor.setState(state));

  EXPECT_EQ(host.processor.getState(), state);
  EXPECT_EQ(host.processor.getDocument(), "document");
}

TEST_F(StateTest, RestoringLoadsTheInstruments) {
  host.processor.setState(state);

  EXPECT_EQ(host.requestedInstruments, std::vector<std::string>{"test"});
}

TEST_F(StateTest, ReportsAnInstrumentThatDidNotLoad) {
  ScriptedHost emptyHost({}, std::make_shared<SampleBank>());
  emptyHost.processor.setState(state);

  EXPECT_FALSE(emptyHost.processor.getStatus().areInstrumentsLoaded);
}

TEST_F(StateTest, TheStateOfANewInstanceIsAccepted) {
  EXPECT_TRUE(host.processor.setState(ScriptedHost().processor.getState()));
}

TEST_F(StateTest, EveryTruncationIsRefused) {
  for (size_t byteCount = 0; byteCount < state.size(); byteCount++) {
    EXPECT_FALSE(host.processor.setState(std::span(state).first(byteCount))) << byteCount;
  }
}

TEST_F(StateTest, EveryChangedByteIsRefused) {
  for (size_t index = 0; index < state.size(); index++) {
    std::vector<uint8_t> damaged = state;
    damaged[index] ^= 0x10;
    EXPECT_FALSE(host.processor.setState(damaged)) << index;
  }
}

TEST_F(StateTest, AnIntactStateWithAnInvalidProgramIsRefused) {
  EXPECT_FALSE(host.processor.setState(encodeSavedState({.program = {1, 2, 3}})));
}

TEST_F(StateTest, ARefusedStateSilencesTheInstance) {
  host.loadProgram();
  host.processor.startPreview();
  host.processor.setState(std::span(state).first(40));
  host.processor.addMidiMessage(std::array<uint8_t, 3>{0x90, kMappedNote, 127}, 0);
  host.startRecording(0);
  host.renderBeats(4);

  EXPECT_EQ(measurePeak(host.left), 0);
  EXPECT_TRUE(host.processor.getStatus().isStateRefused);
}

TEST_F(StateTest, ANewerStateIsSavedUnchanged) {
  std::vector<uint8_t> newerState = state;
  newerState[4] = 2;
  host.processor.setState(newerState);

  EXPECT_EQ(host.processor.getState(), newerState);
}

TEST_F(StateTest, APatchReplacesARefusedState) {
  host.processor.setState({});
  host.loadProgram();

  EXPECT_TRUE(ScriptedHost().processor.setState(host.processor.getState()));
}

TEST_F(StateTest, APatchFromBeforeARestoreIsIgnored) {
  const uint32_t restoreCount = host.processor.getStatus().restoreCount;
  host.processor.setState(state);

  EXPECT_FALSE(host.processor.setPatch("outdated", encodeProgram({}), restoreCount));
  EXPECT_EQ(host.processor.getState(), state);
}

TEST_F(StateTest, AnInvalidPatchChangesNothing) {
  host.processor.setState(state);

  EXPECT_FALSE(host.processor.setPatch("invalid", {}, host.processor.getStatus().restoreCount));
  EXPECT_EQ(host.processor.getState(), state);
}

}  // namespace
}  // namespace laras::test
