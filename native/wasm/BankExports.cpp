// Memory and the sample bank, for dev/audio/wasmCore.ts.

#include <cstdlib>

#include "WasmExport.h"

namespace laras {

LARAS_EXPORT void* allocateBytes(size_t byteCount) {
  return std::malloc(byteCount);
}

LARAS_EXPORT void freeBytes(void* bytes) {
  std::free(bytes);
}

LARAS_EXPORT BankHandle* createBank() {
  return new BankHandle(std::make_shared<SampleBank>());
}

/** Takes ownership of `bytes`, which came from allocateBytes. */
LARAS_EXPORT bool addInstrument(BankHandle* bank, const char* name, size_t nameLength,
                                uint8_t* bytes, size_t byteCount) {
  return (*bank)->addInstrument({name, nameLength}, {bytes, byteCount},
                                std::shared_ptr<void>(bytes, std::free));
}

}  // namespace laras
