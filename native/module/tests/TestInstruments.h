#pragma once

#include "../InstrumentLoader.h"
#include "TestFiles.h"
#include "TestSignals.h"

namespace laras::test {

/** Returns the bank file of an instrument with one sample, "sine". */
inline std::vector<uint8_t> createSineInstrumentFile() {
  return encodeInstrumentFile({{"sine", createSine(1000, 0.5, 1)}});
}

/** An InstrumentMapper that has only the instrument "test". */
inline bool mapTestInstrument(SampleBank& bank, const std::string& instrument) {
  return instrument == "test" && bank.addInstrument(instrument, createSineInstrumentFile());
}

}  // namespace laras::test
