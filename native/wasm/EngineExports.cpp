// The live engine, for dev/audio/wasmEngine.ts.

#include "Engine.h"
#include "WasmExport.h"

namespace laras {

LARAS_EXPORT Engine* createEngine(BankHandle* bank, double sampleRate) {
  return new Engine(*bank, sampleRate);
}

LARAS_EXPORT bool startPlayback(Engine* engine, BankHandle* bank, const uint8_t* bytes,
                                size_t byteCount) {
  const auto schedule = decodeSchedule({bytes, byteCount}, **bank);
  if (schedule) {
    engine->startPlayback(schedule);
  }
  return schedule != nullptr;
}

LARAS_EXPORT bool scheduleEvents(Engine* engine, BankHandle* bank, const uint8_t* bytes,
                                 size_t byteCount) {
  const auto schedule = decodeSchedule({bytes, byteCount}, **bank);
  if (schedule) {
    engine->scheduleEvents(schedule);
  }
  return schedule != nullptr;
}

LARAS_EXPORT void stopPlayback(Engine* engine) {
  engine->stopPlayback();
}

LARAS_EXPORT void playSample(Engine* engine, const char* id, size_t idLength, float gain) {
  engine->playSample({id, idLength}, gain);
}

LARAS_EXPORT void setOutputLatency(Engine* engine, double seconds) {
  engine->setOutputLatency(seconds);
}

/** Writes positionBeats and elapsedBeats to `beats`, and returns isPlaying. */
LARAS_EXPORT bool getClock(Engine* engine, double* beats) {
  const PlaybackClock clock = engine->getClock();
  beats[0] = clock.positionBeats;
  beats[1] = clock.elapsedBeats;
  return clock.isPlaying;
}

LARAS_EXPORT bool takePlaybackFinished(Engine* engine) {
  return engine->takePlaybackFinished();
}

LARAS_EXPORT void renderBlock(Engine* engine, float* left, float* right, int frameCount) {
  engine->renderBlock({left, right}, frameCount);
}

}  // namespace laras
