import { act } from '@testing-library/react-native';

export function emitEngineEvent(engine, eventName, event) {
  act(() => engine.emit(eventName, event));
}

export function receiveControlChange(engine, controller, value) {
  emitEngineEvent(engine, 'midiMessageReceived', { status: 0xb0, data1: controller, data2: value });
}
