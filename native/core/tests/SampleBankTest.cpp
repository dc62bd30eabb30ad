#include <fcntl.h>
#include <gtest/gtest.h>
#include <unistd.h>

#include "SampleBank.h"
#include "TemporaryDirectory.h"
#include "TestFiles.h"
#include "io/InstrumentFile.h"

namespace laras::test {
namespace {

const std::vector<int16_t> kFrames = {1, -2, 3};
const std::vector<uint8_t> kFileBytes = encodeInstrumentFile({{"note", kFrames}});

std::vector<int16_t> getFrames(SampleBank& bank) {
  const Sample* sample = bank.getSlot("note").getSample();
  return sample ? std::vector(sample->frames.begin(), sample->frames.end())
                : std::vector<int16_t>();
}

TEST(SampleBankTest, FillsASlotThatWasRequestedBeforeLoading) {
  SampleBank bank;
  const SampleSlot& slot = bank.getSlot("note");
  ASSERT_EQ(slot.getSample(), nullptr);

  ASSERT_TRUE(bank.addInstrument("saron", kFileBytes));

  EXPECT_NE(slot.getSample(), nullptr);
}

TEST(SampleBankTest, KeepsTheFirstCopyOfAnInstrument) {
  SampleBank bank;
  ASSERT_TRUE(bank.addInstrument("saron", kFileBytes));

  ASSERT_TRUE(bank.addInstrument("saron", encodeInstrumentFile({{"note", {9}}})));

  EXPECT_EQ(getFrames(bank), kFrames);
}

TEST(SampleBankTest, RefusesEveryTruncation) {
  SampleBank bank;
  for (auto end = kFileBytes.begin(); end != kFileBytes.end(); end++) {
    EXPECT_FALSE(bank.addInstrument("saron", {kFileBytes.begin(), end}));
  }
  EXPECT_FALSE(bank.hasInstrument("saron"));
}

TEST(SampleBankTest, RefusesAnotherMagicVersionOrSampleRate) {
  for (const int byteOffset : {0, 4, 8}) {
    auto bytes = kFileBytes;
    bytes[byteOffset]++;
    EXPECT_FALSE(SampleBank().addInstrument("saron", bytes)) << "byteOffset " << byteOffset;
  }
}

TEST(SampleBankTest, RefusesMisalignedFrames) {
  constexpr int kFirstByteOffsetField = 16 + 52;
  auto bytes = kFileBytes;
  bytes[kFirstByteOffsetField]--;

  EXPECT_FALSE(SampleBank().addInstrument("saron", bytes));
}

TEST(SampleBankTest, MapsAFile) {
  const TemporaryDirectory directory;
  SampleBank bank;

  ASSERT_TRUE(mapInstrumentFile(bank, "saron", directory.writeFile("saron.bank", kFileBytes)));

  EXPECT_EQ(getFrames(bank), kFrames);
}

TEST(SampleBankTest, MapsARegionThatIsNotPageAligned) {
  constexpr int kByteOffset = 70004;
  const TemporaryDirectory directory;
  auto archive = kFileBytes;
  archive.insert(archive.begin(), kByteOffset, 0);
  const int descriptor = open(directory.writeFile("app.apk", archive).c_str(), O_RDONLY);
  SampleBank bank;

  EXPECT_TRUE(mapInstrumentRegion(bank, "saron", descriptor, kByteOffset, kFileBytes.size()));
  close(descriptor);

  EXPECT_EQ(getFrames(bank), kFrames);
}

TEST(SampleBankTest, RefusesAMissingFile) {
  SampleBank bank;

  EXPECT_FALSE(mapInstrumentFile(bank, "saron", TemporaryDirectory().getPath("saron.bank")));
}

}  // namespace
}  // namespace laras::test
