#include "SavedState.h"

#include <cmath>
#include <string_view>

#include "ByteReader.h"

namespace laras {
namespace {

constexpr std::string_view kStateMagic = "LRST";
constexpr uint32_t kStateVersion = 1;

uint32_t computeFnv1aHash(std::span<const uint8_t> bytes) {
  uint32_t hash = 2166136261u;
  for (const uint8_t byte : bytes) {
    hash = (hash ^ byte) * 16777619u;
  }
  return hash;
}

template <typename Number>
void appendStateNumber(std::vector<uint8_t>& bytes, Number value) {
  const auto* first = reinterpret_cast<const uint8_t*>(&value);
  bytes.insert(bytes.end(), first, first + sizeof value);
}

template <typename Bytes>
void appendStateField(std::vector<uint8_t>& bytes, const Bytes& field) {
  appendStateNumber(bytes, static_cast<uint32_t>(field.size()));
  bytes.insert(bytes.end(), field.begin(), field.end());
}

}  // namespace

std::vector<uint8_t> encodeSavedState(const SavedState& state) {
  std::vector<uint8_t> bytes(kStateMagic.begin(), kStateMagic.end());
  appendStateNumber(bytes, kStateVersion);
  appendStateNumber(bytes, state.takeStart.beat);
  appendStateNumber(bytes, state.takeStart.bar);
  appendStateField(bytes, state.document);
  appendStateField(bytes, state.program);
  appendStateNumber(bytes, computeFnv1aHash(bytes));
  return bytes;
}

std::optional<SavedState> decodeSavedState(std::span<const uint8_t> bytes) {
  ByteReader reader(bytes);
  if (reader.readText(kStateMagic.size()) != kStateMagic ||
      reader.readNumber<uint32_t>() != kStateVersion) {
    return std::nullopt;
  }
  SavedState state;
  state.takeStart.beat = reader.readNumber<double>();
  state.takeStart.bar = reader.readNumber<double>();
  state.document = reader.readString();
  const auto program = reader.readBytes(reader.readNumber<uint32_t>());
  state.program.assign(program.begin(), program.end());

  const auto hashedBytes = bytes.first(bytes.size() - reader.getRemainingByteCount());
  const bool isIntact = reader.readNumber<uint32_t>() == computeFnv1aHash(hashedBytes);
  if (reader.hasFailed() || !isIntact || !std::isfinite(state.takeStart.beat)) {
    return std::nullopt;
  }
  return state;
}

}  // namespace laras
