import { EventEmitter } from 'node:events';

import { INIT_FLAT_PATCH, unflattenPatch } from '@/src/patch/flatPatch';
import { DEFAULT_TEMPO_BPM } from '@/src/patch/formulas';

/** A `SynthEngine` whose methods are Jest mocks. It keeps the patch, and `emit` raises its events. */
export function createFakeEngine(initialPatch = {}) {
  const emitter = new EventEmitter().setMaxListeners(0);
  let patch = {
    ...INIT_FLAT_PATCH,
    presetId: '',
    presetName: 'Init',
    hasUnsavedChanges: false,
    ...initialPatch,
  };
  let tempoBpm = DEFAULT_TEMPO_BPM;

  return {
    noteOn: jest.fn(),
    noteOff: jest.fn(),
    sendMidiMessage: jest.fn(),
    allNotesOff: jest.fn(),
    allSoundOff: jest.fn(),
    setHold: jest.fn(),
    getPatch: jest.fn(() => patch),
    setPatch: jest.fn((newPatch) => {
      patch = newPatch;
    }),
    setParameter: jest.fn((address, value) => {
      patch = { ...patch, values: patch.values.with(address, value) };
    }),
    setPatchMetadata: jest.fn((metadata) => {
      patch = { ...patch, ...metadata };
    }),
    beginParameterGesture: jest.fn(),
    endParameterGesture: jest.fn(),
    getMeterLevels: jest.fn(() => ({ leftPeak: 0, rightPeak: 0, activeVoiceCount: 0 })),
    getTempo: jest.fn(() => tempoBpm),
    setTempo: jest.fn((newTempoBpm) => {
      tempoBpm = newTempoBpm;
    }),
    setBuffer: jest.fn(),
    setIaa: jest.fn(),
    setMidiChannel: jest.fn(),
    setDisabledMidiSources: jest.fn(),
    getMidiDevices: jest.fn(() => []),
    getAudioStatus: jest.fn(() => ({ state: 'running', sampleRateHz: 48000, bufferFrames: 256 })),
    startAudio: jest.fn(),
    presentBluetoothPairing: jest.fn(async () => 'presented'),

    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit(eventName, event) {
      emitter.emit(eventName, event);
    },
  };
}

/** The patch that the fake engine has been given, in structured form. */
export function readEnginePatch(engine) {
  return unflattenPatch(engine.getPatch(), () => '');
}
