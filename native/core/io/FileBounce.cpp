#include "FileBounce.h"

#include <cerrno>
#include <cstdio>
#include <list>
#include <system_error>

namespace laras {
namespace {

using Code = FileBounceResult::Code;

/** Writes one file, and deletes it on destruction unless keepFile was called. */
class FileSink final : public ByteSink {
 public:
  explicit FileSink(std::string path)
      : path_(std::move(path)), file_(std::fopen(path_.c_str(), "wb")) {
    shouldDelete_ = recordResult(file_ != nullptr);
  }
  FileSink(const FileSink&) = delete;
  FileSink& operator=(const FileSink&) = delete;

  ~FileSink() override {
    closeFile();
    if (shouldDelete_) {
      std::remove(path_.c_str());
    }
  }

  bool writeBytes(std::span<const uint8_t> bytes) override {
    return recordResult(std::fwrite(bytes.data(), 1, bytes.size(), file_) == bytes.size());
  }

  void closeFile() {
    if (file_) {
      recordResult(std::fclose(file_) == 0);
      file_ = nullptr;
    }
  }

  void keepFile() { shouldDelete_ = false; }

  const std::optional<FileBounceResult>& getFailure() const { return failure_; }

 private:
  bool recordResult(bool hasSucceeded) {
    if (!hasSucceeded && !failure_) {
      const int errorNumber = errno;
      failure_ = {errorNumber == ENOSPC || errorNumber == EDQUOT ? Code::kNoSpace : Code::kFailed,
                  "Cannot write " + path_ + ": " + std::generic_category().message(errorNumber)};
    }
    return hasSucceeded;
  }

  const std::string path_;
  std::FILE* file_;
  bool shouldDelete_ = false;
  std::optional<FileBounceResult> failure_;
};

std::optional<FileBounceResult> findFailure(const std::list<FileSink>& sinks) {
  for (const FileSink& sink : sinks) {
    if (sink.getFailure()) {
      return sink.getFailure();
    }
  }
  return std::nullopt;
}

}  // namespace

FileBounceResult bounceToFiles(BounceSettings settings,
                               const std::vector<FileBounceOutput>& outputs,
                               const std::function<bool(double)>& onProgress) {
  std::list<FileSink> sinks;
  std::vector<BounceOutput> bounceOutputs;
  for (const FileBounceOutput& output : outputs) {
    ByteSink* sink = output.path ? &sinks.emplace_back(*output.path) : nullptr;
    bounceOutputs.push_back({output.trackIds, sink});
  }
  if (const auto failure = findFailure(sinks)) {
    return *failure;
  }
  const auto bounce = Bounce::createBounce(std::move(settings), bounceOutputs);
  if (!bounce) {
    return {Code::kFailed, "The bounce has an invalid schedule, track id or frame count"};
  }

  for (auto status = Bounce::Status::kRunning; status == Bounce::Status::kRunning;) {
    status = bounce->renderStep();
    if (!onProgress(bounce->getProgress())) {
      return {Code::kCancelled, "The bounce was cancelled"};
    }
  }
  for (FileSink& sink : sinks) {
    sink.closeFile();
  }
  if (const auto failure = findFailure(sinks)) {
    return *failure;
  }
  for (FileSink& sink : sinks) {
    sink.keepFile();
  }
  return {};
}

}  // namespace laras
