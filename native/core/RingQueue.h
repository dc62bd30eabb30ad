#pragma once

#include <array>
#include <atomic>
#include <bit>
#include <cstddef>
#include <optional>

namespace laras {

/** A lock-free queue for one producer and one consumer. */
template <typename Item, size_t kCapacity>
class RingQueue {
  static_assert(std::has_single_bit(kCapacity), "The counters wrap at a power of two");

 public:
  /** Discards `item` if the queue is full. */
  void pushItem(const Item& item) {
    const size_t pushCount = pushCount_.load();
    if (pushCount - popCount_.load() < kCapacity) {
      items_[pushCount % kCapacity] = item;
      pushCount_.store(pushCount + 1);
    }
  }

  std::optional<Item> popItem() {
    const size_t popCount = popCount_.load();
    if (popCount == pushCount_.load()) {
      return std::nullopt;
    }
    const Item item = items_[popCount % kCapacity];
    popCount_.store(popCount + 1);
    return item;
  }

 private:
  std::array<Item, kCapacity> items_ = {};
  std::atomic<size_t> pushCount_ = 0;
  std::atomic<size_t> popCount_ = 0;
};

}  // namespace laras
