// The plug-in's processor, for dev/plugin/wasmProcessor.ts.

#include <algorithm>
#include <array>
#include <cstdlib>
#include <cstring>
#include <utility>

#include "Processor.h"
#include "WasmExport.h"

namespace laras {
namespace {

/** A browser loads asynchronously, so the processor's requests wait until JavaScript takes them. */
struct WasmProcessor {
  explicit WasmProcessor(const BankHandle& bank)
      : processor(bank, [this](const std::vector<std::string>& instruments) {
          for (const std::string& instrument : instruments) {
            requestedInstruments += instrument + " ";
          }
        }) {}

  std::string requestedInstruments;
  Processor processor;
};

/** Returns a u32 byte count and then the bytes, for the caller to pass to freeBytes. */
template <typename Bytes>
uint8_t* copyToResult(const Bytes& bytes) {
  const auto byteCount = static_cast<uint32_t>(bytes.size());
  auto* result = static_cast<uint8_t*>(std::malloc(sizeof byteCount + byteCount));
  std::memcpy(result, &byteCount, sizeof byteCount);
  std::copy(bytes.begin(), bytes.end(), result + sizeof byteCount);
  return result;
}

}  // namespace

LARAS_EXPORT void* createProcessor(BankHandle* bank, double sampleRate) {
  auto* instance = new WasmProcessor(*bank);
  instance->processor.prepareStream(sampleRate);
  return instance;
}

/** Returns names that each end in a space. */
LARAS_EXPORT uint8_t* takeRequestedInstruments(WasmProcessor* instance) {
  return copyToResult(std::exchange(instance->requestedInstruments, {}));
}

LARAS_EXPORT uint8_t* getProcessorState(WasmProcessor* instance) {
  return copyToResult(instance->processor.getState());
}

LARAS_EXPORT bool setProcessorState(WasmProcessor* instance, const uint8_t* bytes,
                                    size_t byteCount) {
  return instance->processor.setState({bytes, byteCount});
}

LARAS_EXPORT uint8_t* getProcessorDocument(WasmProcessor* instance) {
  return copyToResult(instance->processor.getDocument());
}

LARAS_EXPORT bool setProcessorPatch(WasmProcessor* instance, const char* document,
                                    size_t documentLength, const uint8_t* program,
                                    size_t programByteCount, uint32_t restoreCount) {
  return instance->processor.setPatch({document, documentLength}, {program, programByteCount},
                                      restoreCount);
}

/** Writes the fields of ProcessorStatus, then those of PlaybackClock, in declaration order. */
LARAS_EXPORT void getProcessorStatus(WasmProcessor* instance, std::array<double, 10>* values) {
  const ProcessorStatus status = instance->processor.getStatus();
  const PlaybackClock clock = instance->processor.getClock();
  *values = {static_cast<double>(status.restoreCount),
             static_cast<double>(status.isStateRefused),
             static_cast<double>(status.hostState),
             static_cast<double>(status.isPreviewing),
             status.hostTempo,
             status.startBar,
             static_cast<double>(status.areInstrumentsLoaded),
             static_cast<double>(clock.isPlaying),
             clock.positionBeats,
             clock.elapsedBeats};
}

LARAS_EXPORT void startProcessorPreview(WasmProcessor* instance) {
  instance->processor.startPreview();
}

LARAS_EXPORT void stopProcessorPreview(WasmProcessor* instance) {
  instance->processor.stopPreview();
}

LARAS_EXPORT void playProcessorSample(WasmProcessor* instance, const char* id, size_t idLength,
                                      float gain) {
  instance->processor.playSample({id, idLength}, gain);
}

LARAS_EXPORT void addProcessorMidiMessage(WasmProcessor* instance, const uint8_t* bytes,
                                          size_t byteCount) {
  instance->processor.addMidiMessage({bytes, byteCount}, 0);
}

/** The time signature is 4/4. */
LARAS_EXPORT void renderProcessorBlock(WasmProcessor* instance, float* left, float* right,
                                       int frameCount, bool hasTransport, bool isMoving,
                                       bool isRecording, double tempo, double beatPosition) {
  const HostTransport transport = {isMoving, isRecording, tempo, beatPosition};
  instance->processor.renderBlock({left, right}, frameCount,
                                  hasTransport ? std::optional(transport) : std::nullopt);
}

}  // namespace laras
