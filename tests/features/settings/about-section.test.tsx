import { screen } from 'expo-router/testing-library';

import { pressControl } from '../../support/render-app';
import { renderWithSavedSites } from '../../support/saved-sites';

beforeEach(() =>
  renderWithSavedSites({ route: '/settings', dependencies: { appVersion: '2.3.4' } }),
);

test('shows the app version', () => {
  expect(screen.getByLabelText('App version: 2.3.4')).toBeVisible();
});

test('credits the ACMA in the required words', async () => {
  await pressControl('Data credits');
  const attribution =
    'Based on Broadcast Transmitter Data, © Commonwealth of Australia (Australian Communications and Media Authority), CC BY 3.0 AU. Reformatted for this app.';
  expect(screen.getByText(attribution)).toBeVisible();
});

test('credits every other source', async () => {
  await pressControl('Data credits');
  for (const source of [
    /from Natural Earth/,
    /GeoNames, CC BY 4\.0/,
    /World Magnetic Model/,
    /Barlow/,
    /Lucide/,
  ]) {
    expect(screen.getByText(source)).toBeVisible();
  }
});

test('the privacy statement names each way that data leaves the phone', async () => {
  await pressControl('Privacy');
  for (const disclosure of [/Google receives the area in view/, /IP address/, /iPhone backups/]) {
    expect(screen.getByText(disclosure)).toBeVisible();
  }
});
