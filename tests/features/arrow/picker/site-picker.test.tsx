import { screen } from 'expo-router/testing-library';

import { LOCALITIES } from '../../../../dev/localities';
import { pressControl, typeText } from '../../../support/render-app';
import {
  createStationTarget,
  getTargetName,
  LOOKOUT_HILL_ID,
  renderArrow,
  renderBerwickArrow,
  renderGumerachaArrow,
} from '../render-arrow';

/** It has TV and FM. */
const MOUNT_DUNDAS_ID = 'acma-38531';

async function pickSite(query, rowName) {
  await pressControl(/change site$/);
  await typeText(/^Search/, query);
  await pressControl(rowName);
}

test('TV choices come first, then favourites, then nearby sites', async () => {
  await renderBerwickArrow();
  await pressControl('Add Mount Dandenong to favourites');
  await pressControl(/change site$/);
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Choose a site', 'Best for TV', 'Favourites', 'Nearby']);
});

test('a TV choice becomes the target', async () => {
  await renderGumerachaArrow();
  await pressControl(/change site$/);
  await pressControl(/^Mount Lofty, choice 2/);
  expect(getTargetName()).toBe('Mount Lofty');
});

test('a picked site no longer follows Best for TV', async () => {
  const { setSimulatorState } = await renderBerwickArrow();
  await pickSite('Selby', /^Selby/);
  await setSimulatorState({ position: LOCALITIES.Hobart });
  expect(getTargetName()).toBe('Selby');
});

test('a search for a call sign targets that station, at any distance', async () => {
  await renderBerwickArrow();
  await pickSite('5UV', /^Mount Lofty/);
  expect(screen).toHaveSearchParams(expect.objectContaining({ siteId: 'acma-23139', type: 'FM' }));
  expect(screen.getByText('101.5 MHz')).toBeVisible();
});

test('FM is kept at a site that also has TV', async () => {
  await renderArrow({ siteId: LOOKOUT_HILL_ID, type: 'FM' });
  await pickSite('Mount Dundas', /^Mount Dundas.*TV/);
  expect(screen).toHaveSearchParams({ siteId: MOUNT_DUNDAS_ID, type: 'FM' });
});

test('FM is kept when the query also matches a TV network', async () => {
  await renderArrow({ siteId: LOOKOUT_HILL_ID, type: 'FM' });
  await pickSite('ABC Dundas', /^Mount Dundas.*TV/);
  expect(screen.getByRole('radio', { name: 'FM' })).toBeChecked();
});

test('the station is kept at a site that also carries it', async () => {
  await renderArrow(createStationTarget(LOOKOUT_HILL_ID, 'triple j'));
  await pickSite('Mount Dundas', /^Mount Dundas.*TV/);
  expect(screen).toHaveSearchParams(createStationTarget(MOUNT_DUNDAS_ID, 'triple j'));
});

test('"On target" does not carry over to a site 7° away', async () => {
  await renderBerwickArrow({ trueHeadingDeg: 4 });
  expect(screen.getByText('On target')).toBeVisible();
  await pickSite('Selby', /^Selby/);
  expect(screen.getByText('Turn right 7°')).toBeVisible();
});
