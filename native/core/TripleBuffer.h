#pragma once

#include <array>
#include <atomic>
#include <utility>

namespace laras {

/**
 * Passes the latest value from one writer to one reader. Neither waits, and it cannot overflow.
 * Only the writer assigns values, so only the writer frees what an old value owned.
 */
template <typename Value>
class TripleBuffer {
 public:
  void writeValue(Value value) {
    slots_[writeIndex_] = std::move(value);
    writeIndex_ = spareIndex_.exchange(writeIndex_ | kUnreadFlag) & ~kUnreadFlag;
  }

  /** Makes the latest value current, which invalidates the previous one. False if none is new. */
  bool fetchValue() {
    if (!(spareIndex_.load() & kUnreadFlag)) {
      return false;
    }
    readIndex_ = spareIndex_.exchange(readIndex_) & ~kUnreadFlag;
    return true;
  }

  const Value& getValue() const { return slots_[readIndex_]; }

 private:
  static constexpr int kUnreadFlag = 4;

  std::array<Value, 3> slots_ = {};
  int writeIndex_ = 0;
  int readIndex_ = 1;
  std::atomic<int> spareIndex_ = 2;
};

}  // namespace laras
