#pragma once

#include <functional>
#include <optional>
#include <string>
#include <vector>

#include "../Bounce.h"

namespace laras {

struct FileBounceOutput {
  std::vector<std::string> trackIds;
  /** With nullopt, the output counts towards the common gain but is not written. */
  std::optional<std::string> path;
};

struct FileBounceResult {
  enum class Code { kFinished, kCancelled, kNoSpace, kFailed };

  Code code = Code::kFinished;
  /** For programmers. Empty when finished. */
  std::string message = {};
};

/**
 * Runs a whole Bounce on the calling thread. `onProgress` receives a fraction from 0 to 1 about
 * once per second of audio, and returns false to cancel. Unless it finishes, no file is left.
 */
FileBounceResult bounceToFiles(BounceSettings settings,
                               const std::vector<FileBounceOutput>& outputs,
                               const std::function<bool(double)>& onProgress);

}  // namespace laras
