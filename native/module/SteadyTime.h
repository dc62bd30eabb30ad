#pragma once

#include <chrono>

namespace laras {

/** The time base that Engine::renderBlock and Engine::getClock share. Real-time safe. */
inline double getSteadySeconds() {
  return std::chrono::duration<double>(std::chrono::steady_clock::now().time_since_epoch()).count();
}

}  // namespace laras
