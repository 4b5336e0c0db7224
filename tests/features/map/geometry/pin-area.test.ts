import { calculatePinAreas } from '@/features/map/geometry/pin-area';

describe.each([
  ['390×844', { width: 390, height: 754 }, 47, 1, false],
  ['320×568', { width: 320, height: 512 }, 20, 1, true],
  ['375×667 with 200% text', { width: 375, height: 611 }, 20, 2, true],
  ['320×568 with 300% text', { width: 320, height: 512 }, 20, 3, true],
])('at %s', (_, size, topInset, fontScale, expectedIsCompact) => {
  const { withCallout, isCompact } = calculatePinAreas(size, topInset, fontScale);

  test('the callout leaves room for a pin', () => {
    expect(withCallout.maxY).toBeGreaterThan(withCallout.minY);
  });

  test(`isCompact is ${expectedIsCompact}`, () => {
    expect(isCompact).toBe(expectedIsCompact);
  });
});

test('a framed pin and its label are above the zoom buttons at 390×844', () => {
  const { withoutCallout } = calculatePinAreas({ width: 390, height: 754 }, 47, 1);
  const labelHeight = 20;
  const zoomButtonsTop = 189;
  expect(withoutCallout.maxY + labelHeight).toBeLessThan(zoomButtonsTop);
});
