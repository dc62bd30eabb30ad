#include "../InstrumentLoader.h"

#include <gtest/gtest.h>

#include "TemporaryDirectory.h"
#include "TestInstruments.h"

namespace laras::test {
namespace {

TEST(InstrumentLoaderTest, LoadsAnInstrumentFromADirectory) {
  const TemporaryDirectory directory;
  directory.writeFile("saron.bank", createSineInstrumentFile());
  const InstrumentLoader loader(createDirectoryMapper(directory.getPath()));

  EXPECT_EQ(loader.loadInstruments({"saron"}), std::nullopt);
  EXPECT_NE(loader.getBank()->getSlot("sine").getSample(), nullptr);
}

TEST(InstrumentLoaderTest, NamesAMissingInstrumentAndLoadsTheRest) {
  const InstrumentLoader loader(mapTestInstrument);

  EXPECT_TRUE(loader.loadInstruments({"rebab", "test"}).value_or("").ends_with("rebab"));
  EXPECT_TRUE(loader.getBank()->hasInstrument("test"));
}

TEST(InstrumentLoaderTest, MapsAnInstrumentOnlyOnce) {
  int mapCount = 0;
  const InstrumentLoader loader([&](SampleBank& bank, const std::string& instrument) {
    mapCount++;
    return mapTestInstrument(bank, instrument);
  });

  EXPECT_EQ(loader.loadInstruments({"test", "test"}), std::nullopt);
  EXPECT_EQ(mapCount, 1);
}

}  // namespace
}  // namespace laras::test
