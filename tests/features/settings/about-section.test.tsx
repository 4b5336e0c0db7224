import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { pressControl } from '../../support/render-app';
import { renderWithSavedSites } from '../../support/saved-sites';

beforeEach(() =>
  renderWithSavedSites({ route: '/settings', dependencies: { appVersion: '2.3.4' } }),
);

test('shows the app version', () => {
  expect(screen.getByLabelText('App version: 2.3.4')).toBeVisible();
});

test.each([
  [
    'the transmitter data',
    'Based on Broadcast Transmitter Data, © Commonwealth of Australia (Australian Communications and Media Authority), CC BY 3.0 AU. Reformatted for this app.',
  ],
  ['the station names', 'Based on Australian Communications and Media Authority information'],
  [
    'G-NAF',
    'Incorporates or developed using G-NAF © Geoscape Australia licensed by the Commonwealth of Australia under the Open Geo-coded National Address File (G-NAF) End User Licence Agreement.',
  ],
])('credits %s in the required words', async (_source, attribution) => {
  await pressControl('Data credits');
  expect(screen.getByText(attribution, { exact: false })).toBeVisible();
});

test('links to the source of the terrain', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await pressControl('Data credits');
  await pressControl('viewfinderpanoramas.org', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://viewfinderpanoramas.org/dem3.html');
});

test('credits every other source', async () => {
  await pressControl('Data credits');
  for (const source of [
    /from Natural Earth/,
    /Jonathan de Ferranti/,
    /GeoNames and the Australian Bureau of Statistics.*CC BY 4\.0/,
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
