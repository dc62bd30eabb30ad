#pragma once

#include <cstdint>
#include <string>
#include <string_view>

#include "../SampleBank.h"

namespace laras {

/**
 * Maps the instrument file at `path` into `bank`. Returns false if it is missing or invalid.
 * It reads the whole file from storage, so call it on a background thread.
 */
[[nodiscard]] bool mapInstrumentFile(SampleBank& bank, std::string_view instrument,
                                     const std::string& path);

/** The same for a region of an open file, such as an asset in an APK. The caller closes it. */
[[nodiscard]] bool mapInstrumentRegion(SampleBank& bank, std::string_view instrument,
                                       int descriptor, int64_t byteOffset, size_t byteCount);

}  // namespace laras
