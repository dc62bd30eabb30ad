#include "../CompressedState.h"

#include <gtest/gtest.h>

#include "../../plugin/tests/ScriptedHost.h"

namespace laras::test {
namespace {

constexpr size_t kAapStateByteLimit = (1 << 20) - sizeof(int32_t);

/** 12 tracks of 512 beats at subdivision 4, with two random notes on every step. */
void loadLongestComposition(Processor& processor) {
  std::minstd_rand random;
  TestProgram program = {.schedule = {.loopEndBeat = 512}};
  std::string document;
  for (int trackIndex = 0; trackIndex < 12; trackIndex++) {
    TestTrack track = {.id = std::to_string(trackIndex)};
    for (int stepIndex = 0; stepIndex < 512 * 4; stepIndex++) {
      const std::string degree = std::to_string(1 + random() % 7);
      const std::string octave = std::to_string(random() % 3);
      track.events.push_back({stepIndex / 4.0, degree + octave});
      track.events.push_back({stepIndex / 4.0, octave + degree});
      document += R"({"degree":)" + degree + R"(,"octaveOffset":)" + octave + "},";
    }
    program.schedule.tracks.push_back(track);
  }
  ASSERT_TRUE(processor.setPatch(document, encodeProgram(program), 0));
}

TEST(CompressedStateTest, FitsTheLongestCompositionInAnAapState) {
  ScriptedHost host;
  loadLongestComposition(host.processor);

  ASSERT_GT(host.processor.getState().size(), kAapStateByteLimit);
  EXPECT_LT(getCompressedState(host.processor).size(), kAapStateByteLimit);
}

TEST(CompressedStateTest, RestoresTheLongestComposition) {
  ScriptedHost original;
  ScriptedHost restored;
  loadLongestComposition(original.processor);

  setCompressedState(restored.processor, getCompressedState(original.processor));

  EXPECT_EQ(restored.processor.getDocument(), original.processor.getDocument());
}

TEST(CompressedStateTest, RefusesAndKeepsATruncatedState) {
  ScriptedHost host;
  host.loadProgram();
  std::vector<uint8_t> bytes = getCompressedState(host.processor);
  bytes.pop_back();

  setCompressedState(host.processor, bytes);

  EXPECT_TRUE(host.processor.getStatus().isStateRefused);
  EXPECT_EQ(host.processor.getState(), bytes);
}

}  // namespace
}  // namespace laras::test
