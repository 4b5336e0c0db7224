import { listNetworks } from '@/domain/reception/tv-networks';
import {
  assessTvReception,
  recommendTvSites,
  surveyTvSites,
} from '@/domain/reception/tv-recommendation';
import { isInBandLink } from '@/domain/reception/tv-signal';
import { buildSiteIndex } from '@/domain/sites/site-index';

import { LOCALITIES } from '../../../dev/localities';
import { bundledTerrain } from '../../support/bundled-terrain';
import { CUSTOM_SITE, CUSTOM_TRANSMITTERS } from '../../support/sample-records';
import { fixtureSiteIndex } from '../../support/site-indexes';

const ORIGINS = {
  ...LOCALITIES,
  'Halls Gap': { latitude: -37.137, longitude: 142.519 },
  Porepunkah: { latitude: -36.697, longitude: 146.91 },
  Belgrave: { latitude: -37.909, longitude: 145.354 },
  Melton: { latitude: -37.683, longitude: 144.585 },
  'Somerset Dam': { latitude: -27.122, longitude: 152.551 },
  'Norfolk Island': { latitude: -29.05, longitude: 167.96 },
};

const tvSites = fixtureSiteIndex.sites.filter(({ types }) => types.includes('DTV'));

function summariseChoices(origin, terrain = bundledTerrain) {
  return recommendTvSites(fixtureSiteIndex, origin, terrain).map((choice) => ({
    name: choice.site.name,
    signalGrade: choice.signalGrade,
    obstruction: choice.signalPath?.obstruction ?? null,
  }));
}

function assessSite(site, origin, { siteIndex = fixtureSiteIndex, terrain = bundledTerrain } = {}) {
  return assessTvReception(siteIndex, site, origin && surveyTvSites(siteIndex, origin, terrain));
}

describe('recommendTvSites', () => {
  test.each([
    ['Berwick', 'Mount Dandenong', 'Strong'],
    ['Sydney', 'Gore Hill', 'Strong'],
    ['Hobart', 'Mount Wellington', 'Strong'],
    ['Maryborough', 'Mount Goonaneman', 'Strong'],
    ['Emu Park', 'Mount Hopeful', 'Strong'],
    ['Werribee', 'Mount Dandenong', 'Strong'],
    ['Winton', 'Winton', 'Strong'],
    ['Alice Springs', 'Alice Springs', 'Strong'],
    ['Gulgong', 'Mount Cenn Cruaich', 'Weak'],
    ['Echuca', 'Mount Alexander', 'Fair'],
    ['Porepunkah', 'Bright', 'Fair'],
    ['Belgrave', 'Selby', 'Strong'],
    ['Melton', 'Mount Dandenong', 'Fair'],
  ])('the first choice at %s is %s, graded %s', (locality, name, signalGrade) => {
    expect(summariseChoices(ORIGINS[locality])[0]).toMatchObject({ name, signalGrade });
  });

  test('Halls Gap is offered its own repeater, and not Lookout Hill behind the range', () => {
    expect(summariseChoices(ORIGINS['Halls Gap'])).toEqual([
      { name: 'Mount William', signalGrade: 'Fair', obstruction: 'none' },
    ]);
  });

  test('Gumeracha is offered Mount Gould, then Mount Lofty behind hills', () => {
    expect(summariseChoices(ORIGINS.Gumeracha)).toEqual([
      { name: 'Mount Gould', signalGrade: 'Strong', obstruction: 'none' },
      { name: 'Mount Lofty', signalGrade: 'Fair', obstruction: 'hills' },
    ]);
  });

  test('Somerset Dam has only a Weak choice', () => {
    expect(summariseChoices(ORIGINS['Somerset Dam'])).toMatchObject([{ signalGrade: 'Weak' }]);
  });

  test('Nullarbor has no choice', () => {
    expect(summariseChoices(ORIGINS.Nullarbor)).toEqual([]);
  });

  test('at most three choices are offered', () => {
    expect(summariseChoices(ORIGINS.Sydney)).toHaveLength(3);
  });

  test("Mount Wellington's two masts are one choice", () => {
    const [{ masts }] = recommendTvSites(fixtureSiteIndex, ORIGINS.Hobart, bundledTerrain);
    expect(masts.map(({ name }) => name)).toEqual(['Mount Wellington', 'Mount Wellington']);
  });

  test('without terrain, sites are ranked with no grade or path', () => {
    expect(summariseChoices(ORIGINS.Berwick, null)[0]).toEqual({
      name: 'Mount Dandenong',
      signalGrade: null,
      obstruction: null,
    });
  });

  test('an island whose terrain is unknown has a choice with no grade or path', () => {
    expect(summariseChoices(ORIGINS['Norfolk Island'])).toEqual([
      { name: 'Mount Pitt', signalGrade: null, obstruction: null },
    ]);
  });
});

describe('assessTvReception', () => {
  const wellingtonMasts = tvSites.filter(({ name }) => name === 'Mount Wellington');

  test.each([
    ['in range', ORIGINS.Hobart],
    ['out of range', ORIGINS.Sydney],
    ['without an origin', null],
  ])('each Mount Wellington mast lists all five networks %s', (_, origin) => {
    const networkCounts = wellingtonMasts.map(
      (mast) => listNetworks(assessSite(mast, origin).transmitters).length,
    );
    expect(networkCounts).toEqual([5, 5]);
  });

  test('a choice has the grade and path of its recommendation', () => {
    const [, choice] = recommendTvSites(fixtureSiteIndex, ORIGINS.Gumeracha, bundledTerrain);
    const { site, signalGrade, signalPath } = choice;
    expect(assessSite(site, ORIGINS.Gumeracha)).toMatchObject({ signalGrade, signalPath });
  });

  test('a site beyond 150 km is Unlikely', () => {
    expect(assessSite(wellingtonMasts[0], ORIGINS.Sydney).signalGrade).toBe('Unlikely');
  });

  test('there is no grade without an origin', () => {
    expect(assessSite(wellingtonMasts[0], null).signalGrade).toBeNull();
  });

  test.each(['Hobart', 'Sydney'])('there is no grade at %s without terrain', (locality) => {
    expect(
      assessSite(wellingtonMasts[0], ORIGINS[locality], { terrain: null }).signalGrade,
    ).toBeNull();
  });

  test('a 0.01 W repeater does not take the grade of the 340 W mast beside it', () => {
    const origin = { latitude: -26.355, longitude: 152.991 };
    const { masts } = assessSite(fixtureSiteIndex.siteById.get('acma-142086'), origin);
    expect(masts.map((mast) => assessSite(mast, origin).signalGrade)).toEqual(['Weak', 'Unlikely']);
  });
});

describe('an in-band link', () => {
  const linkSite = tvSites.find((site) => site.transmitters.every(isInBandLink));

  test('is not recommended, even at its own mast', () => {
    const choices = recommendTvSites(fixtureSiteIndex, linkSite, bundledTerrain);
    expect(choices.map(({ site }) => site.id)).not.toContain(linkSite.id);
  });

  test('has no grade', () => {
    expect(assessSite(linkSite, linkSite).signalGrade).toBeNull();
  });
});

describe('a custom TV site', () => {
  const transmitter = {
    ...CUSTOM_TRANSMITTERS[0],
    type: 'DTV',
    frequencyValue: 226.5,
    powerWatts: 50_000,
  };
  const siteIndex = buildSiteIndex([CUSTOM_SITE], [transmitter]);

  test('is not recommended', () => {
    expect(recommendTvSites(siteIndex, ORIGINS.Sydney, bundledTerrain)).toEqual([]);
  });

  test('has a path but no grade', () => {
    expect(assessSite(siteIndex.sites[0], ORIGINS.Sydney, { siteIndex })).toMatchObject({
      signalGrade: null,
      signalPath: { frequencyMhz: 226.5 },
    });
  });
});
