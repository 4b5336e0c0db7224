import { advanceTracking, INITIAL_TRACKING_STATE } from '@/domain/heading/heading-tracking';

import { createAttitude } from '../../../dev/simulated-heading-sensor';

const EMPTY_INPUT = {
  axis: 'forward',
  attitude: null,
  fallbackHeadingDeg: null,
  declinationDeg: 0,
  frameDurationMs: 10,
};

function simulateFrames(frameCount, getInput) {
  let state = INITIAL_TRACKING_STATE;
  return Array.from({ length: frameCount }, (_, index) => {
    state = advanceTracking(state, { ...EMPTY_INPUT, ...getInput(index) });
    return state;
  });
}

test('magnetic 0.5° with declination −1.5° is 359° true (expo/expo#19071)', () => {
  const [state] = simulateFrames(1, () => ({
    attitude: createAttitude(0.5, 0),
    declinationDeg: -1.5,
  }));
  expect(state.filter.headingDeg).toBeCloseTo(359, 6);
});

test('prefers the rotation sensor to the compass watch', () => {
  const states = simulateFrames(100, () => ({
    attitude: createAttitude(90, 91),
    fallbackHeadingDeg: 270,
  }));
  expect(states.at(-1).filter.headingDeg).toBeCloseTo(90, 6);
});

test('waits 500 ms for the rotation sensor before it uses the compass watch', () => {
  const states = simulateFrames(100, () => ({ fallbackHeadingDeg: 270 }));
  expect(states.find(({ mode }) => mode !== 'waiting')).toMatchObject({
    mode: 'fallback-compass',
    elapsedMs: 500,
  });
});

test('still waits for the first sample after one 5 s frame', () => {
  const [state] = simulateFrames(1, () => ({ frameDurationMs: 5000, fallbackHeadingDeg: 270 }));
  expect(state.mode).toBe('waiting');
});

test('the throttled heading takes 10 values in a second of turning', () => {
  const states = simulateFrames(100, (index) => ({ attitude: createAttitude(index, 0) }));
  expect(new Set(states.map((state) => state.throttledHeadingDeg)).size).toBe(10);
});

describe('a rotation sensor that stops', () => {
  const attitude = createAttitude(90, 0);

  test('is unavailable after 1 s, although the compass watch has a reading', () => {
    const states = simulateFrames(200, (index) => ({
      attitude: index === 0 ? attitude : null,
      fallbackHeadingDeg: 90,
    }));
    expect(states.find(({ mode }) => mode !== 'rotation-sensor')).toMatchObject({
      mode: 'unavailable',
      elapsedMs: 1020,
      throttledHeadingDeg: null,
    });
  });

  test('recovers with its next sample', () => {
    const states = simulateFrames(201, (index) => (index % 200 === 0 ? { attitude } : {}));
    expect(states.slice(-2).map(({ mode }) => mode)).toEqual(['unavailable', 'rotation-sensor']);
  });

  test('is not inferred from one 5 s frame', () => {
    const states = simulateFrames(2, (index) =>
      index === 0 ? { attitude } : { frameDurationMs: 5000 },
    );
    expect(states.at(-1).mode).toBe('rotation-sensor');
  });
});
