import { createLocationStore, selectPosition } from '@/features/common/location/location-store';
import { createLocationTracker } from '@/features/common/location/location-tracker';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createFix({ ageMs = 0, latitude = -42.88 } = {}) {
  return { latitude, longitude: 147.33, accuracyM: 5, timestampMs: Date.now() - ageMs };
}

/** Tracks a source that has permission, and whose watch the test drives. */
async function startTracking(getLastKnownPosition = async () => null) {
  const unsubscribe = jest.fn();
  const watchPosition = jest.fn(() => unsubscribe);
  const logError = jest.fn();
  const store = createLocationStore();
  createLocationTracker(store, {
    clock: { getCurrentDate: () => new Date() },
    logError,
    locationSource: {
      getPermission: async () => 'granted',
      areServicesEnabled: async () => true,
      getLastKnownPosition,
      watchPosition,
    },
  }).startTracking();
  await jest.advanceTimersByTimeAsync(0);
  return {
    watchPosition,
    unsubscribe,
    logError,
    getStatus: () => store.getState().location.status,
    getPosition: () => selectPosition(store.getState()),
    emitFix: (fix = createFix()) => watchPosition.mock.lastCall[0](fix),
    emitError: () => watchPosition.mock.lastCall[1](),
  };
}

describe('a silent watch', () => {
  test.each([
    [58_000, 1],
    [MINUTE_MS, 2],
    [2 * MINUTE_MS, 3],
  ])('after %d ms has been started %d times', async (durationMs, expectedCount) => {
    const { emitFix, watchPosition } = await startTracking();
    emitFix();
    await jest.advanceTimersByTimeAsync(durationMs);
    expect(watchPosition).toHaveBeenCalledTimes(expectedCount);
  });

  test('is removed when it is replaced', async () => {
    const { unsubscribe } = await startTracking();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  test('is timed from its latest fix, even an unchanged one', async () => {
    const { emitFix, watchPosition } = await startTracking();
    emitFix();
    await jest.advanceTimersByTimeAsync(50_000);
    emitFix();
    await jest.advanceTimersByTimeAsync(50_000);
    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  test.each([
    [5 * MINUTE_MS - 2000, 'available'],
    [5 * MINUTE_MS, 'waiting'],
  ])('after %d ms has the status %s', async (durationMs, expected) => {
    const { emitFix, getStatus } = await startTracking();
    emitFix();
    await jest.advanceTimersByTimeAsync(durationMs);
    expect(getStatus()).toBe(expected);
  });

  test('recovers with the next fix', async () => {
    const { emitFix, getStatus } = await startTracking();
    emitFix();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    emitFix();
    expect(getStatus()).toBe('available');
  });
});

describe('a cached fix', () => {
  test('that every restart repeats does not delay the expiry', async () => {
    const fix = createFix();
    const { emitFix, getStatus } = await startTracking(async () => fix);
    for (let minute = 1; minute <= 5; minute += 1) {
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
      emitFix(fix);
    }
    expect(getStatus()).toBe('waiting');
  });

  test.each([
    [0, 'available'],
    [MINUTE_MS, 'waiting'],
  ])('that is 4 minutes old has, after %d ms, the status %s', async (durationMs, expected) => {
    const fix = createFix({ ageMs: 4 * MINUTE_MS });
    const { getStatus } = await startTracking(async () => fix);
    await jest.advanceTimersByTimeAsync(durationMs);
    expect(getStatus()).toBe(expected);
  });

  test('from yesterday is ignored when a watch starts with it', async () => {
    const { emitFix, getStatus } = await startTracking();
    emitFix(createFix({ ageMs: DAY_MS }));
    expect(getStatus()).toBe('waiting');
  });

  test('that resolves late does not replace a new fix', async () => {
    let resolveCachedFix;
    const { emitFix, getPosition } = await startTracking(
      () => new Promise((resolve) => (resolveCachedFix = resolve)),
    );
    emitFix(createFix({ latitude: -42 }));
    resolveCachedFix(createFix({ latitude: -41, ageMs: MINUTE_MS }));
    await jest.advanceTimersByTimeAsync(0);
    expect(getPosition().latitude).toBe(-42);
  });

  test('that cannot be read is logged', async () => {
    const error = new Error('Unavailable');
    const { logError } = await startTracking(() => Promise.reject(error));
    expect(logError).toHaveBeenCalledWith(expect.any(String), error);
  });
});

test('a new fix is published when the system clock is a day ahead', async () => {
  const { emitFix, getStatus } = await startTracking();
  emitFix(createFix({ ageMs: DAY_MS }));
  emitFix(createFix({ ageMs: DAY_MS - 1000 }));
  expect(getStatus()).toBe('available');
});

describe('a rejected watch (comapeo-mobile#1948)', () => {
  test('is a failure while there is no position', async () => {
    const { emitError, getStatus } = await startTracking();
    emitError();
    expect(getStatus()).toBe('failed');
  });

  test('keeps a recent position', async () => {
    const { emitFix, emitError, getStatus } = await startTracking();
    emitFix();
    emitError();
    expect(getStatus()).toBe('available');
  });

  test('keeps waiting after the position has expired', async () => {
    const { emitFix, emitError, getStatus } = await startTracking();
    emitFix();
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    emitError();
    expect(getStatus()).toBe('waiting');
  });

  test('restarts within 2 s', async () => {
    const { emitError, watchPosition } = await startTracking();
    emitError();
    await jest.advanceTimersByTimeAsync(2000);
    expect(watchPosition).toHaveBeenCalledTimes(2);
  });

  test('recovers with the first fix after the restart', async () => {
    const { emitError, emitFix, getStatus } = await startTracking();
    emitError();
    await jest.advanceTimersByTimeAsync(2000);
    emitFix();
    expect(getStatus()).toBe('available');
  });
});
