#pragma once

#include <atomic>
#include <cstdint>
#include <functional>
#include <map>
#include <memory>
#include <mutex>
#include <span>
#include <string>
#include <string_view>
#include <vector>

namespace laras {

/** Mono PCM at kBankSampleRate. */
struct Sample {
  std::span<const int16_t> frames;
  bool isExemptFromStealing = false;
};

/** Refers to a sample by id, whether or not its instrument has been loaded yet. */
class SampleSlot {
 public:
  /** Returns nullptr until the sample is loaded. Any thread, including the render thread. */
  const Sample* getSample() const {
    return isLoaded_.load(std::memory_order_acquire) ? &sample_ : nullptr;
  }

 private:
  friend class SampleBank;
  Sample sample_;
  std::atomic<bool> isLoaded_ = false;
};

/**
 * The loaded instruments. A loaded sample never changes or moves, so any number of engines can
 * share one bank. Every method may be called from any thread except a render thread.
 */
class SampleBank {
 public:
  /**
   * Adds an instrument file (see scripts/bank/instrumentFile.ts). Returns false, and adds nothing,
   * if the file is invalid. Adding an instrument a second time has no effect.
   */
  [[nodiscard]] bool addInstrument(std::string_view instrument, std::vector<uint8_t> fileBytes);

  /** The same without a copy, for a mapped region that stays valid for as long as `owner` lives. */
  [[nodiscard]] bool addInstrument(std::string_view instrument, std::span<const uint8_t> fileBytes,
                                   std::shared_ptr<const void> owner);

  bool hasInstrument(std::string_view instrument) const;

  /** The slot is valid for the lifetime of the bank. */
  const SampleSlot& getSlot(std::string_view sampleId);

 private:
  mutable std::mutex mutex_;
  std::map<std::string, SampleSlot, std::less<>> slotsBySampleId_;
  std::map<std::string, std::shared_ptr<const void>, std::less<>> ownersByInstrument_;
};

}  // namespace laras
