#pragma once

#include <atomic>
#include <cstdint>
#include <functional>
#include <memory>
#include <mutex>
#include <optional>
#include <span>
#include <string>
#include <string_view>
#include <vector>

#include "Engine.h"
#include "HostTransport.h"
#include "MidiParser.h"
#include "Program.h"
#include "SavedState.h"
#include "TakeDetector.h"
#include "TripleBuffer.h"

namespace laras {

/** Mirrors PluginStatus in src/modules/plugin/pluginInstance.ts, which documents each field. */
struct ProcessorStatus {
  uint32_t restoreCount = 0;
  bool isStateRefused = false;
  HostState hostState = HostState::kUnknown;
  bool isPreviewing = false;
  double hostTempo = 0;
  double startBar = 0;
  bool areInstrumentsLoaded = true;
};

/** One instance of the plug-in. The AUv3, AAP and WebAssembly wrappers only translate to it. */
class Processor {
 public:
  /** Adds instruments to the bank, and may block. It is never called on the render thread. */
  using LoadInstruments = std::function<void(const std::vector<std::string>& instruments)>;

  /** setState and setPatch call `loadInstruments` before they return. */
  Processor(std::shared_ptr<SampleBank> bank, LoadInstruments loadInstruments);

  // For the host. Any thread except the render thread.

  /** Returns the bytes that the host stores in its project. */
  std::vector<uint8_t> getState();
  /**
   * Restores the output of getState. Damaged or newer bytes return false and silence the instance;
   * getState then returns them unchanged until the panel sends a patch.
   */
  bool setState(std::span<const uint8_t> bytes);
  /** Prepares for a sample rate. It allocates, and must not run during a render-thread method. */
  void prepareStream(double sampleRate);

  // For the panel, as PluginInstance documents them. Any thread except the render thread.

  ProcessorStatus getStatus();
  std::string getDocument();
  /** Returns false, and changes nothing, if `program` is invalid or `restoreCount` is outdated. */
  bool setPatch(std::string document, std::span<const uint8_t> program, uint32_t restoreCount);
  void startPreview();
  void stopPreview();
  void playSample(std::string_view sampleId, float gain);
  /** `nowSeconds` is on the clock of renderBlock's `timeSeconds`. */
  PlaybackClock getClock(std::optional<double> nowSeconds = std::nullopt);

  // The render thread only. These never allocate, free, lock or do I/O.

  /** Takes one MIDI 1.0 message for the next block. Call it in ascending `frameOffset` order. */
  void addMidiMessage(std::span<const uint8_t> bytes, int frameOffset);
  /** The same for Universal MIDI Packets. A JR timestamp delays the packets after it. */
  void addMidiPackets(std::span<const uint32_t> words, int frameOffset);
  /** Overwrites `frameCount` frames, of any count. `transport` is nullopt if the host has none. */
  void renderBlock(OutputBuffer output, int frameCount, std::optional<HostTransport> transport,
                   std::optional<double> timeSeconds = std::nullopt);

 private:
  void applyProgram(std::shared_ptr<const Program> program);
  void triggerNote(const MidiNoteOn& noteOn, int frameOffset);
  HostState followHost(const std::optional<HostTransport>& transport, int frameCount);

  const std::shared_ptr<SampleBank> bank_;
  const LoadInstruments loadInstruments_;
  Engine engine_;

  // Guarded by mutex_, which the render thread never takes.
  std::mutex mutex_;
  std::string document_;
  std::vector<uint8_t> programBytes_;
  std::shared_ptr<const Program> program_;
  std::optional<std::vector<uint8_t>> refusedState_;
  uint32_t restoreCount_ = 0;

  // Shared with the render thread without a lock.
  TripleBuffer<std::shared_ptr<const Program>> renderPrograms_;
  std::atomic<double> startBeat_ = 0;
  std::atomic<double> startBar_ = 0;
  std::atomic<double> hostTempo_ = 0;
  std::atomic<HostState> hostState_ = HostState::kUnknown;
  std::atomic<bool> isPreviewing_ = false;

  // Owned by the render thread.
  TakeDetector takeDetector_;
  double sampleRate_ = kBankSampleRate;
};

}  // namespace laras
