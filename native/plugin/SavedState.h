#pragma once

#include <cstdint>
#include <optional>
#include <span>
#include <string>
#include <vector>

namespace laras {

/** Where the latest take started on the host's timeline. */
struct TakeStart {
  double beat = 0;
  /** Counts from 1. 0 means that there has been no take. */
  double bar = 0;
};

/**
 * What a host stores in its project. Version 1 is little-endian:
 *
 *   "LRST", u32 version, f64 start beat, f64 start bar, u32 byte count and the document,
 *   u32 byte count and the program, u32 FNV-1a hash of all preceding bytes
 */
struct SavedState {
  TakeStart takeStart = {};
  std::string document = {};
  /** Empty if the instance has no patch. */
  std::vector<uint8_t> program = {};
};

std::vector<uint8_t> encodeSavedState(const SavedState& state);

/** Returns nullopt if `bytes` is damaged or has an unknown version. */
std::optional<SavedState> decodeSavedState(std::span<const uint8_t> bytes);

}  // namespace laras
