import { PARAMETERS } from '@/src/patch/parameterTable';
import { connectStores, createStores } from '@/src/state/stores';
import { createFakeServices, failStorageMethod } from '@/test/support/fakeServices';

const LAUNCH_TIME = '2027-01-04T18:00:00.000Z';
const FLUSH_DELAY_MS = 5000;
const DAY_MS = 24 * 60 * 60 * 1000;

function launchStores(services = createFakeServices()) {
  const stores = createStores(services);
  connectStores(stores, services);
  const { updateSettings } = stores.standaloneStores.settingsStore.getState();
  return { ...services, ...stores, updateSettings };
}

function readQueue(storage) {
  const json = storage.preferences.getString('analytics');
  return json === undefined ? [] : JSON.parse(json).data;
}

function readFlushedEventNames(storage) {
  jest.advanceTimersByTime(FLUSH_DELAY_MS);
  return readQueue(storage).map(({ name }) => name);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(LAUNCH_TIME) }));

test('launch does not read the queue', () => {
  const services = createFakeServices();
  const getString = jest.spyOn(services.storage.preferences, 'getString');

  launchStores(services);

  expect(getString).not.toHaveBeenCalledWith('analytics');
});

test('events are queued in order', () => {
  const { engine, storage, libraryStore } = launchStores();

  libraryStore.getState().loadInitPatch();
  engine.emit('interrupted', { phase: 'began' });
  engine.emit('interrupted', { phase: 'ended' });
  engine.emit('audioStatusChanged', { state: 'failed', reason: 'No audio output is available.' });

  expect(readFlushedEventNames(storage)).toEqual([
    'appLaunched',
    'presetChanged',
    'audioInterrupted',
    'audioFailed',
  ]);
});

test('an event holds no user text', () => {
  const { engine, storage } = launchStores();

  engine.emit('midiDisconnected', { id: '1001', name: 'Studio Keyboard' });
  jest.advanceTimersByTime(FLUSH_DELAY_MS);

  expect(readQueue(storage).at(-1)).toEqual({ name: 'midiDisconnected', timestamp: LAUNCH_TIME });
});

test('an edit in progress postpones the write', () => {
  const { storage, patchStore } = launchStores();

  jest.advanceTimersByTime(FLUSH_DELAY_MS - 1);
  patchStore.getState().setParameter(PARAMETERS.masterLevel.address, 0.123);
  jest.advanceTimersByTime(FLUSH_DELAY_MS - 1);

  expect(readQueue(storage)).toEqual([]);
});

test('a launch drops the events of more than 7 days ago', () => {
  const { engine, storage } = launchStores();
  engine.emit('interrupted', { phase: 'began' });
  jest.advanceTimersByTime(7 * DAY_MS);

  launchStores(createFakeServices({ storage }));

  expect(readFlushedEventNames(storage)).toEqual(['appLaunched']);
});

test('opting out empties the queue at once', () => {
  const { storage, updateSettings } = launchStores();
  expect(readFlushedEventNames(storage)).toEqual(['appLaunched']);

  updateSettings({ analyticsOptOut: true });

  expect(readQueue(storage)).toEqual([]);
});

test('events from before and during an opt-out are not queued after opting in', () => {
  const { engine, storage, updateSettings } = launchStores();
  updateSettings({ analyticsOptOut: true });
  engine.emit('interrupted', { phase: 'began' });

  updateSettings({ analyticsOptOut: false });

  expect(readFlushedEventNames(storage)).toEqual([]);
});

test('a failed queue write is not shown', () => {
  const { storage, toastStore } = launchStores();
  failStorageMethod(storage.preferences, 'set');

  jest.advanceTimersByTime(FLUSH_DELAY_MS);

  expect(toastStore.getState().toast).toBeNull();
});
