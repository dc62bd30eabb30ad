#pragma once

namespace laras {

/** The rate of every sample in the bank, and of bounced files. */
inline constexpr int kBankSampleRate = 44100;

inline constexpr int kMaxTrackCount = 24;
inline constexpr int kMaxVoiceCount = 48;
/** A fading voice no longer counts towards kMaxVoiceCount, so it needs a spare slot. */
inline constexpr int kVoiceSlotCount = 2 * kMaxVoiceCount;
/** Longer blocks are rendered in chunks of this size. */
inline constexpr int kMaxChunkFrameCount = 256;
/** Notes from playSample, or from triggerSample, that can wait for one render call. */
inline constexpr int kMaxPendingNoteCount = 256;

inline constexpr double kMinTempo = 1;
inline constexpr double kMaxTempo = 1000;
inline constexpr double kMinSampleRate = 8000;
inline constexpr double kMaxSampleRate = 384000;

inline constexpr double kStealFadeSeconds = 0.005;
inline constexpr double kDampingFadeSeconds = 0.06;
inline constexpr double kStopFadeSeconds = 0.1;
inline constexpr double kGainRampSeconds = 0.01;

}  // namespace laras
