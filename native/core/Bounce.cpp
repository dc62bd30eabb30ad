#include "Bounce.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <optional>

#include "WavHeader.h"

namespace laras {
namespace {

constexpr int64_t kStepFrameCount = 128 * kMaxChunkFrameCount;
/** -1 dBFS. */
constexpr float kTargetPeak = 0.891f;

std::optional<uint32_t> findTrackMask(const Schedule& schedule,
                                      const std::vector<std::string>& trackIds) {
  uint32_t trackMask = 0;
  for (const std::string& trackId : trackIds) {
    const auto track = std::find_if(schedule.tracks.begin(), schedule.tracks.end(),
                                    [&](const auto& other) { return other.id == trackId; });
    if (track == schedule.tracks.end()) {
      return std::nullopt;
    }
    trackMask |= 1u << (track - schedule.tracks.begin());
  }
  return trackMask;
}

/** Keeps one peak per frame index, because a single running maximum does not vectorize. */
void updatePeaks(const MixOutput& mix, int frameCount,
                 std::array<float, kMaxChunkFrameCount>& peaks) {
  for (int index = 0; index < frameCount; index++) {
    const float peak = std::max(std::abs(mix.left[index]), std::abs(mix.right[index]));
    peaks[index] = std::max(peaks[index], peak);
  }
}

/** Rounds to nearest. The offset makes truncation round down, which vectorizes, unlike lround. */
int16_t roundToPcm(float value) {
  return static_cast<int16_t>(static_cast<int>(value + 32768.5f) - 32768);
}

void appendPcm(const MixOutput& mix, int frameCount, float scale, std::vector<int16_t>& pcm) {
  pcm.resize(pcm.size() + 2 * frameCount);
  int16_t* frames = &pcm[pcm.size() - 2 * frameCount];
  for (int index = 0; index < frameCount; index++) {
    frames[2 * index] = roundToPcm(mix.left[index] * scale);
    frames[2 * index + 1] = roundToPcm(mix.right[index] * scale);
  }
}

template <typename Value>
bool writeValues(ByteSink& sink, const Value* values, size_t count) {
  return sink.writeBytes({reinterpret_cast<const uint8_t*>(values), count * sizeof(Value)});
}

}  // namespace

std::unique_ptr<Bounce> Bounce::createBounce(BounceSettings settings,
                                             std::span<const BounceOutput> outputs) {
  if (!settings.schedule || settings.frameCount < 0 || settings.fadeFrameCount < 0 ||
      settings.frameCount > WavHeader::kMaxFrameCount) {
    return nullptr;
  }
  std::unique_ptr<Bounce> bounce(new Bounce(std::move(settings)));
  for (const BounceOutput& output : outputs) {
    const auto trackMask = findTrackMask(*bounce->settings_.schedule, output.trackIds);
    if (!trackMask) {
      return nullptr;
    }
    bounce->mixes_.push_back({.trackMask = *trackMask});
    bounce->sinks_.push_back(output.sink);
  }
  bounce->pcmBuffers_.resize(outputs.size());
  return bounce;
}

Bounce::Bounce(BounceSettings settings) : settings_(std::move(settings)) {
  startPass();
}

Bounce::Status Bounce::renderStep() {
  if (!isMeasuring_) {
    if (!writeStep()) {
      return Status::kWriteFailed;
    }
    return passFrameIndex_ == settings_.frameCount ? Status::kFinished : Status::kRunning;
  }
  measureStep();
  if (passFrameIndex_ < settings_.frameCount) {
    return Status::kRunning;
  }
  isMeasuring_ = false;
  startPass();
  return writeHeaders() ? Status::kRunning : Status::kWriteFailed;
}

double Bounce::getProgress() const {
  const double passFraction =
      settings_.frameCount == 0 ? 1 : static_cast<double>(passFrameIndex_) / settings_.frameCount;
  return (isMeasuring_ ? passFraction : 1 + passFraction) / 2;
}

void Bounce::startPass() {
  player_ = std::make_unique<Player>(kBankSampleRate);
  player_->startPlayback(*settings_.schedule);
  passFrameIndex_ = 0;
}

/** Renders the next chunk into mixes_, with the final fade, and returns its frame count. */
int Bounce::renderChunk() {
  const int64_t remainingCount = settings_.frameCount - passFrameIndex_;
  const int frameCount = static_cast<int>(std::min<int64_t>(remainingCount, kMaxChunkFrameCount));
  player_->renderChunk(mixes_, frameCount);
  passFrameIndex_ += frameCount;

  const int64_t fadeStartIndex = std::max<int64_t>(0, remainingCount - settings_.fadeFrameCount);
  for (int64_t index = fadeStartIndex; index < frameCount; index++) {
    const float fraction = static_cast<float>(remainingCount - 1 - index) /
                           static_cast<float>(settings_.fadeFrameCount);
    // Smoothstep has no corner at either end of the fade.
    const float gain = fraction * fraction * (3 - 2 * fraction);
    for (MixOutput& mix : mixes_) {
      mix.left[index] *= gain;
      mix.right[index] *= gain;
    }
  }
  return frameCount;
}

void Bounce::measureStep() {
  const int64_t endIndex = std::min(passFrameIndex_ + kStepFrameCount, settings_.frameCount);
  std::array<float, kMaxChunkFrameCount> peaks = {};
  while (passFrameIndex_ < endIndex) {
    const int frameCount = renderChunk();
    for (const MixOutput& mix : mixes_) {
      updatePeaks(mix, frameCount, peaks);
    }
  }
  peak_ = std::max(peak_, *std::max_element(peaks.begin(), peaks.end()));
}

bool Bounce::writeHeaders() {
  const WavHeader header(static_cast<uint32_t>(settings_.frameCount));
  return std::all_of(sinks_.begin(), sinks_.end(),
                     [&](ByteSink* sink) { return !sink || writeValues(*sink, &header, 1); });
}

bool Bounce::writeStep() {
  constexpr float kSilencePeak = 1e-9f;
  const float scale = 32768 * kTargetPeak / std::max(peak_, kSilencePeak);
  const int64_t endIndex = std::min(passFrameIndex_ + kStepFrameCount, settings_.frameCount);
  while (passFrameIndex_ < endIndex) {
    const int frameCount = renderChunk();
    for (size_t index = 0; index < mixes_.size(); index++) {
      if (sinks_[index]) {
        appendPcm(mixes_[index], frameCount, scale, pcmBuffers_[index]);
      }
    }
  }
  for (size_t index = 0; index < mixes_.size(); index++) {
    std::vector<int16_t>& pcm = pcmBuffers_[index];
    if (!pcm.empty() && !writeValues(*sinks_[index], pcm.data(), pcm.size())) {
      return false;
    }
    pcm.clear();
  }
  return true;
}

}  // namespace laras
