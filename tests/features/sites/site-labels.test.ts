import { getSiteSubtitle } from '../../../src/features/sites/site-labels';
import { bundledSiteIndex } from '../../support/site-indexes';

test('no two bundled sites have the same name and subtitle', () => {
  const rowTexts = bundledSiteIndex.sites.map((site) => `${site.name}: ${getSiteSubtitle(site)}`);
  expect(rowTexts.filter((text, index) => rowTexts.indexOf(text) !== index)).toEqual([]);
});
