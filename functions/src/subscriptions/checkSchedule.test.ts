import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/primitives';
import { TEST_NOW } from '@/tests/support/builders';
import { getNextCheckTime } from './checkSchedule';

describe('getNextCheckTime', () => {
  it.each([
    ['a day later in the middle of a period', 20 * DAY_MS, DAY_MS],
    ['an hour before expiry on the last day', 5 * HOUR_MS, 4 * HOUR_MS],
    ['at expiry in the last hour', HOUR_MS, HOUR_MS],
    ['a minute later at expiry', 0, MINUTE_MS],
    ['at twice the time since expiry on the first day', -2 * HOUR_MS, 2 * HOUR_MS],
    ['a day later long after expiry', -50 * DAY_MS, DAY_MS],
  ])('is %s', (_variant, remainingMs, expectedDelayMs) => {
    const expiresAt = addDuration(TEST_NOW, remainingMs);

    expect(getNextCheckTime({ expiresAt, needsAcknowledgement: false }, TEST_NOW)).toBe(
      addDuration(TEST_NOW, expectedDelayMs),
    );
  });
});
