#pragma once

#include <functional>
#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "../core/SampleBank.h"

namespace laras {

/** Adds one instrument from the app's bundle to `bank`. Returns false if it is missing or invalid.
 */
using InstrumentMapper = std::function<bool(SampleBank& bank, const std::string& instrument)>;

/** A sample bank and the source of its instruments. Copies share the bank. */
class InstrumentLoader {
 public:
  /** `mapInstrument` may be called from several threads at once. */
  explicit InstrumentLoader(InstrumentMapper mapInstrument);

  const std::shared_ptr<SampleBank>& getBank() const { return bank_; }

  /**
   * Loads those of `instruments` that are not loaded yet, and blocks while it reads them. Returns
   * an error message if any failed; the others are still loaded.
   */
  [[nodiscard]] std::optional<std::string> loadInstruments(
      const std::vector<std::string>& instruments) const;

 private:
  const InstrumentMapper mapInstrument_;
  const std::shared_ptr<SampleBank> bank_ = std::make_shared<SampleBank>();
};

/** Returns a mapper for a directory of `<instrument>.bank` files. */
InstrumentMapper createDirectoryMapper(std::string directory);

}  // namespace laras
