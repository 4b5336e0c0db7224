import { calculateDistanceKm } from '@/domain/geo/geodesy';
import { calculateMetresPerPoint } from '@/features/map/geometry/map-viewport';
import { createContourPath } from '@/features/map/offline/contours';

import { LOCALITIES } from '../../../../dev/localities';
import { createViewport } from '../geometry/map-viewports';

const viewport = createViewport(LOCALITIES.Gulgong, 11.3, { width: 400, height: 400 });

test('a conical hill has a circular contour where it is 100 m high', () => {
  const cone = {
    getElevationM: (latitude, longitude) =>
      Math.max(0, 145 - 10 * calculateDistanceKm(LOCALITIES.Gulgong, { latitude, longitude })),
  };
  const radiiKm = [...createContourPath(cone, viewport).matchAll(/(\d+) (\d+)/g)].map(
    ([, x, y]) => (Math.hypot(x - 200, y - 200) * calculateMetresPerPoint(viewport.camera)) / 1000,
  );
  expect([Math.min(...radiiKm), Math.max(...radiiKm)]).toEqual([
    expect.closeTo(5, 0),
    expect.closeTo(5, 0),
  ]);
});

test.each([
  ['the sea', null],
  ['a plain at 100 m', 100],
])('%s has no contours', (_, elevationM) => {
  expect(createContourPath({ getElevationM: () => elevationM }, viewport)).toBe('');
});
