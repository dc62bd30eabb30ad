#include "Processor.h"

#include <algorithm>
#include <cmath>

namespace laras {
namespace {

bool isUsableTransport(const HostTransport& transport) {
  return std::isfinite(transport.beatPosition) && std::isfinite(transport.downbeatPosition) &&
         std::isfinite(transport.tempo) && transport.tempo > 0;
}

bool isHostInControl(HostState state) {
  return state == HostState::kBeforeStart || state == HostState::kFollowing;
}

}  // namespace

Processor::Processor(std::shared_ptr<SampleBank> bank, LoadInstruments loadInstruments)
    : bank_(std::move(bank)), loadInstruments_(std::move(loadInstruments)), engine_(bank_) {
  applyProgram(std::make_shared<Program>());
}

std::vector<uint8_t> Processor::getState() {
  const std::lock_guard lock(mutex_);
  if (refusedState_) {
    return *refusedState_;
  }
  return encodeSavedState({{startBeat_.load(), startBar_.load()}, document_, programBytes_});
}

bool Processor::setState(std::span<const uint8_t> bytes) {
  std::optional<SavedState> state = decodeSavedState(bytes);
  std::shared_ptr<const Program> program = std::make_shared<Program>();
  if (state && !state->program.empty()) {
    program = decodeProgram(state->program, *bank_);
  }
  const bool isAccepted = state && program;
  if (!isAccepted) {
    state = SavedState{};
    program = std::make_shared<Program>();
  }
  loadInstruments_(program->instruments);
  stopPreview();

  const std::lock_guard lock(mutex_);
  restoreCount_++;
  refusedState_.reset();
  if (!isAccepted) {
    refusedState_.emplace(bytes.begin(), bytes.end());
  }
  document_ = std::move(state->document);
  programBytes_ = std::move(state->program);
  startBeat_ = state->takeStart.beat;
  startBar_ = state->takeStart.bar;
  applyProgram(std::move(program));
  return isAccepted;
}

void Processor::prepareStream(double sampleRate) {
  sampleRate_ = sampleRate > kMinSampleRate ? std::min(sampleRate, kMaxSampleRate) : kMinSampleRate;
  engine_.prepareStream(sampleRate_);
  engine_.discardPendingNotes();
}

ProcessorStatus Processor::getStatus() {
  const std::lock_guard lock(mutex_);
  return {
      .restoreCount = restoreCount_,
      .isStateRefused = refusedState_.has_value(),
      .hostState = hostState_,
      .isPreviewing = isPreviewing_,
      .hostTempo = hostTempo_,
      .startBar = startBar_,
      .areInstrumentsLoaded = std::all_of(
          program_->instruments.begin(), program_->instruments.end(),
          [&](const std::string& instrument) { return bank_->hasInstrument(instrument); }),
  };
}

std::string Processor::getDocument() {
  const std::lock_guard lock(mutex_);
  return document_;
}

bool Processor::setPatch(std::string document, std::span<const uint8_t> program,
                         uint32_t restoreCount) {
  std::shared_ptr<const Program> decodedProgram = decodeProgram(program, *bank_);
  if (!decodedProgram) {
    return false;
  }
  loadInstruments_(decodedProgram->instruments);

  const std::lock_guard lock(mutex_);
  if (restoreCount != restoreCount_) {
    return false;
  }
  refusedState_.reset();
  document_ = std::move(document);
  programBytes_.assign(program.begin(), program.end());
  applyProgram(std::move(decodedProgram));
  return true;
}

void Processor::startPreview() {
  const std::lock_guard lock(mutex_);
  if (!isHostInControl(hostState_)) {
    isPreviewing_ = true;
    engine_.startPlayback(program_->schedule);
  }
}

void Processor::stopPreview() {
  const std::lock_guard lock(mutex_);
  if (isPreviewing_.exchange(false)) {
    engine_.stopPlayback();
  }
}

void Processor::playSample(std::string_view sampleId, float gain) {
  engine_.playSample(sampleId, gain);
}

PlaybackClock Processor::getClock(std::optional<double> nowSeconds) {
  return hostState_ == HostState::kBeforeStart ? PlaybackClock{} : engine_.getClock(nowSeconds);
}

void Processor::addMidiMessage(std::span<const uint8_t> bytes, int frameOffset) {
  if (const auto noteOn = parseMidiNoteOn(bytes)) {
    triggerNote(*noteOn, frameOffset);
  }
}

void Processor::addMidiPackets(std::span<const uint32_t> words, int frameOffset) {
  MidiPacketReader reader(words);
  while (const auto noteOn = reader.readNoteOn()) {
    triggerNote(*noteOn, frameOffset);
  }
}

void Processor::renderBlock(OutputBuffer output, int frameCount,
                            std::optional<HostTransport> transport,
                            std::optional<double> timeSeconds) {
  renderPrograms_.fetchValue();
  if (transport && !isUsableTransport(*transport)) {
    transport.reset();
  }
  const HostState hostState = followHost(transport, frameCount);
  if (isHostInControl(hostState)) {
    isPreviewing_ = false;
  } else {
    engine_.setTransportPosition(std::nullopt);
  }
  hostState_ = hostState;
  hostTempo_ = transport ? transport->tempo : 0;
  engine_.renderBlock(output, frameCount, timeSeconds);
}

void Processor::applyProgram(std::shared_ptr<const Program> program) {
  program_ = std::move(program);
  engine_.scheduleEvents(program_->schedule);
  renderPrograms_.writeValue(program_);
}

void Processor::triggerNote(const MidiNoteOn& noteOn, int frameOffset) {
  renderPrograms_.fetchValue();
  const Program& program = *renderPrograms_.getValue();
  if (const SampleSlot* slot = program.slotsByNote[noteOn.note]) {
    // The engine starts a note that is later than the block at the block's end.
    constexpr double kMaxFrameOffset = 1e6;
    const double frame = std::round(frameOffset + noteOn.delaySeconds * sampleRate_);
    engine_.triggerSample(*slot, program.noteGain * noteOn.velocity, program.notePan,
                          static_cast<int>(std::min(frame, kMaxFrameOffset)));
  }
}

/** Gives the engine the host's position if the piece follows the host in this block. */
HostState Processor::followHost(const std::optional<HostTransport>& transport, int frameCount) {
  const SyncSettings sync = renderPrograms_.getValue()->sync;
  auto takeStart = takeDetector_.detectTakeStart(transport.value_or(HostTransport{}), sync,
                                                 frameCount / sampleRate_);
  if (sync.isStartLocked && startBar_ != 0) {
    takeStart.reset();
  }
  if (takeStart) {
    startBeat_ = takeStart->beat;
    startBar_ = takeStart->bar;
  }
  if (!transport) {
    return HostState::kNoTransport;
  }
  if (!transport->isMoving) {
    return HostState::kStopped;
  }
  if (!sync.isEnabled || startBar_ == 0) {
    return HostState::kNotFollowing;
  }
  const double elapsedBeats = transport->beatPosition - startBeat_;
  engine_.setTransportPosition(TransportPosition{
      .elapsedBeats = elapsedBeats,
      .tempo = transport->tempo,
      .catchUpBeats = takeStart ? std::max(0.0, elapsedBeats) : 0,
  });
  return elapsedBeats < 0 ? HostState::kBeforeStart : HostState::kFollowing;
}

}  // namespace laras
