#include "SampleBank.h"

#include <optional>

#include "ByteReader.h"
#include "Constants.h"

namespace laras {
namespace {

constexpr std::string_view kBankMagic = "LRSB";
constexpr uint32_t kBankVersion = 1;
constexpr size_t kSampleIdByteCount = 52;
constexpr uint32_t kExemptFromStealingFlag = 1;
constexpr size_t kPageByteCount = 4096;

struct IndexEntry {
  std::string_view sampleId;
  Sample sample;
};

std::optional<IndexEntry> readIndexEntry(ByteReader& reader, std::span<const uint8_t> fileBytes) {
  const std::string_view paddedId = reader.readText(kSampleIdByteCount);
  const uint64_t byteOffset = reader.readNumber<uint32_t>();
  const uint32_t frameCount = reader.readNumber<uint32_t>();
  const uint32_t flags = reader.readNumber<uint32_t>();
  if (reader.hasFailed() || byteOffset + uint64_t{frameCount} * 2 > fileBytes.size()) {
    return std::nullopt;
  }
  const uint8_t* data = fileBytes.data() + byteOffset;
  if (reinterpret_cast<uintptr_t>(data) % alignof(int16_t) != 0) {
    return std::nullopt;
  }
  return IndexEntry{
      .sampleId = paddedId.substr(0, paddedId.find('\0')),
      .sample = {.frames = {reinterpret_cast<const int16_t*>(data), frameCount},
                 .isExemptFromStealing = (flags & kExemptFromStealingFlag) != 0},
  };
}

std::optional<std::vector<IndexEntry>> readIndex(std::span<const uint8_t> fileBytes) {
  ByteReader reader(fileBytes);
  if (reader.readText(kBankMagic.size()) != kBankMagic ||
      reader.readNumber<uint32_t>() != kBankVersion ||
      reader.readNumber<uint32_t>() != kBankSampleRate) {
    return std::nullopt;
  }
  const uint32_t sampleCount = reader.readNumber<uint32_t>();
  if (reader.hasFailed()) {
    return std::nullopt;
  }
  std::vector<IndexEntry> entries;
  while (entries.size() < sampleCount) {
    const auto entry = readIndexEntry(reader, fileBytes);
    if (!entry) {
      return std::nullopt;
    }
    entries.push_back(*entry);
  }
  return entries;
}

/** Reads each page of a mapped file now, so that the render thread does not wait for storage. */
void prefaultPages(std::span<const uint8_t> bytes) {
  const volatile uint8_t* data = bytes.data();
  for (size_t offset = 0; offset < bytes.size(); offset += kPageByteCount) {
    [[maybe_unused]] const uint8_t byte = data[offset];
  }
}

}  // namespace

bool SampleBank::addInstrument(std::string_view instrument, std::vector<uint8_t> fileBytes) {
  const auto owner = std::make_shared<const std::vector<uint8_t>>(std::move(fileBytes));
  return addInstrument(instrument, *owner, owner);
}

bool SampleBank::addInstrument(std::string_view instrument, std::span<const uint8_t> fileBytes,
                               std::shared_ptr<const void> owner) {
  const auto entries = readIndex(fileBytes);
  if (!entries) {
    return false;
  }
  prefaultPages(fileBytes);

  const std::lock_guard lock(mutex_);
  const bool isNew = ownersByInstrument_.try_emplace(std::string(instrument), owner).second;
  if (!isNew) {
    return true;
  }
  for (const IndexEntry& entry : *entries) {
    SampleSlot& slot = slotsBySampleId_[std::string(entry.sampleId)];
    if (!slot.getSample()) {
      slot.sample_ = entry.sample;
      slot.isLoaded_.store(true, std::memory_order_release);
    }
  }
  return true;
}

bool SampleBank::hasInstrument(std::string_view instrument) const {
  const std::lock_guard lock(mutex_);
  return ownersByInstrument_.contains(instrument);
}

const SampleSlot& SampleBank::getSlot(std::string_view sampleId) {
  const std::lock_guard lock(mutex_);
  return slotsBySampleId_[std::string(sampleId)];
}

}  // namespace laras
