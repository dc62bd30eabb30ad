#pragma once

#include <memory>

#include "../module/InstrumentLoader.h"
#include "../plugin/Processor.h"

// A host owns each processor, and a panel knows only its id. Any thread except the render thread.

namespace laras {

struct RegisteredProcessor {
  /** Positive, and never reused in this process. */
  int instanceId = 0;
  std::shared_ptr<Processor> processor;
};

/**
 * Creates a processor on the bank of `loader`. Its setState returns only once the state's
 * instruments are loaded, so an offline mixdown cannot start without them.
 */
RegisteredProcessor createProcessor(const InstrumentLoader& loader);

/** Returns nullptr once the host has released the processor. */
std::shared_ptr<Processor> findProcessor(int instanceId);

}  // namespace laras
