import { getSiteSubtitle } from '@/features/common/sites/site-subtitle';

import { fixtureSiteIndex } from '../../../support/site-indexes';

const MOUNT_LOFTY = fixtureSiteIndex.siteById.get('acma-23139');
const NGURRAWAANA = fixtureSiteIndex.siteById.get('acma-10022408');
const UNNAMED_STATION_SITE = {
  ...NGURRAWAANA,
  transmitters: [{ ...NGURRAWAANA.transmitters[0], stationName: undefined }],
};
const MOUNT_GOULD = fixtureSiteIndex.sites.find(({ name }) => name === 'Mount Gould');

function getTransmitterSubtitle(site, frequencyValue) {
  const transmitter = site.transmitters.find((other) => other.frequencyValue === frequencyValue);
  return getSiteSubtitle(site, [], { field: 'transmitter', transmitter });
}

test('a subtitle has the area, the networks in order and a count of the other services', () => {
  expect(getSiteSubtitle(MOUNT_LOFTY)).toBe('Adelaide · ABC, SBS, Ten +7');
});

test('a site with every network says so', () => {
  expect(getSiteSubtitle(MOUNT_GOULD)).toBe('Gumeracha · All five networks');
});

test('with FM selected it names the most powerful FM stations', () => {
  expect(getSiteSubtitle(MOUNT_LOFTY, ['FM'])).toBe('Adelaide · ABC Classic, triple j +4');
});

test('a site without the selected type names all of its services', () => {
  expect(getSiteSubtitle(MOUNT_GOULD, ['FM'])).toBe('Gumeracha · All five networks');
});

test('a service with no name is listed by frequency', () => {
  expect(getSiteSubtitle(UNNAMED_STATION_SITE)).toBe('Ngurrawaana · 96.1\u00a0MHz');
});

test('the official name is the subtitle when a search matched it', () => {
  expect(getSiteSubtitle(MOUNT_LOFTY, [], { field: 'officialName' })).toBe(
    'Broadcast Australia Site Summit Road CRAFERS',
  );
});

test('every area is listed when a search matched one of them', () => {
  const site = { ...MOUNT_GOULD, licenceArea: 'Gumeracha, Birdwood' };
  expect(getSiteSubtitle(site, [], { field: 'licenceArea' })).toMatch(/^Gumeracha, Birdwood · /);
});

test.each([
  ['Ten · RF 11 · 219.5\u00a0MHz · 50\u00a0kW', MOUNT_LOFTY, 219.5],
  ['triple j · 105.5\u00a0MHz · 32\u00a0kW', MOUNT_LOFTY, 105.5],
  ['Temporary community station · 96.1\u00a0MHz · 100\u00a0W', UNNAMED_STATION_SITE, 96.1],
])('a matched transmitter reads "%s"', (expectedSubtitle, site, frequencyValue) => {
  expect(getTransmitterSubtitle(site, frequencyValue)).toBe(expectedSubtitle);
});
