#include "Mixer.h"

#include <algorithm>
#include <cmath>

namespace laras {
namespace {

/** 64-bit FNV-1a. std::hash has only 32 bits on some targets. */
uint64_t hashTrackId(std::string_view trackId) {
  uint64_t hash = 0xcbf29ce484222325;
  for (const char character : trackId) {
    hash = (hash ^ static_cast<uint8_t>(character)) * 0x100000001b3;
  }
  return hash;
}

bool isDampedBy(const Voice& voice, const ScheduleEvent& event) {
  // A voice that has not rendered yet belongs to the event's own step.
  if (voice.trackIndex != event.trackIndex || !voice.hasRendered) {
    return false;
  }
  return event.damping == Damping::kTrack ||
         (event.damping == Damping::kSample && voice.sample == event.slot->getSample());
}

}  // namespace

Mixer::Mixer(double sampleRate) : sampleRate_(sampleRate), resampler_(sampleRate) {}

void Mixer::setTracks(std::span<const ScheduleTrack> tracks) {
  const auto previousBuses = buses_;
  const int previousBusCount = busCount_;
  std::array<int, kMaxTrackCount> newIndices;
  newIndices.fill(kNoTrack);

  busCount_ = static_cast<int>(tracks.size());
  for (int index = 0; index < busCount_; index++) {
    const ScheduleTrack& track = tracks[index];
    const StereoGain gain = computeStereoGain(track.gain, track.pan);
    Bus& bus = buses_[index];
    bus = {hashTrackId(track.id), track.gain == 0, GainRamp(gain)};
    for (int previousIndex = 0; previousIndex < previousBusCount; previousIndex++) {
      if (previousBuses[previousIndex].trackIdHash == bus.trackIdHash) {
        newIndices[previousIndex] = index;
        bus.gain = previousBuses[previousIndex].gain;
        bus.gain.setTarget(gain, convertToFrameCount(kGainRampSeconds));
      }
    }
  }

  voices_.forEachVoice([&](Voice& voice) {
    if (voice.trackIndex == kNoTrack) {
      return;
    }
    if (newIndices[voice.trackIndex] == kNoTrack) {
      voice.untrackedGain = previousBuses[voice.trackIndex].gain.getGain();
      voice.startFade(convertToFrameCount(kStopFadeSeconds));
    }
    voice.trackIndex = newIndices[voice.trackIndex];
  });
}

void Mixer::playEvent(const ScheduleEvent& event) {
  if (event.damping != Damping::kNone) {
    voices_.forEachVoice([&](Voice& voice) {
      if (isDampedBy(voice, event)) {
        voice.startFade(convertToFrameCount(kDampingFadeSeconds));
      }
    });
  }
  const Sample* sample = event.slot->getSample();
  if (!sample || buses_[event.trackIndex].isMuted) {
    return;
  }
  Voice& voice = voices_.startVoice(*sample, convertToFrameCount(kStealFadeSeconds));
  voice.trackIndex = event.trackIndex;
  voice.gain = event.gain;
}

void Mixer::playSample(const Sample& sample, StereoGain gain) {
  Voice& voice = voices_.startVoice(sample, convertToFrameCount(kStealFadeSeconds));
  voice.gain = 1;
  voice.untrackedGain = gain;
}

void Mixer::renderFrames(std::span<MixOutput> outputs, int frameOffset, int frameCount) {
  const auto getBusFrames = [&](int trackIndex) {
    return std::span(busFrames_[trackIndex]).first(frameCount);
  };
  const auto flushBus = [&](int trackIndex, const GainRamp& gain) {
    for (MixOutput& output : outputs) {
      if (output.trackMask & (1u << trackIndex)) {
        gain.addPanned(getBusFrames(trackIndex), &output.left[frameOffset],
                       &output.right[frameOffset]);
      }
    }
    std::fill_n(busFrames_[trackIndex].begin(), frameCount, 0.0f);
  };

  for (MixOutput& output : outputs) {
    std::fill_n(&output.left[frameOffset], frameCount, 0.0f);
    std::fill_n(&output.right[frameOffset], frameCount, 0.0f);
  }
  voices_.forEachVoice([&](Voice& voice) {
    // A voice resets itself when it ends, so its routing is read first.
    const int trackIndex = voice.trackIndex;
    const StereoGain untrackedGain = voice.untrackedGain;
    voice.addFrames(resampler_, getBusFrames(trackIndex));
    if (trackIndex == kNoTrack) {
      flushBus(kNoTrack, GainRamp(untrackedGain));
    }
  });
  for (int trackIndex = 0; trackIndex < busCount_; trackIndex++) {
    flushBus(trackIndex, buses_[trackIndex].gain);
    buses_[trackIndex].gain.advanceFrames(frameCount);
  }
}

int Mixer::convertToFrameCount(double seconds) const {
  return static_cast<int>(std::lround(seconds * sampleRate_));
}

}  // namespace laras
