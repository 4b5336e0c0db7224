import { calculateProfileLayout } from '@/features/common/reception/profile-layout';

const FRAME = { height: 100, topInset: 10, bottomInset: 20 };

function calculateLayout(pathFields) {
  const path = {
    distanceKm: 4,
    transmitterHeightM: 20,
    receiverHeightM: 10,
    elevationsM: [500, 200, 100, 100, 100],
    obstruction: 'none',
    ...pathFields,
  };
  return calculateProfileLayout(path, FRAME);
}

test('the receiver is left of the transmitter', () => {
  const { receiver, transmitter } = calculateLayout();
  expect(receiver.x).toBeLessThan(transmitter.x);
});

test('the highest point is at the top inset', () => {
  expect(calculateLayout().transmitter.y).toBeCloseTo(FRAME.topInset);
});

test('flat ground is not stretched to fill the frame', () => {
  const { transmitter } = calculateLayout({ elevationsM: [100, 100, 100, 100, 100] });
  expect(transmitter.y).toBeGreaterThan(FRAME.height / 2);
});

test('a clear path has no obstacle', () => {
  expect(calculateLayout().obstacle).toBeNull();
});

test('the obstacle is the ground that blocks the sight line most, not the highest', () => {
  const { obstacle } = calculateLayout({
    elevationsM: [500, 440, 100, 400, 100],
    obstruction: 'hills',
  });
  expect(obstacle).toMatchObject({ elevationM: 400, distanceKm: 1 });
});

test('a path of zero length has finite coordinates', () => {
  expect(calculateLayout({ distanceKm: 0 }).groundPath).toMatch(/^[MLVHZ\d. ]+$/);
});
