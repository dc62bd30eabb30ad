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
  const auto byteCount = static_cast<size_t>(lseek(descriptor, 0, SEEK_END));
  void* address = mmap(nullptr, byteCount, PROT_READ, MAP_PRIVATE, descriptor, 0);
  close(descriptor);
  if (address == MAP_FAILED) {
    return false;
  }
  const std::shared_ptr<void> owner(address,
                                    [byteCount](void* region) { munmap(region, byteCount); });
  return bank.addInstrument(instrument, {static_cast<const uint8_t*>(address), byteCount}, owner);
}

}  // namespace laras
