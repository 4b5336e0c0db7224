import { calculateDiffractionLossDb } from '@/domain/reception/diffraction';

import diffractionVectors from '../../fixtures/diffraction-vectors.json';

test.each(diffractionVectors.cases)(
  'the loss over $path.distanceKm km is within 0.1 dB of the reference $expectedLossDb dB',
  ({ path, expectedLossDb }) => {
    expect(Math.abs(calculateDiffractionLossDb(path) - expectedLossDb)).toBeLessThan(0.1);
  },
);

test('a path of zero length has no loss', () => {
  expect(calculateDiffractionLossDb({ ...diffractionVectors.cases[0].path, distanceKm: 0 })).toBe(
    0,
  );
});
