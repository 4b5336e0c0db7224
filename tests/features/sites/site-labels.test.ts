import { getMatchSubtitle, getSiteSubtitle } from '../../../src/features/sites/site-labels';
import { bundledSiteIndex } from '../../support/site-indexes';

test('no two bundled sites have the same name and subtitle', () => {
  const rowTexts = bundledSiteIndex.sites.map((site) => `${site.name}: ${getSiteSubtitle(site)}`);
  expect(rowTexts.filter((text, index) => rowTexts.indexOf(text) !== index)).toEqual([]);
});

test('a TV match shows its network, RF channel and frequency', () => {
  const site = bundledSiteIndex.siteById.get('acma-23139');
  expect(getMatchSubtitle(site, 'RF 12')).toBe('ABC · ABC12 · RF 12 · 226.5 MHz · Adelaide');
});

test('a match with no call sign says what kind of station it is', () => {
  const site = bundledSiteIndex.sites.find(({ transmitters }) =>
    transmitters.every(({ licencePurpose }) => licencePurpose === 'TCBL'),
  );
  expect(getMatchSubtitle(site, String(site.transmitters[0].frequencyValue))).toMatch(
    /^Temporary community station · /,
  );
});
