#pragma once

#include <optional>

#include "HostTransport.h"
#include "Program.h"
#include "SavedState.h"

namespace laras {

/** Watches the host's transport for the start of a recording. For the render thread only. */
class TakeDetector {
 public:
  /**
   * Call it for every block. In the first block of a take, returns the downbeat on which the piece
   * starts. That lies in the past if the host raised its recording flag one block late.
   */
  std::optional<TakeStart> detectTakeStart(const HostTransport& transport, SyncSettings sync,
                                           double blockSeconds);

 private:
  TakeStart findTakeStart(const HostTransport& transport, int countInBarCount) const;

  bool wasInTake_ = false;
  // Both are 0 while the host is stopped.
  double previousBlockBeats_ = 0;
  double movedBeats_ = 0;
};

}  // namespace laras
