#include "ProcessorRegistry.h"

#include <map>
#include <mutex>
#include <utility>

namespace laras {
namespace {

std::mutex registryMutex;
std::map<int, std::weak_ptr<Processor>> processorsById;
int latestInstanceId = 0;

}  // namespace

RegisteredProcessor createProcessor(const InstrumentLoader& loader) {
  auto processor = std::make_shared<Processor>(loader.getBank(), [loader](const auto& instruments) {
    // The panel shows a failure through ProcessorStatus::areInstrumentsLoaded.
    static_cast<void>(loader.loadInstruments(instruments));
  });

  const std::lock_guard lock(registryMutex);
  std::erase_if(processorsById, [](const auto& entry) { return entry.second.expired(); });
  processorsById[++latestInstanceId] = processor;
  return {latestInstanceId, std::move(processor)};
}

std::shared_ptr<Processor> findProcessor(int instanceId) {
  const std::lock_guard lock(registryMutex);
  const auto entry = processorsById.find(instanceId);
  return entry == processorsById.end() ? nullptr : entry->second.lock();
}

}  // namespace laras
