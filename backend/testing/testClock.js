export const TEST_START_TIME = '2027-01-15T10:00:00Z';

/** A clock that moves only when told to. */
export function createTestClock(startTime = TEST_START_TIME) {
  let timestamp = new Date(startTime).getTime();
  return {
    now: () => new Date(timestamp),
    set(time) {
      timestamp = new Date(time).getTime();
    },
    advance(durationMs) {
      timestamp += durationMs;
    },
  };
}
