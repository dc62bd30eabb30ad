#pragma once

namespace laras {

/** The host's transport at the first frame of a block, as the host reports it. */
struct HostTransport {
  bool isMoving = false;
  /** Hosts also set this while armed and stopped. */
  bool isRecording = false;
  /** Quarter notes per minute. */
  double tempo = 120;
  /** In quarter notes. It may be negative, jitter or jump. */
  double beatPosition = 0;
  /** The position of any downbeat in the current time signature, normally the current bar's. */
  double downbeatPosition = 0;
  /** A time signature that is not positive is read as 4/4. */
  double timeSignatureNumerator = 4;
  double timeSignatureDenominator = 4;
};

/** Mirrors HOST_STATES in src/modules/plugin/pluginInstance.ts, in the same order. */
enum class HostState {
  /** No block has been rendered yet. */
  kUnknown,
  kNoTransport,
  kStopped,
  /** The host is moving, but sync is off or there has been no take. */
  kNotFollowing,
  /** The host is moving and has not reached the start beat. */
  kBeforeStart,
  kFollowing,
};

}  // namespace laras
