import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp, typeText } from '../../support/render-app';

async function openPicker() {
  await pressControl(/^Nearest site/);
  await pressControl(/change site$/);
}

test('TV choices come first, then favourites, then nearby sites', async () => {
  await renderApp();
  await pressControl('Add Upwey to favourites');
  await openPicker();
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Choose a site', 'Best for TV', 'Favourites', 'Nearby']);
});

test('a TV choice becomes the target', async () => {
  await renderApp();
  await openPicker();
  await pressControl(/^Selby, .*Fair estimate/);
  expect(screen.getByLabelText('Distance: 13.5 km')).toBeVisible();
});

test('search reaches a site outside the radius', async () => {
  await renderApp();
  await openPicker();
  await typeText('Search sites', '5UV');
  await pressControl(/^Mount Lofty/);
  expect(screen).toHaveSearchParams({ siteId: 'acma-23139', type: 'FM' });
});

test('"On target" does not carry over to a site 7° away', async () => {
  await renderApp({ simulatorState: { trueHeadingDeg: 4 } });
  await pressControl(/^Best for TV/);
  expect(screen.getByText('On target')).toBeVisible();
  await pressControl(/change site$/);
  await pressControl(/^Selby, .*Fair estimate/);
  expect(screen.getByText('Turn right 7°')).toBeVisible();
});
