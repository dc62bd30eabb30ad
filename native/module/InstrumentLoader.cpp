#include "InstrumentLoader.h"

#include <utility>

#include "../core/io/InstrumentFile.h"

namespace laras {

InstrumentLoader::InstrumentLoader(InstrumentMapper mapInstrument)
    : mapInstrument_(std::move(mapInstrument)) {}

std::optional<std::string> InstrumentLoader::loadInstruments(
    const std::vector<std::string>& instruments) const {
  std::optional<std::string> errorMessage;
  for (const std::string& instrument : instruments) {
    if (!bank_->hasInstrument(instrument) && !mapInstrument_(*bank_, instrument)) {
      errorMessage = "The bank file is missing or invalid for instrument " + instrument;
    }
  }
  return errorMessage;
}

InstrumentMapper createDirectoryMapper(std::string directory) {
  return [directory = std::move(directory)](SampleBank& bank, const std::string& instrument) {
    return mapInstrumentFile(bank, instrument, directory + "/" + instrument + ".bank");
  };
}

}  // namespace laras
