#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "../plugin/Processor.h"

// Hosts store a processor's state as a zlib stream. AAP truncates a state at 1 MiB, which the
// longest compositions would exceed.

namespace laras {

std::vector<uint8_t> getCompressedState(Processor& processor);

/** Bytes that do not decompress reach the processor unchanged, which refuses and keeps them. */
void setCompressedState(Processor& processor, std::span<const uint8_t> bytes);

}  // namespace laras
