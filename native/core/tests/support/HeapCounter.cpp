#include "HeapCounter.h"

#include <cstdlib>
#include <new>

namespace {

thread_local int heapOperationCount = 0;

void* allocateCounted(std::size_t byteCount) {
  heapOperationCount++;
  return std::malloc(byteCount);
}

void freeCounted(void* pointer) {
  heapOperationCount++;
  std::free(pointer);
}

}  // namespace

int laras::test::getHeapOperationCount() {
  return heapOperationCount;
}

// These replace the global operators in any test executable that calls getHeapOperationCount.

void* operator new(std::size_t byteCount) {
  return allocateCounted(byteCount);
}

void* operator new(std::size_t byteCount, const std::nothrow_t&) noexcept {
  return allocateCounted(byteCount);
}

void operator delete(void* pointer) noexcept {
  freeCounted(pointer);
}

void operator delete(void* pointer, std::size_t) noexcept {
  freeCounted(pointer);
}
