import { calculateTurnInstruction } from '../../src/domain/turn-instruction';

const ON_TARGET = { direction: 'on-target' };

test.each([
  [0, 48.6, 'right', 49],
  [102, 90, 'left', 12],
  [350, 10, 'right', 20],
  [10, 350, 'left', 20],
  [-700, 90, 'right', 70],
])('heading %d° to bearing %d° is %s %d°', (headingDeg, bearingDeg, direction, angleDeg) => {
  expect(calculateTurnInstruction(headingDeg, bearingDeg, null)).toEqual({ direction, angleDeg });
});

test('on target starts within 5°', () => {
  expect(calculateTurnInstruction(84, 90, null)).toEqual({ direction: 'right', angleDeg: 6 });
  expect(calculateTurnInstruction(85, 90, null)).toEqual(ON_TARGET);
});

test('on target ends beyond 8°', () => {
  expect(calculateTurnInstruction(98, 90, ON_TARGET)).toEqual(ON_TARGET);
  expect(calculateTurnInstruction(99, 90, ON_TARGET)).toEqual({ direction: 'left', angleDeg: 9 });
});

test('an unchanged instruction keeps its identity', () => {
  const previous = { direction: 'right', angleDeg: 40 };
  expect(calculateTurnInstruction(50.2, 90, previous)).toBe(previous);
});
