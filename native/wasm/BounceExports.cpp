// Offline rendering, for dev/audio/wasmBounce.ts.

#include <vector>

#include "Bounce.h"
#include "WasmExport.h"

namespace laras {

/** Holds one step's bytes until JavaScript has read them. */
struct StepSink final : ByteSink {
  bool writeBytes(std::span<const uint8_t> newBytes) override {
    bytes.insert(bytes.end(), newBytes.begin(), newBytes.end());
    return true;
  }

  std::vector<uint8_t> bytes;
};

struct BounceJob {
  std::vector<StepSink> sinks;
  std::vector<BounceOutput> outputs;
  std::unique_ptr<Bounce> bounce = nullptr;
};

/** The job lives as long as the module instance, which serves one bounce. */
LARAS_EXPORT BounceJob* createBounceJob(size_t outputCount) {
  return new BounceJob{std::vector<StepSink>(outputCount), std::vector<BounceOutput>(outputCount)};
}

LARAS_EXPORT void addBounceTrack(BounceJob* job, size_t outputIndex, const char* id,
                                 size_t idLength) {
  job->outputs[outputIndex].trackIds.emplace_back(id, idLength);
}

LARAS_EXPORT void enableBounceOutput(BounceJob* job, size_t outputIndex) {
  job->outputs[outputIndex].sink = &job->sinks[outputIndex];
}

LARAS_EXPORT bool startBounce(BounceJob* job, BankHandle* bank, const uint8_t* bytes,
                              size_t byteCount, int frameCount, int fadeFrameCount) {
  job->bounce = Bounce::createBounce(
      {decodeSchedule({bytes, byteCount}, **bank), frameCount, fadeFrameCount}, job->outputs);
  return job->bounce != nullptr;
}

/** Returns whether another step remains. */
LARAS_EXPORT bool renderBounceStep(BounceJob* job) {
  for (StepSink& sink : job->sinks) {
    sink.bytes.clear();
  }
  return job->bounce->renderStep() == Bounce::Status::kRunning;
}

LARAS_EXPORT double getBounceProgress(BounceJob* job) {
  return job->bounce->getProgress();
}

LARAS_EXPORT const uint8_t* getBounceStepBytes(BounceJob* job, size_t outputIndex) {
  return job->sinks[outputIndex].bytes.data();
}

LARAS_EXPORT size_t getBounceStepByteCount(BounceJob* job, size_t outputIndex) {
  return job->sinks[outputIndex].bytes.size();
}

}  // namespace laras
