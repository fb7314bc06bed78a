import { FIRST_NOTE_DURATION_MS, StartupQueue } from './StartupQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openQueueAfter(earlyMethodNames) {
  const queue = new StartupQueue();
  const sentMethodNames = [];
  const pushCall = (methodName) => queue.push({ type: 'call', methodName, methodArguments: [] });
  earlyMethodNames.forEach(pushCall);
  queue.open(({ methodName }) => sentMethodNames.push(methodName));
  return { sentMethodNames, pushCall };
}

test('calls pass without delay when the first key is still down', () => {
  const { sentMethodNames, pushCall } = openQueueAfter(['loadValues', 'noteOn']);

  pushCall('noteOff');

  expect(sentMethodNames).toEqual(['loadValues', 'noteOn', 'noteOff']);
});

test('a note that ended before the audio started has its note-off postponed', () => {
  const { sentMethodNames } = openQueueAfter(['loadValues', 'noteOn', 'noteOff']);

  expect(sentMethodNames).toEqual(['loadValues', 'noteOn']);
});

test('calls made during the first note follow its note-off', async () => {
  const { sentMethodNames, pushCall } = openQueueAfter(['noteOn', 'noteOff']);

  pushCall('setHold');
  await jest.advanceTimersByTimeAsync(FIRST_NOTE_DURATION_MS);

  expect(sentMethodNames).toEqual(['noteOn', 'noteOff', 'setHold']);
});
