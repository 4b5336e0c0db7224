import { calculateLabelMetrics, fitFrame } from '@/features/explore/layout/frame-metrics';

test.each([
  ['fills the width of a tall screen', 390, 560, { width: 390, height: 520 }],
  ['sits inside the margins of a short screen', 320, 400, { width: 288, height: 384 }],
  ['shrinks further instead of cropping', 320, 320, { width: 240, height: 320 }],
])('the frame %s', (_, screenWidth, availableHeight, expectedFrame) => {
  expect(fitFrame(screenWidth, availableHeight)).toEqual(expectedFrame);
});

test.each([
  [1, 4],
  [2, 2],
  [3, 1],
])('a small phone at a font scale of %d has %i rows', (fontScale, expectedRowCount) => {
  expect(calculateLabelMetrics({ width: 288, height: 320 }, fontScale).rowCount).toBe(
    expectedRowCount,
  );
});

test('there are no rows when a notice fills the frame', () => {
  expect(calculateLabelMetrics({ width: 288, height: 0 }, 2).rowCount).toBe(0);
});
