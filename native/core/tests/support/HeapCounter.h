#pragma once

namespace laras::test {

/** Returns how often the calling thread has used operator new or operator delete so far. */
int getHeapOperationCount();

}  // namespace laras::test
