#include "CompressedState.h"

#include <zlib.h>

#include <memory>
#include <new>

namespace laras {
namespace {

/** Several times the state of the longest composition. */
constexpr uLong kMaxStateByteCount = 16 << 20;

}  // namespace

std::vector<uint8_t> getCompressedState(Processor& processor) {
  const std::vector<uint8_t> state = processor.getState();
  uLong byteCount = compressBound(state.size());
  std::vector<uint8_t> bytes(byteCount);
  if (compress(bytes.data(), &byteCount, state.data(), state.size()) != Z_OK) {
    // With a buffer of compressBound bytes, this is the only possible failure.
    throw std::bad_alloc();
  }
  bytes.resize(byteCount);
  return bytes;
}

void setCompressedState(Processor& processor, std::span<const uint8_t> bytes) {
  // Uninitialized, so that only the pages that zlib writes use memory.
  const std::unique_ptr<uint8_t[]> state(new uint8_t[kMaxStateByteCount]);
  uLong byteCount = kMaxStateByteCount;
  const bool isValid = uncompress(state.get(), &byteCount, bytes.data(), bytes.size()) == Z_OK;
  processor.setState(isValid ? std::span<const uint8_t>(state.get(), byteCount) : bytes);
}

}  // namespace laras
