#pragma once

#include <cstdint>
#include <memory>
#include <span>
#include <vector>

#include "SampleBank.h"

namespace laras::test {

inline constexpr float kImpulseLevel = 0.5f;
/** Low enough that 48 voices stay below the limiter's threshold. */
inline constexpr float kConstantLevel = 1.0f / 128;
inline constexpr float kGongLevel = 1.0f / 4;

/**
 * Returns a bank with the instrument "test", whose samples are easy to find in rendered audio:
 * - "impulse": one frame at kImpulseLevel.
 * - "constant" and "otherConstant": 4 s at kConstantLevel, so the output level counts the voices.
 * - "gong": 4 s at kGongLevel, exempt from stealing.
 * - "sine": 1 s of 1 kHz at nearly full scale.
 */
std::shared_ptr<SampleBank> createTestBank();

std::vector<int16_t> createSine(double frequencyHz, double amplitude, double seconds);

/** Returns the index of each impulse's peak, at any output rate. */
std::vector<int> findImpulses(std::span<const float> frames);

float measurePeak(std::span<const float> frames);

/** Returns the largest difference between adjacent frames. A click is a large one. */
float measureLargestStep(std::span<const float> frames);

}  // namespace laras::test
