#pragma once

#include <array>
#include <atomic>
#include <memory>
#include <mutex>
#include <optional>
#include <string_view>

#include "Constants.h"
#include "Limiter.h"
#include "PlaybackClock.h"
#include "Player.h"
#include "RingQueue.h"
#include "SampleBank.h"
#include "Schedule.h"
#include "TripleBuffer.h"

namespace laras {

/** Where a block is written. For interleaved stereo: {data, data + 1, 2}. */
struct OutputBuffer {
  float* left = nullptr;
  float* right = nullptr;
  int stride = 1;
};

/** The live engine: commands from any thread, and audio from one render thread. */
class Engine {
 public:
  explicit Engine(std::shared_ptr<SampleBank> bank, double sampleRate = kBankSampleRate);

  // Any thread except the render thread. Commands wait for the next block, even if no stream is
  // open yet. Schedules must be non-null, and decoded with this engine's bank.

  /** Plays `schedule` from its startBeat, in place of whatever was playing. */
  void startPlayback(std::shared_ptr<const Schedule> schedule);
  /** Replaces the schedule without a restart. While stopped, stores it for setTransportPosition. */
  void scheduleEvents(std::shared_ptr<const Schedule> schedule);
  /** Stops the transport and fades its voices. Notes played by hand ring on. */
  void stopPlayback();
  /** Strikes a sample at the start of the next block. One that is not loaded is silent. */
  void playSample(std::string_view sampleId, float gain);
  /** The time from a render call until its first frame is heard. Safe on the render thread too. */
  void setOutputLatency(double seconds);
  /**
   * Returns the audible position. With `nowSeconds`, on the clock of renderBlock's `timeSeconds`,
   * it moves smoothly between blocks.
   */
  PlaybackClock getClock(std::optional<double> nowSeconds = std::nullopt);
  /** Returns true once after elapsedBeatLimit has ended the latest playback. Poll it. */
  bool takePlaybackFinished();

  /**
   * Prepares for a new stream: silences every voice, and keeps the transport and waiting commands.
   * It allocates, and must not run at the same time as a render-thread method.
   */
  void prepareStream(double sampleRate);
  /** Drops the notes that playSample queued while no stream could open. Not during a render. */
  void discardPendingNotes();

  // The render thread only. These never allocate, free, lock or do I/O.

  /**
   * Makes the next block follow an external transport, in place of startPlayback's. Call it before
   * every block while the host is playing, and with nullopt when it is not: that stops an external
   * transport and leaves startPlayback's alone.
   */
  void setTransportPosition(std::optional<TransportPosition> position);
  /** Strikes a sample `frameOffset` frames into the next block. Call it in ascending order. */
  void triggerSample(const SampleSlot& slot, float gain, float pan, int frameOffset);
  /** Overwrites `frameCount` frames, of any count. `timeSeconds` is the time of this call. */
  void renderBlock(OutputBuffer output, int frameCount,
                   std::optional<double> timeSeconds = std::nullopt);

 private:
  /** The transport state that the commands so far ask for. */
  struct PlaybackRequest {
    /** Increments at each start and stop. */
    uint32_t playbackId = 0;
    bool isPlaying = false;
    std::shared_ptr<const Schedule> schedule;
  };

  struct Note {
    const Sample* sample = nullptr;
    StereoGain gain = {};
    int frameOffset = 0;
  };

  void requestPlayback(bool isPlaying);
  void applyPlaybackRequest();
  void renderChunk(OutputBuffer output, int frameOffset, int frameCount);
  void finishAtLimit();
  void publishClock(std::optional<double> endTimeSeconds);

  const std::shared_ptr<SampleBank> bank_;

  // Guarded by commandMutex_, which the render thread never takes.
  std::mutex commandMutex_;
  PlaybackRequest latestRequest_;
  double reportedElapsedBeats_ = 0;
  bool hasReportedFinish_ = false;

  // Lock-free channels between the command threads and the render thread.
  TripleBuffer<PlaybackRequest> requests_;
  RingQueue<Note, kMaxPendingNoteCount> playedNotes_;
  TripleBuffer<ClockSnapshot> snapshots_;
  std::atomic<float> outputLatencySeconds_ = 0;

  // Owned by the render thread.
  Player player_;
  Limiter limiter_;
  MixOutput mix_;
  RingQueue<Note, kMaxPendingNoteCount> triggeredNotes_;
  uint32_t appliedPlaybackId_ = 0;
  bool hasFinished_ = false;
};

}  // namespace laras
