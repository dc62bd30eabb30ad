#pragma once

#include <memory>

#include "SampleBank.h"

/** Exports a function from the WebAssembly module under its own name. */
#define LARAS_EXPORT extern "C" __attribute__((visibility("default")))

namespace laras {

/** JavaScript holds a pointer to this, so that several engines can share a bank. */
using BankHandle = std::shared_ptr<SampleBank>;

}  // namespace laras
