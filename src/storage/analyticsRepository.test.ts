import version1Record from '@/test/fixtures/version1/analytics.json';
import { createMemoryStorage } from '@/test/support/fakeServices';

import { createAnalyticsRepository } from './analyticsRepository';

/** Returns the stored queue after `events` are appended to the version 1 fixture at `time`. */
function appendToFixture(time, events) {
  jest.useFakeTimers({ now: new Date(time) });
  const storage = createMemoryStorage();
  storage.set('analytics', JSON.stringify(version1Record));
  createAnalyticsRepository(storage).appendEvents(events);
  return JSON.parse(storage.getString('analytics')).data;
}

test('a new event follows every event of a version 1 queue', () => {
  const event = { name: 'appLaunched', timestamp: '2027-01-05T09:00:00.000Z' };

  expect(appendToFixture(event.timestamp, [event])).toEqual([...version1Record.data, event]);
});

test('events are dropped after 7 days', () => {
  const queue = appendToFixture('2027-01-11T18:03:30.000Z', []);

  expect(queue).toEqual([{ name: 'audioFailed', timestamp: '2027-01-04T18:04:00.000Z' }]);
});

test('the queue keeps only the newest 500 events', () => {
  const event = { name: 'presetChanged', timestamp: '2027-01-05T09:00:00.000Z' };
  const newEvents = Array(500).fill(event);

  expect(appendToFixture(event.timestamp, newEvents)).toEqual(newEvents);
});
