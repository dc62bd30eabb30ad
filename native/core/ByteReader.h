#pragma once

#include <bit>
#include <cstdint>
#include <cstring>
#include <span>
#include <string_view>

namespace laras {

static_assert(std::endian::native == std::endian::little, "All file formats are little-endian");

/** Reads little-endian values. A read past the end yields zero or empty, and sets hasFailed. */
class ByteReader {
 public:
  explicit ByteReader(std::span<const uint8_t> bytes) : remainingBytes_(bytes) {}

  std::span<const uint8_t> readBytes(size_t byteCount) {
    if (byteCount > remainingBytes_.size()) {
      hasFailed_ = true;
      remainingBytes_ = {};
      return {};
    }
    const auto bytes = remainingBytes_.first(byteCount);
    remainingBytes_ = remainingBytes_.subspan(byteCount);
    return bytes;
  }

  template <typename Number>
  Number readNumber() {
    Number value{};
    const auto bytes = readBytes(sizeof value);
    if (!bytes.empty()) {
      std::memcpy(&value, bytes.data(), sizeof value);
    }
    return value;
  }

  std::string_view readText(size_t byteCount) {
    const auto bytes = readBytes(byteCount);
    return {reinterpret_cast<const char*>(bytes.data()), bytes.size()};
  }

  /** Reads a u32 byte count, then that many bytes. */
  std::string_view readString() { return readText(readNumber<uint32_t>()); }

  size_t getRemainingByteCount() const { return remainingBytes_.size(); }
  bool hasFailed() const { return hasFailed_; }

 private:
  std::span<const uint8_t> remainingBytes_;
  bool hasFailed_ = false;
};

}  // namespace laras
