// What must hold for any input. The seeded tests and libFuzzer check the same properties.
#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "host/ByteReader.h"
#include "host/ByteWriter.h"
#include "host/Crc32.h"
#include "host/Instrument.h"
#include "midi/MidiByteDecoder.h"
#include "midi/UniversalPacketDecoder.h"

namespace toliman {

inline bool isValidMessage(MidiMessage message) {
  return message.isChannelMessage() && message.hasValidData();
}

/// The byte decoder yields only valid messages, and decodes a note-off that follows any input.
inline bool checkByteDecoder(std::span<const std::uint8_t> input) {
  MidiByteDecoder decoder;
  for (const std::uint8_t byte : input) {
    const auto message = decoder.decodeByte(byte);
    if (message && !isValidMessage(*message)) return false;
  }
  decoder.decodeByte(0x80);
  decoder.decodeByte(60);
  return decoder.decodeByte(0) == MidiMessage{0x80, 60, 0};
}

/// The packet decoder yields only valid messages.
inline bool checkPacketDecoder(std::span<const std::uint8_t> input) {
  ByteReader reader(input);
  std::vector<std::uint32_t> words(input.size() / sizeof(std::uint32_t));
  for (std::uint32_t& word : words) word = reader.readNumber<std::uint32_t>();

  UniversalPacketDecoder decoder(words);
  while (const auto message = decoder.decodeNextMessage()) {
    if (!isValidMessage(*message)) return false;
  }
  return true;
}

/// State is either refused with no effect, or loads values within their ranges. `input` is given a
/// correct checksum, because otherwise nothing but the checksum comparison would run.
inline bool checkStateReader(std::span<const std::uint8_t> input) {
  ByteWriter state;
  for (const std::uint8_t byte : input) state.writeNumber(byte);
  state.writeNumber(computeCrc32(input));

  Instrument instrument;
  if (!instrument.restoreState(state.getBytes())) return instrument.getPatch() == InstrumentPatch{};
  for (int address = 0; address < kParameterCount; ++address) {
    const double value = instrument.getParameter(address);
    if (value != clampParameterValue(address, value)) return false;
  }
  return true;
}

}  // namespace toliman
