import { LOCALITIES } from '../../dev/localities';
import { createAntennaSetup } from '../../src/domain/antenna-setup';
import { buildSiteIndex } from '../../src/domain/site-index';
import { listSites } from '../../src/domain/site-list';
import { findNetworkGaps, listNetworks } from '../../src/domain/tv-networks';
import {
  assessTvReception,
  isInBandLink,
  recommendTvSites,
} from '../../src/domain/tv-recommendation';
import { CUSTOM_SITE, CUSTOM_TRANSMITTERS } from '../data/sample-records';
import modelledReception from '../fixtures/modelled-reception.json';
import servingSites from '../fixtures/serving-sites.json';
import { bundledSiteIndex } from '../support/site-indexes';

function listTvSites(origin) {
  return listSites(bundledSiteIndex, { origin, types: ['DTV'] }).sites;
}

function recommendAt(origin) {
  return recommendTvSites(bundledSiteIndex, origin);
}

function summariseChoices(origin) {
  return recommendAt(origin).map(({ site, distanceKm, bearingDeg, signalGrade, transmitters }) => {
    const { mounting, bands } = createAntennaSetup(transmitters, site.id);
    return {
      name: site.name,
      area: site.licenceArea,
      distanceKm: Number(distanceKm.toFixed(1)),
      bearingDeg: Math.round(bearingDeg),
      signalGrade,
      mounting,
      bands,
      networks: listNetworks(transmitters),
    };
  });
}

describe('localities', () => {
  test('Berwick gets Mount Dandenong, although Selby is the nearest TV site', () => {
    const [nearest] = listTvSites(LOCALITIES.Berwick);
    expect(nearest.name).toBe('Selby');
    expect(summariseChoices(LOCALITIES.Berwick)[0]).toMatchObject({
      name: 'Mount Dandenong',
      distanceKm: 21.7,
      bearingDeg: 359,
      signalGrade: 'Strong',
      mounting: 'H',
      bands: ['VHF'],
    });
  });

  test('Maryborough gets Mount Goonaneman, vertical on VHF', () => {
    expect(summariseChoices(LOCALITIES.Maryborough)[0]).toMatchObject({
      name: 'Mount Goonaneman',
      bearingDeg: 282,
      signalGrade: 'Strong',
      mounting: 'V',
      bands: ['VHF'],
    });
  });

  test('Emu Park gets Mount Hopeful ahead of the nearer Yeppoon repeater', () => {
    const [firstChoice, ...otherChoices] = summariseChoices(LOCALITIES['Emu Park']);
    expect(firstChoice).toMatchObject({ name: 'Mount Hopeful', distanceKm: 60.4 });
    expect(otherChoices).toContainEqual(
      expect.objectContaining({ area: expect.stringContaining('Yeppoon'), distanceKm: 17.7 }),
    );
  });

  test('Hobart gets Mount Wellington as one choice with all five networks', () => {
    const [firstChoice, ...otherChoices] = summariseChoices(LOCALITIES.Hobart);
    expect(firstChoice).toMatchObject({
      name: 'Mount Wellington',
      networks: ['ABC', 'SBS', 'Seven', 'Nine', '10'],
    });
    expect(otherChoices.map(({ name }) => name)).not.toContain('Mount Wellington');
  });

  test('Winton gets the town mast with four networks', () => {
    expect(summariseChoices(LOCALITIES.Winton)[0]).toMatchObject({
      name: 'Winton',
      networks: ['SBS', 'Seven', 'Nine', '10'],
    });
  });

  test("Winton's ABC comes from the second choice", () => {
    const recommendations = recommendAt(LOCALITIES.Winton);
    expect(findNetworkGaps(recommendations)).toEqual([
      { networks: ['ABC'], source: recommendations[1] },
    ]);
  });

  test("Werribee gets Mount Dandenong ahead of Bendigo's more powerful UHF site", () => {
    const [firstChoice, ...otherChoices] = summariseChoices(LOCALITIES.Werribee);
    expect(firstChoice.name).toBe('Mount Dandenong');
    expect(otherChoices).toContainEqual(
      expect.objectContaining({ area: expect.stringContaining('Bendigo'), bands: ['UHF'] }),
    );
  });

  test('Alice Springs gets one choice that needs both bands', () => {
    expect(summariseChoices(LOCALITIES['Alice Springs'])).toMatchObject([
      { bands: ['VHF', 'UHF'] },
    ]);
  });

  test('Gulgong gets Mount Cenn Cruaich from beyond 100 km', () => {
    expect(summariseChoices(LOCALITIES.Gulgong)[0]).toMatchObject({
      name: 'Mount Cenn Cruaich',
      distanceKm: 122.8,
      signalGrade: 'Fair',
    });
  });

  test('Nullarbor gets no choice', () => {
    expect(recommendAt(LOCALITIES.Nullarbor)).toEqual([]);
  });

  test('Griffith reports no gap for commercial services whose network is unknown', () => {
    expect(findNetworkGaps(recommendAt({ latitude: -34.289, longitude: 146.045 }))).toEqual([]);
  });
});

describe('reference cases', () => {
  /** For each case, the index of the first choice whose site is expected, or −1. */
  function findChoiceIndexes(cases, getExpectedSiteIds) {
    return cases.map((origin) =>
      recommendAt(origin).findIndex(({ site }) => getExpectedSiteIds(origin).includes(site.id)),
    );
  }

  const reportedIndexes = findChoiceIndexes(
    servingSites.cases,
    (locality) => locality.acceptedSiteIds,
  );
  const coveredLocalities = modelledReception.localities.filter(
    (locality) => locality.receivableSiteIds.length > 0,
  );
  const receivableIndexes = findChoiceIndexes(
    coveredLocalities,
    (locality) => locality.receivableSiteIds,
  );

  test('the reported site is first for at least 17 of 23 localities', () => {
    expect(reportedIndexes.filter((index) => index === 0).length).toBeGreaterThanOrEqual(17);
  });

  test('the reported site is among the choices for all 23 localities', () => {
    expect(reportedIndexes.filter((index) => index >= 0)).toHaveLength(23);
  });

  test('the first choice is receivable in at least 96% of covered localities', () => {
    const count = receivableIndexes.filter((index) => index === 0).length;
    expect(count / coveredLocalities.length).toBeGreaterThanOrEqual(0.96);
  });

  test('some choice is receivable in at least 98.5% of covered localities', () => {
    const count = receivableIndexes.filter((index) => index >= 0).length;
    expect(count / coveredLocalities.length).toBeGreaterThanOrEqual(0.985);
  });
});

describe('sites without a grade', () => {
  const linkSite = listTvSites().find((site) => site.transmitters.every(isInBandLink));
  const customTvTransmitter = {
    ...CUSTOM_TRANSMITTERS[0],
    type: 'DTV',
    frequencyValue: 226.5,
    powerWatts: 50_000,
  };
  const customIndex = buildSiteIndex([CUSTOM_SITE], [customTvTransmitter]);

  test('an in-band link is not recommended, even at its own mast', () => {
    expect(recommendAt(linkSite).map(({ site }) => site.id)).not.toContain(linkSite.id);
  });

  test('an in-band link has no grade', () => {
    expect(assessTvReception(bundledSiteIndex, linkSite, linkSite).signalGrade).toBeNull();
  });

  test('a custom TV site is not recommended', () => {
    expect(recommendTvSites(customIndex, CUSTOM_SITE)).toEqual([]);
  });

  test('a custom TV site has no grade', () => {
    expect(
      assessTvReception(customIndex, customIndex.sites[0], CUSTOM_SITE).signalGrade,
    ).toBeNull();
  });
});

describe('assessTvReception', () => {
  const wellingtonMasts = listTvSites().filter(({ name }) => name === 'Mount Wellington');

  test.each([
    ['in range', LOCALITIES.Hobart],
    ['out of range', LOCALITIES.Sydney],
    ['without a position', null],
  ])('each Mount Wellington mast lists all five networks %s', (_, origin) => {
    const networkCounts = wellingtonMasts.map(
      (mast) => listNetworks(assessTvReception(bundledSiteIndex, mast, origin).transmitters).length,
    );
    expect(networkCounts).toEqual([5, 5]);
  });

  test('a site beyond 150 km is Unlikely', () => {
    expect(
      assessTvReception(bundledSiteIndex, wellingtonMasts[0], LOCALITIES.Sydney).signalGrade,
    ).toBe('Unlikely');
  });

  test('there is no grade without a position', () => {
    expect(assessTvReception(bundledSiteIndex, wellingtonMasts[0], null).signalGrade).toBeNull();
  });
});

test('a 0.01 W repeater does not take the grade of the 340 W mast beside it', () => {
  const repeater = bundledSiteIndex.siteById.get('acma-142086');
  const origin = { latitude: -26.355, longitude: 152.991 };
  const { masts, signalGrade } = assessTvReception(bundledSiteIndex, repeater, origin);
  expect(assessTvReception(bundledSiteIndex, masts[0], origin).signalGrade).toBe('Fair');
  expect(signalGrade).toBe('Unlikely');
});
