#pragma once

#include <functional>
#include <memory>
#include <mutex>
#include <optional>
#include <string>
#include <string_view>
#include <vector>

#include "../core/Engine.h"
#include "AudioDevice.h"
#include "BounceQueue.h"
#include "DeviceController.h"
#include "InstrumentLoader.h"
#include "WorkerThread.h"

namespace laras {

enum class PlaybackEndReason { kFinished, kInterrupted };

/**
 * The phone's AudioEngine (src/modules/playback/audioEngine.ts) without JSI. Any thread may call
 * its methods, and none waits for the device or for storage. Callbacks run on its own threads.
 */
class AudioService {
 public:
  using PlaybackEndListener = std::function<void(int playbackId, PlaybackEndReason reason)>;
  using LoadCallback = std::function<void(std::optional<std::string> errorMessage)>;

  AudioService(std::unique_ptr<AudioDevice> device, InstrumentMapper mapInstrument);
  /** Cancels all work, joins every thread and releases the device. */
  ~AudioService();

  /** Schedules must be decoded with this bank. */
  SampleBank& getBank() const { return *loader_.getBank(); }
  BounceQueue& getBounceQueue() { return bounceQueue_; }

  void loadInstruments(std::vector<std::string> instruments, LoadCallback onEnd);

  /** Returns the clock at the strike. */
  PlaybackClock playSample(std::string_view sampleId, float gain);
  PlaybackClock getClock();

  /** The end listener receives `playbackId`, so that it can ignore a superseded playback. */
  void startPlayback(int playbackId, std::shared_ptr<const Schedule> schedule);
  void scheduleEvents(std::shared_ptr<const Schedule> schedule);
  void stopPlayback();
  void setPlaybackEndListener(PlaybackEndListener listener);

 private:
  // The device thread only.
  void pollPlayback();
  /** Ends the playback, if there is one. With kFinished, only if the engine has reached its end. */
  void endPlayback(PlaybackEndReason reason);
  bool isPlaying();

  const InstrumentLoader loader_;
  Engine engine_;

  /** Makes a transport command and the change of playbackId_ one step. */
  std::mutex playbackMutex_;
  std::optional<int> playbackId_;
  PlaybackEndListener playbackEndListener_;

  // Owned by the device thread.
  const std::unique_ptr<AudioDevice> device_;
  DeviceController deviceController_;
  bool isPolling_ = false;

  /** Shared with the device's event listener, which can outlive this object. */
  const std::shared_ptr<WorkerThread> deviceThread_ = std::make_shared<WorkerThread>();
  WorkerThread loaderThread_;
  BounceQueue bounceQueue_;
};

}  // namespace laras
