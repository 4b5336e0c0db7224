import { createAntennaSetup } from '@/domain/reception/antenna-setup';
import { groupChannelsByRegion } from '@/domain/reception/channel-regions';
import { getTransmittersOfType } from '@/domain/sites/site-index';

import { fixtureSiteIndex } from '../../support/site-indexes';

function listRegions(siteId) {
  const setup = createAntennaSetup(
    getTransmittersOfType(fixtureSiteIndex.siteById.get(siteId), 'DTV'),
  );
  return groupChannelsByRegion(setup).map(({ regionName, channels }) => [
    regionName,
    channels.map((channel) => Number(channel.strongestTransmitter.channel)),
  ]);
}

test('Mount Tamborine has one area served, so its sets are named by licence area', () => {
  expect(listRegions('acma-403573')).toEqual([
    ['Brisbane', [41, 40, 42, 45, 44]],
    ['Northern NSW', [46, 47, 48]],
  ]);
});

test("Pinjarra's sets are named by their areas served", () => {
  expect(listRegions('acma-27479')).toEqual([
    ['Mandurah/Singleton', [41, 40, 30, 31, 33]],
    ['Mandurah/Waroona', [42, 43, 44]],
  ]);
});

test("Springbrook's set in the other polarisation is not a region", () => {
  expect(listRegions('acma-153528').map(([name]) => name)).toEqual(['Brisbane', 'Northern NSW']);
});

test("Yulara's two copies of ABC and SBS are one unnamed region", () => {
  expect(listRegions('acma-2715')).toEqual([[null, [44, 42, 41, 43, 45]]]);
});
