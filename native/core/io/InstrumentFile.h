#pragma once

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

}  // namespace laras
