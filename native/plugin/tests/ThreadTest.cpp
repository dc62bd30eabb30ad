#include <thread>

#include "HeapCounter.h"
#include "ScriptedHost.h"

namespace laras::test {
namespace {

TEST(ThreadTest, RenderingNeverAllocatesWhileOtherThreadsEditAndRestore) {
  ScriptedHost host;
  host.loadProgram();
  Processor& processor = host.processor;
  std::atomic<bool> isEditing = true;
  std::thread editor([&] {
    for (int index = 0; index < 200; index++) {
      host.loadProgram();
      processor.startPreview();
      processor.getClock();
      processor.setState(processor.getState());
    }
    isEditing = false;
  });

  std::array<float, 256> frames;
  const int countBefore = getHeapOperationCount();
  for (int index = 0; isEditing; index++) {
    processor.addMidiMessage(std::array<uint8_t, 3>{0x90, kMappedNote, 100}, 5);
    processor.renderBlock(
        {&frames[0], &frames[1], 2}, 128,
        HostTransport{
            .isMoving = index % 7 > 1, .isRecording = true, .beatPosition = index * 0.01});
  }
  const int renderOperationCount = getHeapOperationCount() - countBefore;
  editor.join();

  EXPECT_EQ(renderOperationCount, 0);
}

}  // namespace
}  // namespace laras::test
