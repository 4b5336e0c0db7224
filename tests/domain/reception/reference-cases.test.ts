import { assessTvReception, surveyTvSites } from '@/domain/reception/tv-recommendation';

import failedReception from '../../fixtures/failed-reception.json';
import modelledReception from '../../fixtures/modelled-reception.json';
import servingSites from '../../fixtures/serving-sites.json';
import { bundledTerrain } from '../../support/bundled-terrain';
import { fixtureSiteIndex } from '../../support/site-indexes';

/** The index of the first choice at `origin` that is one of `siteIds`, or −1. */
function findChoiceIndex(origin, siteIds) {
  const { recommendations } = surveyTvSites(fixtureSiteIndex, origin, bundledTerrain);
  return recommendations.findIndex(({ site }) => siteIds.includes(site.id));
}

describe('localities with a reported site', () => {
  const choiceIndexes = servingSites.cases.map((locality) =>
    findChoiceIndex(locality, locality.acceptedSiteIds),
  );

  test('the site is first for at least 49 of 60', () => {
    expect(choiceIndexes.filter((index) => index === 0).length).toBeGreaterThanOrEqual(49);
  });

  test('the site is offered for all 60', () => {
    expect(choiceIndexes.filter((index) => index >= 0)).toHaveLength(60);
  });
});

test.each(failedReception.cases)('reception that fails at $locality is not Strong', (locality) => {
  const survey = surveyTvSites(fixtureSiteIndex, locality, bundledTerrain);
  const sites =
    locality.rejectedSiteIds?.map((siteId) => fixtureSiteIndex.siteById.get(siteId)) ??
    survey.mastGroups.map(({ site }) => site);
  const grades = sites.map((site) => assessTvReception(fixtureSiteIndex, site, survey).signalGrade);
  expect(grades).not.toContain('Strong');
});

test('ITU-R P.1812 finds the first choice receivable in at least 98.5% of 1,399 localities', () => {
  const coveredLocalities = modelledReception.localities.filter(
    ({ receivableSiteIds }) => receivableSiteIds.length > 0,
  );
  const agreeingLocalities = coveredLocalities.filter(
    (locality) => findChoiceIndex(locality, locality.receivableSiteIds) === 0,
  );
  expect(coveredLocalities).toHaveLength(1399);
  expect(agreeingLocalities.length / coveredLocalities.length).toBeGreaterThanOrEqual(0.985);
});
