#pragma once

#include <chrono>
#include <functional>
#include <future>
#include <thread>

namespace laras::test {

inline constexpr std::chrono::seconds kTimeout{30};

/** Returns false if `condition` is still false after kTimeout. */
inline bool waitUntil(const std::function<bool()>& condition) {
  const auto deadline = std::chrono::steady_clock::now() + kTimeout;
  while (!condition()) {
    if (std::chrono::steady_clock::now() > deadline) {
      return false;
    }
    std::this_thread::sleep_for(std::chrono::milliseconds(1));
  }
  return true;
}

/** Throws if `promise` has no value after kTimeout. */
template <typename Value>
Value waitForValue(std::promise<Value>& promise) {
  auto future = promise.get_future();
  if (future.wait_for(kTimeout) != std::future_status::ready) {
    throw std::runtime_error("promise has no value after kTimeout");
  }
  return future.get();
}

}  // namespace laras::test
