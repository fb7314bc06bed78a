// The C interface of the WebAssembly build; wasmModule.ts declares the same functions.
// Each module instance holds one Instrument. Arrays and strings cross through `transferBuffer`,
// and a patch crosses field by field through `stagedPatch`.
#include <cstddef>
#include <cstdint>
#include <span>
#include <string>
#include <vector>

#include "host/Instrument.h"

#define WASM_EXPORT extern "C" __attribute__((visibility("default")))
#define WASM_IMPORT(name) __attribute__((import_module("notifications"), import_name(#name)))

namespace {

toliman::Instrument instrument;
toliman::InstrumentPatch stagedPatch;
std::vector<std::uint8_t> transferBuffer;

template <typename Element>
std::span<Element> viewTransferBuffer() {
  return {reinterpret_cast<Element*>(transferBuffer.data()),
          transferBuffer.size() / sizeof(Element)};
}

/// Index 0 is the preset id, 1 is the preset name, and the route ids follow.
std::string& getStagedString(std::size_t stringIndex) {
  if (stringIndex == 0) return stagedPatch.metadata.presetId;
  if (stringIndex == 1) return stagedPatch.metadata.presetName;
  return stagedPatch.metadata.routeIds.at(stringIndex - 2);
}

}  // namespace

WASM_EXPORT std::uint8_t* getTransferBuffer() { return transferBuffer.data(); }
WASM_EXPORT std::size_t getTransferByteCount() { return transferBuffer.size(); }
WASM_EXPORT void resizeTransferBuffer(std::size_t byteCount) { transferBuffer.resize(byteCount); }

WASM_EXPORT void stageInitPatch() { stagedPatch = {}; }
WASM_EXPORT void stageCurrentPatch() { stagedPatch = instrument.getPatch(); }
WASM_EXPORT double* getStagedValues() { return stagedPatch.values.data(); }
WASM_EXPORT bool getStagedUnsavedFlag() { return stagedPatch.metadata.hasUnsavedChanges; }
WASM_EXPORT void setStagedUnsavedFlag(bool hasUnsavedChanges) {
  stagedPatch.metadata.hasUnsavedChanges = hasUnsavedChanges;
}
WASM_EXPORT void readStagedString(std::size_t stringIndex) {
  const std::string& text = getStagedString(stringIndex);
  transferBuffer.assign(text.begin(), text.end());
}
WASM_EXPORT void writeStagedString(std::size_t stringIndex) {
  getStagedString(stringIndex).assign(transferBuffer.begin(), transferBuffer.end());
}
WASM_EXPORT void loadStagedPatch() {
  instrument.loadPatch(stagedPatch, toliman::ChangeOrigin::kInterface);
}
WASM_EXPORT void loadStagedMetadata() { instrument.setPatchMetadata(stagedPatch.metadata); }

WASM_EXPORT void saveState() { transferBuffer = instrument.saveState(); }
WASM_EXPORT bool restoreState() { return instrument.restoreState(transferBuffer); }

WASM_EXPORT void allocateRenderResources(double sampleRateHz) {
  instrument.allocateRenderResources(sampleRateHz);
}
WASM_EXPORT void deallocateRenderResources() { instrument.deallocateRenderResources(); }

WASM_EXPORT void scheduleMidiBytes(int frameOffset) {
  instrument.scheduleMidiBytes(frameOffset, transferBuffer);
}
WASM_EXPORT void scheduleMidiWord(int frameOffset, std::uint32_t word) {
  instrument.scheduleMidiWords(frameOffset, {&word, 1});
}
WASM_EXPORT void scheduleParameter(int frameOffset, int address, double value,
                                   std::uint32_t rampFrameCount) {
  instrument.scheduleParameter(frameOffset, address, value, rampFrameCount);
}

/// Leaves the left channel, then the right one, in the transfer buffer. NaN stands for an absent
/// `tempoBpm` or `beatPosition`, which is how `Instrument` treats it.
WASM_EXPORT void render(std::size_t frameCount, double tempoBpm, double beatPosition,
                        bool isPlaying) {
  transferBuffer.resize(2 * frameCount * sizeof(float));
  const std::span<float> samples = viewTransferBuffer<float>();
  instrument.render(samples.first(frameCount), samples.last(frameCount),
                    {tempoBpm, beatPosition, isPlaying});
}

WASM_EXPORT void setParameter(int address, double value) {
  instrument.setParameter(address, value, toliman::ChangeOrigin::kInterface);
}
WASM_EXPORT double getParameter(int address) { return instrument.getParameter(address); }
WASM_EXPORT void setTempo(double tempoBpm) { instrument.setTempo(tempoBpm); }
WASM_EXPORT double getTempo() { return instrument.getTempo(); }
WASM_EXPORT bool isIdle() { return instrument.isIdle(); }

WASM_EXPORT void takeMeterLevels() {
  transferBuffer.resize(sizeof(toliman::MeterLevels));
  viewTransferBuffer<toliman::MeterLevels>()[0] = instrument.takeMeterLevels();
}

WASM_EXPORT void noteOn(int note, int velocity) { instrument.noteOn(note, velocity); }
WASM_EXPORT void noteOff(int note) { instrument.noteOff(note); }
WASM_EXPORT void sendMidiMessage(int status, int data1, int data2) {
  instrument.sendMidiMessage({static_cast<std::uint8_t>(status), static_cast<std::uint8_t>(data1),
                              static_cast<std::uint8_t>(data2)});
}
WASM_EXPORT void setHold(bool isHoldOn) { instrument.setHold(isHoldOn); }
WASM_EXPORT void allNotesOff() { instrument.allNotesOff(); }
WASM_EXPORT void allSoundOff() { instrument.allSoundOff(); }

WASM_EXPORT void receiveMidiWord(toliman::MidiSourceId sourceId, std::uint32_t word) {
  instrument.receiveMidiWords(sourceId, {&word, 1});
}
WASM_EXPORT void setMidiChannel(int channel) { instrument.setMidiChannel(channel); }
WASM_EXPORT void setDisabledMidiSources() {
  instrument.setDisabledMidiSources(viewTransferBuffer<toliman::MidiSourceId>());
}
WASM_EXPORT void disconnectMidiSource(toliman::MidiSourceId sourceId) {
  instrument.disconnectMidiSource(sourceId);
}

WASM_IMPORT(onPatchReplaced) void onPatchReplaced();
WASM_IMPORT(onParameterChanged) void onParameterChanged(int address, double value);
WASM_IMPORT(onActiveNotesChanged) void onActiveNotesChanged(const int* notes, std::size_t noteCount);
WASM_IMPORT(onMidiMessage) void onMidiMessage(int status, int data1, int data2);
WASM_IMPORT(onTempoChanged) void onTempoChanged(double tempoBpm);

WASM_EXPORT void pollNotifications() {
  const auto [replacedPatch, parameterChanges, activeNotes, midiMessages, tempoBpm] =
      instrument.pollNotifications();
  if (replacedPatch) onPatchReplaced();
  for (const auto [address, value] : parameterChanges) onParameterChanged(address, value);
  if (activeNotes) onActiveNotesChanged(activeNotes->data(), activeNotes->size());
  for (const auto [status, data1, data2] : midiMessages) onMidiMessage(status, data1, data2);
  if (tempoBpm) onTempoChanged(*tempoBpm);
}
