import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSystemClock } from '../../platform/system';
import { createNotificationThrottle } from './notificationThrottle';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createThrottle() {
  const shownIds = [];
  const throttle = createNotificationThrottle({
    clock: createSystemClock(),
    showNotification: async ({ id }) => void shownIds.push(id),
    buildSummary: eventCount => ({ id: `summary of ${eventCount}` }),
  });
  const submitIds = (...ids) => throttle.submitNotifications(ids.map(id => ({ id })));
  return { shownIds, submitIds, throttle };
}

test('shows a few notifications one by one', async () => {
  const { shownIds, submitIds } = createThrottle();
  await submitIds('a', 'b', 'c');
  expect(shownIds).toEqual(['a', 'b', 'c']);
});

test('shows a backlog as one summary', async () => {
  const { shownIds, submitIds } = createThrottle();
  await submitIds(...Array.from({ length: 500 }, (_, index) => String(index)));
  await vi.runAllTimersAsync();
  expect(shownIds).toEqual(['summary of 500']);
});

test('holds back a backlog that arrives in small batches, and reports it a minute later', async () => {
  const { shownIds, submitIds } = createThrottle();
  for (const id of 'abcdefgg') await submitIds(id);
  expect(shownIds).toEqual(['a', 'b', 'c', 'd']);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(shownIds.slice(4)).toEqual(['e', 'f', 'g']);
});

test('shows nothing that was held back once it is stopped', async () => {
  const { shownIds, submitIds, throttle } = createThrottle();
  await submitIds('a', 'b', 'c', 'd');
  await submitIds('e');
  throttle.stop();
  await vi.runAllTimersAsync();
  expect(shownIds).toEqual(['summary of 4']);
});
