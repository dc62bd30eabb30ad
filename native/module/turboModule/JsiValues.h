#pragma once

#include <jsi/jsi.h>

#include <cstdint>
#include <span>

#include "../../core/PlaybackClock.h"

namespace facebook::react {

inline jsi::Object convertClock(jsi::Runtime& runtime, const laras::PlaybackClock& clock) {
  jsi::Object object(runtime);
  object.setProperty(runtime, "isPlaying", clock.isPlaying);
  object.setProperty(runtime, "positionBeats", clock.positionBeats);
  object.setProperty(runtime, "elapsedBeats", clock.elapsedBeats);
  return object;
}

/** The bytes are valid while `object` lives. Throws a JavaScript error for any other type. */
inline std::span<const uint8_t> getArrayBufferBytes(jsi::Runtime& runtime,
                                                    const jsi::Object& object) {
  if (!object.isArrayBuffer(runtime)) {
    throw jsi::JSError(runtime, "The argument must be an ArrayBuffer");
  }
  jsi::ArrayBuffer buffer = object.getArrayBuffer(runtime);
  return {buffer.data(runtime), buffer.size(runtime)};
}

}  // namespace facebook::react
