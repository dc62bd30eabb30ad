#include "../ProcessorRegistry.h"

#include <gtest/gtest.h>

#include <array>
#include <thread>

#include "../../plugin/tests/ScriptedHost.h"

namespace laras::test {
namespace {

bool mapImpulseInstrument(SampleBank& bank, const std::string& instrument) {
  return bank.addInstrument(instrument, encodeInstrumentFile({{"impulse", {1 << 14}}}));
}

std::vector<uint8_t> createSavedState() {
  ScriptedHost host;
  host.loadProgram();
  return host.processor.getState();
}

TEST(ProcessorRegistryTest, FindsEachProcessorByItsId) {
  const InstrumentLoader loader(mapImpulseInstrument);
  const RegisteredProcessor first = createProcessor(loader);
  const RegisteredProcessor second = createProcessor(loader);

  EXPECT_EQ(findProcessor(first.instanceId), first.processor);
  EXPECT_EQ(findProcessor(second.instanceId), second.processor);
}

TEST(ProcessorRegistryTest, NeverResolvesTheIdOfAReleasedProcessor) {
  const InstrumentLoader loader(mapImpulseInstrument);
  const int releasedId = createProcessor(loader).instanceId;
  const RegisteredProcessor successor = createProcessor(loader);

  EXPECT_EQ(findProcessor(releasedId), nullptr);
}

TEST(ProcessorRegistryTest, SoundsInTheFirstBlockAfterARestore) {
  const auto processor = createProcessor(InstrumentLoader(mapImpulseInstrument)).processor;
  std::vector<float> left(512);
  std::vector<float> right(512);
  processor->prepareStream(kBankSampleRate);

  processor->setState(createSavedState());
  processor->renderBlock({left.data(), right.data()}, 512,
                         HostTransport{.isMoving = true, .isRecording = true});

  EXPECT_EQ(findImpulses(left), std::vector{0});
}

TEST(ProcessorRegistryTest, MapsAnInstrumentOnceForAllProcessors) {
  int mapCount = 0;
  const InstrumentLoader loader([&](SampleBank& bank, const std::string& instrument) {
    mapCount++;
    return mapImpulseInstrument(bank, instrument);
  });

  createProcessor(loader).processor->setState(createSavedState());
  createProcessor(loader).processor->setState(createSavedState());

  EXPECT_EQ(mapCount, 1);
}

TEST(ProcessorRegistryTest, ReportsAMissingInstrumentInTheStatus) {
  const InstrumentLoader loader([](SampleBank&, const std::string&) { return false; });
  const auto processor = createProcessor(loader).processor;

  processor->setState(createSavedState());

  EXPECT_FALSE(processor->getStatus().areInstrumentsLoaded);
}

TEST(ProcessorRegistryTest, RegistersProcessorsFromSeveralThreads) {
  const InstrumentLoader loader(mapImpulseInstrument);
  const auto registerProcessors = [&] {
    for (int index = 0; index < 20; index++) {
      const RegisteredProcessor registered = createProcessor(loader);
      EXPECT_EQ(findProcessor(registered.instanceId), registered.processor);
    }
  };

  const std::array threads = {std::jthread(registerProcessors), std::jthread(registerProcessors)};
}

}  // namespace
}  // namespace laras::test
