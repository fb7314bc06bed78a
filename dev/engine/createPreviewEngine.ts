import { DEFAULT_TEMPO_BPM } from '@/src/patch/formulas';
import type { MeterLevels, SynthEngineEvents } from '@/src/services/SynthEngine';

import { PreviewAudioSession } from './PreviewAudioSession';
import type { ParameterGesture, PreviewEngine } from './PreviewEngine';
import { PreviewMidiSources } from './PreviewMidiSources';
import { PreviewPatch } from './PreviewPatch';
import { TypedEmitter } from './TypedEmitter';
import { WorkletConnection } from './WorkletConnection';
import type { ProcessorReport } from './workletProtocol';

/** Returns at once. The engine loads in the background and sounds from the first user gesture. */
export function createPreviewEngine(): PreviewEngine {
  const emitter = new TypedEmitter<SynthEngineEvents>();
  const hostEmitter = new TypedEmitter<{ gesture: ParameterGesture }>();
  const connection = new WorkletConnection();
  const session = new PreviewAudioSession(connection, emitter);
  const midiSources = new PreviewMidiSources(connection, emitter);
  const patch = new PreviewPatch(connection, emitter);

  let levels: MeterLevels = { leftPeak: 0, rightPeak: 0, activeVoiceCount: 0 };
  let fallbackTempoBpm = DEFAULT_TEMPO_BPM;
  let hostTempoBpm: number | null = null;
  let isBluetoothGranted = true;

  function handleReport({ meterLevels, notifications }: ProcessorReport): void {
    levels = {
      leftPeak: Math.max(levels.leftPeak, meterLevels.leftPeak),
      rightPeak: Math.max(levels.rightPeak, meterLevels.rightPeak),
      activeVoiceCount: meterLevels.activeVoiceCount,
    };
    const { parameterChanges, activeNotes, midiMessages, tempoBpm } = notifications;
    if (parameterChanges.length > 0) patch.handleHostChanges(parameterChanges);
    if (activeNotes) emitter.emit('activeNotesChanged', { notes: activeNotes });
    for (const message of midiMessages) emitter.emit('midiMessageReceived', message);
    if (tempoBpm) emitter.emit('tempoChanged', { tempoBpm });
  }

  connection.open(handleReport).then(
    () => session.handleConnectionOpened(),
    (error: Error) => session.handleConnectionFailed(error),
  );

  return {
    noteOn: (note, velocity) => connection.callMethod('noteOn', note, velocity),
    noteOff: (note) => connection.callMethod('noteOff', note),
    sendMidiMessage: (...bytes) => connection.callMethod('sendMidiMessage', ...bytes),
    allNotesOff: () => connection.callMethod('allNotesOff'),
    allSoundOff: () => connection.callMethod('allSoundOff'),
    setHold: (isEnabled) => connection.callMethod('setHold', isEnabled),

    setPatch: (newPatch) => patch.setPatch(newPatch),
    getPatch: () => patch.getPatch(),
    setParameter: (address, value) => patch.setParameter(address, value),
    setPatchMetadata: (metadata) => patch.setMetadata(metadata),
    beginParameterGesture: (address) => hostEmitter.emit('gesture', { address, phase: 'began' }),
    endParameterGesture: (address) => hostEmitter.emit('gesture', { address, phase: 'ended' }),

    getMeterLevels() {
      const currentLevels = levels;
      levels = { ...levels, leftPeak: 0, rightPeak: 0 };
      return currentLevels;
    },
    getTempo: () => hostTempoBpm ?? fallbackTempoBpm,
    addListener: (eventName, listener) => emitter.addListener(eventName, listener),

    setTempo(tempoBpm) {
      fallbackTempoBpm = tempoBpm;
      connection.callMethod('setTempo', tempoBpm);
    },
    setBuffer: (bufferFrames) => session.setBuffer(bufferFrames),
    setIaa() {
      // A browser has no inter-app audio.
    },
    setMidiChannel: (channel) => connection.callMethod('setMidiChannel', channel),
    setDisabledMidiSources: (deviceIds) => midiSources.setDisabledDevices(deviceIds),
    getMidiDevices: () => midiSources.getDevices(),
    getAudioStatus: () => session.getStatus(),
    startAudio: () => session.startAudio(),
    presentBluetoothPairing: async () => (isBluetoothGranted ? 'presented' : 'permissionDenied'),

    analyser: connection.analyser,
    dispose: () => connection.close(),

    simulation: {
      connectMidiDevice: (device) => midiSources.connectDevice(device),
      disconnectMidiDevice: (deviceId) => midiSources.disconnectDevice(deviceId),
      sendMidiFromDevice: (deviceId, message) => midiSources.sendMessage(deviceId, message),
      setBluetoothPermission(isGranted) {
        isBluetoothGranted = isGranted;
      },
      beginInterruption: () => session.beginInterruption(),
      endInterruption: () => session.endInterruption(),
      failAudio: (reason) => session.failAudio(reason),
    },

    host: {
      setTransport(transport) {
        hostTempoBpm = transport.tempoBpm;
        connection.setTransport(transport);
      },
      automateParameter(address, value, rampSeconds = 0) {
        const rampFrameCount = Math.round(rampSeconds * connection.context.sampleRate);
        connection.callMethod('scheduleParameter', 0, address, value, rampFrameCount);
      },
      sendMidi: (message) => connection.callMethod('scheduleMidiMessage', 0, message),
      saveState: () => patch.saveState(),
      restoreState: (state) => patch.restoreState(state),
      addGestureListener: (listener) => hostEmitter.addListener('gesture', listener),
    },
  };
}
