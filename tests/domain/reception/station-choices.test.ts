import { isStationInRange, listStationChoices } from '@/domain/reception/station-choices';
import { listMatchingStationTransmitters } from '@/domain/search/station-search';

import { LOCALITIES } from '../../../dev/localities';
import { bundledTerrain } from '../../support/bundled-terrain';
import { fixtureSiteIndex } from '../../support/site-indexes';

const BRIGHT = { latitude: -36.73, longitude: 146.96 };

function listMatchingChoices(fields, origin) {
  const transmitters = fixtureSiteIndex.sites
    .flatMap((site) => site.transmitters)
    .filter((transmitter) =>
      Object.entries(fields).every(([key, value]) => transmitter[key] === value),
    );
  return listStationChoices(fixtureSiteIndex, transmitters, origin, bundledTerrain);
}

test('101.9 MHz at Craigieburn is the 56 kW transmitter on Mount Dandenong', () => {
  const [choice] = listMatchingChoices(
    { frequencyValue: 101.9 },
    { latitude: -37.65, longitude: 144.93 },
  );
  expect([choice.site.name, choice.transmitter.powerWatts]).toEqual(['Mount Dandenong', 56_000]);
});

test("621 kHz at Berwick is Delahey's main mast", () => {
  const [choice] = listMatchingChoices({ frequencyValue: 621 }, LOCALITIES.Berwick);
  expect(choice.site.id).toBe('acma-40504');
});

test('a standby is not offered, even at its own mast', () => {
  const standbySite = fixtureSiteIndex.siteById.get('acma-11597');
  const choices = listMatchingChoices({ callSign: '3FOX' }, standbySite);
  expect(choices.map(({ site }) => site.name)).toEqual(['Mount Dandenong']);
});

test('a standby is chosen when it is the only candidate', () => {
  const [choice] = listMatchingChoices({ siteId: 'acma-140388' }, LOCALITIES.Berwick);
  expect(choice.site.id).toBe('acma-140388');
});

test('triple j at Halls Gap is Lookout Hill, since the nearer Mount Dundas is behind the range', () => {
  const [choice] = listMatchingChoices({ callSign: '3JJJ' }, LOCALITIES['Halls Gap']);
  expect(choice.site.name).toBe('Lookout Hill');
});

test('a distant station has one choice and no alternatives', () => {
  expect(listMatchingChoices({ callSign: '3JJJ' }, LOCALITIES.Winton)).toHaveLength(1);
});

test('there is no choice without transmitters', () => {
  expect(listStationChoices(fixtureSiteIndex, [], LOCALITIES.Berwick, bundledTerrain)).toEqual([]);
});

test.each([
  ['FM at 23 km', true, 'nova', LOCALITIES.Berwick],
  ['FM at 187 km', false, 'nova', BRIGHT],
  ['50 kW of AM at 222 km', true, '3LO', BRIGHT],
  ['50 kW of AM at 720 km', false, '3LO', LOCALITIES.Sydney],
])('%s is in range: %s', (_description, expectedResult, query, origin) => {
  const transmitters = listMatchingStationTransmitters(fixtureSiteIndex, { query, origin });
  const [bestChoice] = listStationChoices(fixtureSiteIndex, transmitters, origin, null);
  expect(isStationInRange(bestChoice)).toBe(expectedResult);
});
