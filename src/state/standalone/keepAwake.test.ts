import { createFakeServices } from '@/test/support/fakeServices';

import { connectKeepAwake } from './keepAwake';

const MINUTE_MS = 60_000;

function connectFakeServices() {
  jest.useFakeTimers();
  const services = createFakeServices();
  return {
    disconnect: connectKeepAwake(services),
    setActiveNotes: (notes) => services.engine.emit('activeNotesChanged', { notes }),
    setKeepAwake: services.system.setKeepAwake,
  };
}

test('the screen may lock before any note is played', () => {
  expect(connectFakeServices().setKeepAwake).not.toHaveBeenCalled();
});

test('the screen stays awake through a rest and a long note', () => {
  const { setActiveNotes, setKeepAwake } = connectFakeServices();

  setActiveNotes([60]);
  setActiveNotes([]);
  jest.advanceTimersByTime(4 * MINUTE_MS);
  setActiveNotes([62]);
  jest.advanceTimersByTime(60 * MINUTE_MS);

  expect(setKeepAwake.mock.calls).toEqual([[true]]);
});

test('the screen may lock 5 minutes after the last release', () => {
  const { setActiveNotes, setKeepAwake } = connectFakeServices();

  setActiveNotes([60]);
  setActiveNotes([]);
  jest.advanceTimersByTime(5 * MINUTE_MS);

  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('disconnecting lets the screen lock', () => {
  const { setActiveNotes, setKeepAwake, disconnect } = connectFakeServices();
  setActiveNotes([60]);

  disconnect();

  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});
