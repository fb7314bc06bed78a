// The C interface of the WebAssembly build; wasmModule.ts declares the same functions.
// Each module instance holds one Instrument. Arrays and strings cross through `transferBuffer`,
// and a patch crosses field by field through `stagedPatch`.
#include <cstddef>
#include <cstdint>
#include <span>
#include <string>
#include <vector>

#include "host/Instrument.h"

#define WASM_EXPORT(name) __attribute__((export_name(#name))) name
#define WASM_IMPORT(name) __attribute__((import_module("notifications"), import_name(#name))) name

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

std::uint8_t* WASM_EXPORT(getTransferBuffer)() { return transferBuffer.data(); }
std::size_t WASM_EXPORT(getTransferByteCount)() { return transferBuffer.size(); }
void WASM_EXPORT(resizeTransferBuffer)(std::size_t byteCount) { transferBuffer.resize(byteCount); }

void WASM_EXPORT(stageInitPatch)() { stagedPatch = {}; }
void WASM_EXPORT(stageCurrentPatch)() { stagedPatch = instrument.getPatch(); }
double* WASM_EXPORT(getStagedValues)() { return stagedPatch.values.data(); }
bool WASM_EXPORT(getStagedUnsavedFlag)() { return stagedPatch.metadata.hasUnsavedChanges; }
void WASM_EXPORT(setStagedUnsavedFlag)(bool hasUnsavedChanges) {
  stagedPatch.metadata.hasUnsavedChanges = hasUnsavedChanges;
}
void WASM_EXPORT(readStagedString)(std::size_t stringIndex) {
  const std::string& text = getStagedString(stringIndex);
  transferBuffer.assign(text.begin(), text.end());
}
void WASM_EXPORT(writeStagedString)(std::size_t stringIndex) {
  getStagedString(stringIndex).assign(transferBuffer.begin(), transferBuffer.end());
}
void WASM_EXPORT(loadStagedPatch)() {
  instrument.loadPatch(stagedPatch, toliman::ChangeOrigin::kInterface);
}
void WASM_EXPORT(loadStagedMetadata)() { instrument.setPatchMetadata(stagedPatch.metadata); }

void WASM_EXPORT(saveState)() { transferBuffer = instrument.saveState(); }
bool WASM_EXPORT(restoreState)() { return instrument.restoreState(transferBuffer); }

void WASM_EXPORT(allocateRenderResources)(double sampleRateHz) {
  instrument.allocateRenderResources(sampleRateHz);
}
void WASM_EXPORT(deallocateRenderResources)() { instrument.deallocateRenderResources(); }

void WASM_EXPORT(scheduleMidiBytes)(int frameOffset) {
  instrument.scheduleMidiBytes(frameOffset, transferBuffer);
}
void WASM_EXPORT(scheduleMidiWord)(int frameOffset, std::uint32_t word) {
  instrument.scheduleMidiWords(frameOffset, {&word, 1});
}
void WASM_EXPORT(scheduleParameter)(int frameOffset, int address, double value,
                                    std::uint32_t rampFrameCount) {
  instrument.scheduleParameter(frameOffset, address, value, rampFrameCount);
}

/// Leaves the left channel, then the right one, in the transfer buffer. NaN stands for an absent
/// `tempoBpm` or `beatPosition`, which is how `Instrument` treats it.
void WASM_EXPORT(render)(std::size_t frameCount, double tempoBpm, double beatPosition,
                         bool isPlaying) {
  transferBuffer.resize(2 * frameCount * sizeof(float));
  const std::span<float> samples = viewTransferBuffer<float>();
  instrument.render(samples.first(frameCount), samples.last(frameCount),
                    {tempoBpm, beatPosition, isPlaying});
}

void WASM_EXPORT(setParameter)(int address, double value) {
  instrument.setParameter(address, value, toliman::ChangeOrigin::kInterface);
}
double WASM_EXPORT(getParameter)(int address) { return instrument.getParameter(address); }
void WASM_EXPORT(setTempo)(double tempoBpm) { instrument.setTempo(tempoBpm); }
double WASM_EXPORT(getTempo)() { return instrument.getTempo(); }
bool WASM_EXPORT(isIdle)() { return instrument.isIdle(); }

void WASM_EXPORT(takeMeterLevels)() {
  transferBuffer.resize(sizeof(toliman::MeterLevels));
  viewTransferBuffer<toliman::MeterLevels>()[0] = instrument.takeMeterLevels();
}

void WASM_EXPORT(noteOn)(int note, int velocity) { instrument.noteOn(note, velocity); }
void WASM_EXPORT(noteOff)(int note) { instrument.noteOff(note); }
void WASM_EXPORT(sendMidiMessage)(int status, int data1, int data2) {
  instrument.sendMidiMessage({static_cast<std::uint8_t>(status), static_cast<std::uint8_t>(data1),
                              static_cast<std::uint8_t>(data2)});
}
void WASM_EXPORT(setHold)(bool isHoldOn) { instrument.setHold(isHoldOn); }
void WASM_EXPORT(allNotesOff)() { instrument.allNotesOff(); }
void WASM_EXPORT(allSoundOff)() { instrument.allSoundOff(); }

void WASM_EXPORT(receiveMidiWord)(toliman::MidiSourceId sourceId, std::uint32_t word) {
  instrument.receiveMidiWords(sourceId, {&word, 1});
}
void WASM_EXPORT(setMidiChannel)(int channel) { instrument.setMidiChannel(channel); }
void WASM_EXPORT(setDisabledMidiSources)() {
  instrument.setDisabledMidiSources(viewTransferBuffer<toliman::MidiSourceId>());
}
void WASM_EXPORT(disconnectMidiSource)(toliman::MidiSourceId sourceId) {
  instrument.disconnectMidiSource(sourceId);
}

void WASM_IMPORT(onPatchReplaced)();
void WASM_IMPORT(onParameterChanged)(int address, double value);
void WASM_IMPORT(onActiveNotesChanged)(const int* notes, std::size_t noteCount);
void WASM_IMPORT(onMidiMessage)(int status, int data1, int data2);
void WASM_IMPORT(onTempoChanged)(double tempoBpm);

void WASM_EXPORT(pollNotifications)() {
  const auto [replacedPatch, parameterChanges, activeNotes, midiMessages, tempoBpm] =
      instrument.pollNotifications();
  if (replacedPatch) onPatchReplaced();
  for (const auto [address, value] : parameterChanges) onParameterChanged(address, value);
  if (activeNotes) onActiveNotesChanged(activeNotes->data(), activeNotes->size());
  for (const auto [status, data1, data2] : midiMessages) onMidiMessage(status, data1, data2);
  if (tempoBpm) onTempoChanged(*tempoBpm);
}
