#pragma once

#include <cmath>
#include <cstddef>
#include <cstdint>
#include <random>

#include "engine/MidiMessage.h"
#include "host/InstrumentPatch.h"

namespace toliman {

/// Seeded test input. It avoids the standard distributions, which differ between libraries.
class RandomInput {
 public:
  explicit RandomInput(int seed) : generator_(static_cast<std::uint32_t>(seed)) {}

  /// In [0, limit).
  int generateInteger(int limit) { return static_cast<int>(generateFraction() * limit); }
  std::uint8_t generateByte(int limit = 256) {
    return static_cast<std::uint8_t>(generateInteger(limit));
  }
  std::uint32_t generateWord() { return static_cast<std::uint32_t>(generator_()); }
  /// In [0, 1).
  double generateFraction() { return generateWord() * 0x1p-32; }

  /// Half of the values are an end of the parameter's range.
  double generateValue(int address) {
    const ParameterRange& range = kParameterRanges[static_cast<std::size_t>(address)];
    return clampParameterValue(address,
                               std::lerp(range.min, range.max, 2.0 * generateFraction() - 0.5));
  }

  InstrumentPatch generatePatch() {
    InstrumentPatch patch;
    for (int address = 0; address < kParameterCount; ++address) {
      patch.values[static_cast<std::size_t>(address)] = generateValue(address);
    }
    return patch;
  }

  /// Any channel message that needs no later release: neither a note-on nor the sustain pedal.
  MidiMessage generateExpressionMessage() {
    const auto status = static_cast<std::uint8_t>(0xA0 + generateInteger(0x50));
    const std::uint8_t data1 = generateByte(128);
    return {status, data1 == kSustainController ? std::uint8_t{kModWheelController} : data1,
            generateByte(128)};
  }

  /// A note-on or a pedal press. The same message with a `data2` of 0 releases it.
  MidiMessage generatePressMessage() {
    const bool isPedal = generateInteger(16) == 0;
    return {static_cast<std::uint8_t>((isPedal ? 0xB0 : 0x90) + generateInteger(16)),
            isPedal ? std::uint8_t{kSustainController} : generateByte(128), generateByte(128)};
  }

 private:
  std::mt19937 generator_;
};

}  // namespace toliman
