import {
  calculateScreenOffset,
  constrainCamera,
  MAX_ZOOM,
  panCamera,
} from '@/features/map/geometry/map-camera';
import { projectCoordinates } from '@/features/map/geometry/map-projection';
import { CONTINENT_REGIONS, listOffshoreRegions } from '@/features/map/geometry/pan-regions';

import { createViewport } from './map-viewports';
import { LOCALITIES } from '../../../../dev/localities';
import { fixtureSiteIndex } from '../../../support/site-indexes';

const { sites } = fixtureSiteIndex;
const panRegions = [...CONTINENT_REGIONS, ...listOffshoreRegions(sites)];

test.each([0, 45, 90, 135, 180, 225, 270, 315])(
  'after a long pan at %i° on the country view, a site is still on screen',
  (angleDeg) => {
    const angleRad = (angleDeg * Math.PI) / 180;
    const translation = { x: 5000 * Math.cos(angleRad), y: 5000 * Math.sin(angleRad) };
    const { camera } = createViewport(LOCALITIES['Alice Springs'], 3.4);
    const pannedCamera = constrainCamera(panCamera(camera, translation), panRegions);
    const visibleSites = sites
      .map((site) => calculateScreenOffset(pannedCamera, projectCoordinates(site)))
      .filter(({ x, y }) => Math.abs(x) < 160 && Math.abs(y) < 160);
    expect(visibleSites).not.toHaveLength(0);
  },
);

test('every site can be centred at the highest zoom', () => {
  const cameras = sites.map((site) => createViewport(site, MAX_ZOOM).camera);
  expect(cameras.map((camera) => constrainCamera(camera, panRegions))).toEqual(cameras);
});

test('a custom site in New Zealand can be reached in short pans', () => {
  const auckland = { latitude: -36.85, longitude: 174.76 };
  const regions = [...panRegions, ...listOffshoreRegions([auckland])];
  let { camera } = createViewport({ ...auckland, longitude: 150 }, 7);
  for (let step = 0; step < 300; step++) {
    camera = constrainCamera(panCamera(camera, { x: -10, y: 0 }), regions);
  }
  expect(Math.abs(calculateScreenOffset(camera, projectCoordinates(auckland)).x)).toBeLessThan(100);
});
