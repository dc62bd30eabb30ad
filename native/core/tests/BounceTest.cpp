#include <cstring>
#include <filesystem>

#include "Bounce.h"
#include "EngineFixture.h"
#include "TemporaryDirectory.h"
#include "WavHeader.h"
#include "io/FileBounce.h"

namespace laras::test {
namespace {

using Code = FileBounceResult::Code;

constexpr int kFrameCount = 3 * kBankSampleRate;
constexpr float kMinusOneDecibel = 0.891 * 32768;

struct MemorySink final : ByteSink {
  bool writeBytes(std::span<const uint8_t> newBytes) override {
    bytes.insert(bytes.end(), newBytes.begin(), newBytes.end());
    largestWriteByteCount = std::max(largestWriteByteCount, newBytes.size());
    return true;
  }

  /** Returns interleaved frames, in PCM units. */
  std::vector<float> getValues() const {
    std::vector<int16_t> pcm((bytes.size() - sizeof(WavHeader)) / 2);
    std::memcpy(pcm.data(), &bytes[sizeof(WavHeader)], 2 * pcm.size());
    return {pcm.begin(), pcm.end()};
  }

  std::vector<uint8_t> bytes;
  size_t largestWriteByteCount = 0;
};

class BounceTest : public EngineFixture {
 protected:
  void runBounce(const std::vector<BounceOutput>& outputs) {
    const auto bounce = Bounce::createBounce(settings, outputs);
    while (bounce->renderStep() == Bounce::Status::kRunning) {
    }
  }

  Code bounceToMixAndStem(const std::function<bool(double)>& onProgress = [](double) {
    return true;
  }) {
    return bounceToFiles(settings, {{{"a", "b"}, mixPath}, {{"a"}, stemPath}}, onProgress).code;
  }

  BounceSettings settings = {
      .schedule = decode({.loopEndBeat = 16,
                          .tracks = {{.id = "a", .events = {{0, "constant"}}},
                                     {.id = "b", .events = {{0, "constant"}}}}}),
      .frameCount = kFrameCount,
  };
  MemorySink mix;
  MemorySink stem;
  TemporaryDirectory directory;
  std::string mixPath = directory.getPath("mix.wav");
  std::string stemPath = directory.getPath("stem.wav");
};

TEST_F(BounceTest, PutsThePeakAtMinusOneDecibel) {
  runBounce({{{"a", "b"}, &mix}});

  EXPECT_NEAR(measurePeak(mix.getValues()), kMinusOneDecibel, 1);
}

TEST_F(BounceTest, AnUnwrittenOutputCountsTowardsTheGain) {
  runBounce({{{"a", "b"}, nullptr}, {{"a"}, &stem}});

  EXPECT_NEAR(measurePeak(stem.getValues()), kMinusOneDecibel / 2, 1);
}

TEST_F(BounceTest, StemsSumToTheMixWhileVoicesAreStolen) {
  TestSchedule schedule = {
      .tracks = {{.id = "a", .pan = -0.3}, {.id = "b", .gain = 0.7, .pan = 0.6}}};
  for (int index = 0; index < 160; index++) {
    schedule.tracks[index % 2].events.push_back({index / 41.0, "sine"});
  }
  settings.schedule = decode(schedule);
  MemorySink otherStem;

  runBounce({{{"a", "b"}, &mix}, {{"a"}, &stem}, {{"b"}, &otherStem}});

  auto residual = mix.getValues();
  for (const auto& values : {stem.getValues(), otherStem.getValues()}) {
    std::transform(residual.begin(), residual.end(), values.begin(), residual.begin(),
                   std::minus());
  }
  EXPECT_LE(measurePeak(residual), 1);
}

TEST_F(BounceTest, FadesOnlyTheLastFramesToSilence) {
  settings.fadeFrameCount = 1000;
  runBounce({{{"a"}, &mix}});

  const auto values = mix.getValues();
  EXPECT_NEAR(values[2 * (kFrameCount - 1001)], kMinusOneDecibel, 1);
  EXPECT_NEAR(values[2 * (kFrameCount - 501)], kMinusOneDecibel / 2, 1);
  EXPECT_EQ(values[2 * (kFrameCount - 1)], 0);
}

TEST_F(BounceTest, WritesSilenceForAScheduleWithoutNotes) {
  settings.schedule = decode(createLoop({}));
  runBounce({{{"track"}, &mix}});

  EXPECT_EQ(mix.getValues(), std::vector<float>(2 * kFrameCount));
}

TEST_F(BounceTest, HoldsAtMostASecondOfAudio) {
  runBounce({{{"a"}, &mix}});

  EXPECT_LE(mix.largestWriteByteCount, kBankSampleRate * WavHeader::kBytesPerFrame);
}

TEST_F(BounceTest, RefusesALengthThatWavCannotHold) {
  settings.frameCount = WavHeader::kMaxFrameCount + 1;

  EXPECT_EQ(Bounce::createBounce(settings, {}), nullptr);
}

TEST_F(BounceTest, WritesFilesOfTheExactLength) {
  ASSERT_EQ(bounceToMixAndStem(), Code::kFinished);

  EXPECT_EQ(std::filesystem::file_size(mixPath), 44u + 4 * kFrameCount);
  EXPECT_EQ(std::filesystem::file_size(stemPath), 44u + 4 * kFrameCount);
}

TEST_F(BounceTest, ReportsAscendingProgressUpToOne) {
  std::vector<double> fractions;
  bounceToMixAndStem([&](double fraction) {
    fractions.push_back(fraction);
    return true;
  });

  EXPECT_TRUE(std::is_sorted(fractions.begin(), fractions.end()));
  EXPECT_EQ(fractions.back(), 1);
}

TEST_F(BounceTest, LeavesNoFileWhenCancelled) {
  EXPECT_EQ(bounceToMixAndStem([](double fraction) { return fraction < 0.75; }), Code::kCancelled);
  EXPECT_TRUE(directory.isEmpty());
}

TEST_F(BounceTest, LeavesNoFileWhenTheDiskIsFull) {
  if (!std::filesystem::exists("/dev/full")) {
    GTEST_SKIP() << "This system has no device that reports ENOSPC";
  }
  std::filesystem::create_symlink("/dev/full", stemPath);

  EXPECT_EQ(bounceToMixAndStem(), Code::kNoSpace);
  EXPECT_TRUE(directory.isEmpty());
}

TEST_F(BounceTest, LeavesNoFileWhenAnotherCannotBeCreated) {
  stemPath = directory.getPath("missing/stem.wav");

  EXPECT_EQ(bounceToMixAndStem(), Code::kFailed);
  EXPECT_TRUE(directory.isEmpty());
}

TEST_F(BounceTest, LeavesNoFileWhenATrackIdIsUnknown) {
  settings.schedule = decode(createPulse());

  EXPECT_EQ(bounceToMixAndStem(), Code::kFailed);
  EXPECT_TRUE(directory.isEmpty());
}

}  // namespace
}  // namespace laras::test
