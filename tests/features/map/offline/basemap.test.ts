import { Resvg } from '@resvg/resvg-js';

import { createAreaPath, createLinePath } from '@/features/map/offline/basemap';

import basemap from '../../../../assets/data/basemap.json';
import { LOCALITIES } from '../../../../dev/localities';
import { createViewport, ZOOM_LEVELS } from '../geometry/map-viewports';

/** Rasterises the path, so that the fill is checked as an SVG renderer computes it. */
function isCentreFilled(rings, viewport) {
  const viewBox = `${viewport.width / 2} ${viewport.height / 2} 1 1`;
  const path = `<path d="${createAreaPath(rings, viewport)}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${path}</svg>`;
  const [, , , alpha] = new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels;
  return alpha > 0;
}

test.each([
  ['Alice Springs', LOCALITIES['Alice Springs'], ZOOM_LEVELS],
  ['Gulgong', LOCALITIES.Gulgong, ZOOM_LEVELS],
  ['central Tasmania', { latitude: -42.2, longitude: 146.9 }, ZOOM_LEVELS],
  ['Bass Strait', { latitude: -39.8, longitude: 145.7 }, []],
  ['the Gulf of Carpentaria', { latitude: -14, longitude: 139 }, []],
])('land and sea are correct at every zoom in %s', (_, coordinates, expected) => {
  const landZooms = ZOOM_LEVELS.filter((zoom) =>
    isCentreFilled(basemap.land, createViewport(coordinates, zoom)),
  );
  expect(landZooms).toEqual(expected);
});

test('lines outside the viewport are culled', () => {
  const viewport = createViewport({ latitude: -38, longitude: 130 }, 9);
  expect(createLinePath(basemap.highways, viewport)).toBe('');
});

test('the whole coast is simplified to under 2,000 vertices', () => {
  const path = createAreaPath(basemap.land, createViewport(LOCALITIES['Alice Springs'], 3.5));
  expect(path.split(/[M ]/).length / 2).toBeLessThan(2000);
});
