#include "../HostBlock.h"

#include <gtest/gtest.h>

#include <array>
#include <cmath>
#include <limits>

namespace laras::test {
namespace {

TEST(HostBlockTest, CountsAnEventsOffsetFromTheFirstFrame) {
  EXPECT_EQ(getFrameOffset(48'037, 48'000, 128), 37);
}

TEST(HostBlockTest, MovesAnEventBeforeTheBlockToTheFirstFrame) {
  EXPECT_EQ(getFrameOffset(std::numeric_limits<int64_t>::min(), 48'000, 128), 0);
}

TEST(HostBlockTest, MovesAnEventAfterTheBlockToTheLastFrame) {
  EXPECT_EQ(getFrameOffset(std::numeric_limits<int64_t>::max(), 48'000, 128), 127);
}

TEST(HostBlockTest, UsesTheFirstFrameIfTheBlockHasNoValidTime) {
  EXPECT_EQ(getFrameOffset(37, std::nan(""), 128), 0);
}

TEST(HostBlockTest, DropsAnIncompleteMidiWord) {
  const std::array<uint32_t, 4> words = {};

  EXPECT_EQ(getMidiWords(words.data(), 11, sizeof words).size(), 2u);
}

TEST(HostBlockTest, LimitsMidiWordsToTheCapacity) {
  const std::array<uint32_t, 4> words = {};

  EXPECT_EQ(getMidiWords(words.data(), 0xFFFF'FFFF, sizeof words).size(), words.size());
}

}  // namespace
}  // namespace laras::test
