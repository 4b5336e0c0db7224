import { screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { pressControl, renderApp, typeText } from '../../support/render-app';

async function renderWithHallsGapOrigin(options) {
  const app = await renderApp(options);
  await typeText('Search sites', 'Halls Gap');
  await pressControl(/^Halls Gap.*VIC 3381/);
  return app;
}

test.each([
  ['Ballan VIC', /^Ballan\b.*VIC/],
  ['Halls Gap, Victoria', /^Halls Gap.*VIC/],
  ['Saint Helens', /^St Helens.*TAS/],
  ['Pt Augusta', /^Port Augusta.*SA/],
  ['3140', /^Lilydale.*VIC 3140/],
  ['0852', /NT 0852/],
  ['1770', /^Seventeen Seventy/],
  ['Uluru', /^Uluru/],
  ['Wagga Wagga', /^Wagga Wagga.*NSW/],
  ['Harris Park', /^Harris Park.*NSW/],
  ['-36.73, 146.96', /Point near Bright/],
])('"%s" is offered as an origin', async (query, expectedName) => {
  await renderApp();
  await typeText('Search sites', query);
  expect(screen.getAllByRole('button', { name: expectedName })[0]).toBeVisible();
});

test('"Lilydale" offers the one in Victoria first, and then the other three', async () => {
  await renderApp();
  await typeText('Search sites', 'Lilydale');
  const options = screen.getAllByRole('button', { name: /^Lilydale\W+[A-Z]+ \d{4}/ });
  expect(options).toHaveLength(4);
  expect(options[0]).toHaveAccessibleName(/VIC/);
});

test('with location denied, localities come before the notice', async () => {
  await renderApp({ simulatorState: { locationPermission: 'blocked' } });
  await typeText('Search sites', 'Halls Gap');
  const texts = screen.getAllByText(/^(Measure from a place|Location off)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Measure from a place',
    'Location off',
  ]);
});

test('choosing a locality clears the search and lists the sites around it', async () => {
  await renderWithHallsGapOrigin();
  expect(screen.getByText(/^\d+ sites within 100 km of Halls Gap$/)).toBeVisible();
});

test('a chosen origin gives a recommendation with location denied', async () => {
  await renderWithHallsGapOrigin({ simulatorState: { locationPermission: 'blocked' } });
  expect(screen.getByRole('button', { name: /^Best for TV: Mount William/ })).toBeVisible();
});

test('a chosen origin has no compass arrows', async () => {
  await renderWithHallsGapOrigin();
  expect(screen.queryByTestId('compass-arrow')).toBeNull();
});

test('the heading sensor runs only for the position of the phone', async () => {
  const HeadingSensor = () => <View testID="heading-sensor" />;
  await renderWithHallsGapOrigin({ dependencies: { HeadingSensor } });
  expect(screen.queryByTestId('heading-sensor')).toBeNull();
  await pressControl('Use my location');
  expect(screen.getByTestId('heading-sensor')).toBeOnTheScreen();
});

test('the top card opens Site Detail, which measures from the chosen origin', async () => {
  await renderWithHallsGapOrigin();
  await pressControl(/^Best for TV: Mount William/);
  expect(screen.getByText('Measured from Halls Gap')).toBeVisible();
  expect(screen.getByLabelText('Distance: 17.9 km')).toBeVisible();
  expect(screen.getByLabelText('True: 159° SSE')).toBeVisible();
});

test('a restart returns to the position of the phone', async () => {
  const { restartApp } = await renderWithHallsGapOrigin();
  await restartApp();
  expect(screen.getByRole('button', { name: 'Measure from: Berwick' })).toBeVisible();
});
