#include "InstrumentFile.h"

#include <fcntl.h>
#include <sys/mman.h>
#include <unistd.h>

namespace laras {

bool mapInstrumentFile(SampleBank& bank, std::string_view instrument, const std::string& path) {
  const int descriptor = open(path.c_str(), O_RDONLY | O_CLOEXEC);
  if (descriptor < 0) {
    return false;
  }
  const off_t byteCount = lseek(descriptor, 0, SEEK_END);
  const bool isLoaded = byteCount > 0 && mapInstrumentRegion(bank, instrument, descriptor, 0,
                                                             static_cast<size_t>(byteCount));
  close(descriptor);
  return isLoaded;
}

bool mapInstrumentRegion(SampleBank& bank, std::string_view instrument, int descriptor,
                         int64_t byteOffset, size_t byteCount) {
  // A mapping must start on a page boundary.
  const auto paddingByteCount = static_cast<size_t>(byteOffset % sysconf(_SC_PAGESIZE));
  const size_t mappedByteCount = paddingByteCount + byteCount;
  void* address = mmap(nullptr, mappedByteCount, PROT_READ, MAP_PRIVATE, descriptor,
                       static_cast<off_t>(byteOffset - paddingByteCount));
  if (address == MAP_FAILED) {
    return false;
  }
  const std::shared_ptr<void> owner(
      address, [mappedByteCount](void* region) { munmap(region, mappedByteCount); });
  return bank.addInstrument(
      instrument, {static_cast<const uint8_t*>(address) + paddingByteCount, byteCount}, owner);
}

}  // namespace laras
