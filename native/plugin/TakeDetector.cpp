#include "TakeDetector.h"

#include <algorithm>
#include <cmath>

namespace laras {
namespace {

/** A take that begins this far after a downbeat still starts on it. */
constexpr double kDownbeatToleranceBeats = 1.0 / 16;
/** Less movement than this before a take is pre-roll or a late flag, not a count-in. */
constexpr double kMinCountInBeats = 1 - kDownbeatToleranceBeats;

double getBeatsPerBar(const HostTransport& transport) {
  const double beatCount =
      4 * transport.timeSignatureNumerator / transport.timeSignatureDenominator;
  return std::isfinite(beatCount) && beatCount > 0 ? beatCount : 4;
}

}  // namespace

std::optional<TakeStart> TakeDetector::detectTakeStart(const HostTransport& transport,
                                                       SyncSettings sync, double blockSeconds) {
  const bool isInTake = sync.isEnabled && transport.isMoving && transport.isRecording;
  std::optional<TakeStart> start;
  if (isInTake && !wasInTake_) {
    start = findTakeStart(transport, sync.countInBarCount);
  }
  wasInTake_ = isInTake;
  previousBlockBeats_ = transport.isMoving ? blockSeconds * transport.tempo / 60 : 0;
  movedBeats_ = transport.isMoving ? movedBeats_ + previousBlockBeats_ : 0;
  return start;
}

TakeStart TakeDetector::findTakeStart(const HostTransport& transport, int countInBarCount) const {
  const double beatsPerBar = getBeatsPerBar(transport);
  const double earliestBeat =
      transport.beatPosition - previousBlockBeats_ - kDownbeatToleranceBeats;
  const double barOffset = std::ceil((earliestBeat - transport.downbeatPosition) / beatsPerBar);
  double beat = earliestBeat <= 0 ? 0 : transport.downbeatPosition + barOffset * beatsPerBar;

  const double reportedCountInBeats = movedBeats_ + std::max(0.0, -transport.beatPosition);
  if (reportedCountInBeats < kMinCountInBeats) {
    beat += countInBarCount * beatsPerBar;
  }
  return {.beat = beat, .bar = std::round(beat / beatsPerBar) + 1};
}

}  // namespace laras
