import { createViewport, ZOOM_LEVELS } from './map-viewports';
import townRows from '../../assets/data/basemap-towns.json';
import { LOCALITIES } from '../../dev/localities';
import { doBoundsOverlap } from '../../src/domain/map-bounds';
import { buildClusterIndex } from '../../src/domain/map-clusters';
import { calculateLabelBounds, placeMapLabels } from '../../src/domain/map-labels';
import { calculateMarkerBounds, listMapMarkers } from '../../src/domain/map-markers';
import { searchMap } from '../../src/domain/map-search';
import { decodeTowns } from '../../src/domain/town';
import { bundledSiteIndex as siteIndex } from '../support/site-indexes';

const towns = decodeTowns(townRows);
const clusterIndex = buildClusterIndex(siteIndex.sites);

function listLabelTexts(coordinates, zoom, selectedSite = null) {
  const viewport = createViewport(coordinates, zoom);
  return placeMapLabels(towns, listMapMarkers(clusterIndex, viewport, selectedSite), viewport).map(
    ({ text }) => text,
  );
}

describe('placeMapLabels', () => {
  test.each(Object.keys(LOCALITIES))('covers no marker or other label around %s', (name) => {
    const collisions = ZOOM_LEVELS.flatMap((zoom) => {
      const viewport = createViewport(LOCALITIES[name], zoom);
      const markers = listMapMarkers(clusterIndex, viewport);
      const labelBounds = placeMapLabels(towns, markers, viewport).map((label) =>
        calculateLabelBounds(label, viewport.camera, 0),
      );
      const allBounds = [
        ...labelBounds,
        ...markers.map((marker) => calculateMarkerBounds(marker, viewport.camera)),
      ];
      return labelBounds.filter((bounds) =>
        allBounds.some((other) => other !== bounds && doBoundsOverlap(other, bounds)),
      );
    });
    expect(collisions).toEqual([]);
  });

  test('names the largest cities on the whole country', () => {
    expect(listLabelTexts(LOCALITIES['Alice Springs'], 3.5)).toEqual(
      expect.arrayContaining(['Sydney', 'Melbourne', 'Brisbane', 'Perth', 'Adelaide']),
    );
  });

  test('omits a town that is indistinguishable from a larger one', () => {
    expect(listLabelTexts(LOCALITIES.Sydney, 3.5)).not.toContain('Wollongong');
  });

  test('names a pin at a local zoom', () => {
    expect(listLabelTexts(siteIndex.siteById.get('acma-150627'), 12)).toEqual(['Lord Howe Island']);
  });

  test('does not name the selected pin', () => {
    const site = siteIndex.siteById.get('acma-150627');
    expect(listLabelTexts(site, 12, site)).toEqual([]);
  });
});

describe('searchMap', () => {
  test('reads "mt" as "mount" in a town name', () => {
    expect(searchMap(siteIndex, towns, 'mt isa').towns).toMatchObject([{ name: 'Mount Isa' }]);
  });

  test('lists a site of that name before sites that only serve the area', () => {
    expect(searchMap(siteIndex, towns, 'sydney').sites[0].name).toBe('Sydney');
  });

  test('matches no town for punctuation', () => {
    expect(searchMap(siteIndex, towns, '%').towns).toEqual([]);
  });
});
