import { screen } from 'expo-router/testing-library';

import { LOCALITIES } from '../../../dev/localities';
import { pressControl, renderApp } from '../../support/render-app';

const QUEENSTOWN = { latitude: -42.08, longitude: 145.555 };
const COOLUM_HOLIDAY_PARK = { latitude: -26.52774, longitude: 153.09089 };
const LIGHTNING_RIDGE = { latitude: -29.427, longitude: 147.979 };

async function openBestTvSite(position) {
  await renderApp({ simulatorState: { position } });
  await pressControl(/Best for TV/);
}

test.each([
  ['Berwick', 'Horizontal · VHF', 'An antenna with its rods lying flat'],
  ['Maryborough', 'Vertical · VHF', 'An antenna with its rods standing upright'],
])('%s shows "%s" in words and as a picture', async (locality, expectedTitle, expectedPicture) => {
  await openBestTvSite(LOCALITIES[locality]);
  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getByRole('img')).toHaveAccessibleName(expectedPicture);
});

test.each([
  ['VHF + UHF: use a combination antenna', LOCALITIES['Alice Springs']],
  ['Try both: rods flat, then upright', QUEENSTOWN],
  ['ABC (RF 11) is horizontal', LIGHTNING_RIDGE],
  ['MGV32 (RF 32) is on UHF', LOCALITIES.Berwick],
])('the card says "%s"', async (expectedText, position) => {
  await openBestTvSite(position);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a second set of channels in the other polarisation is named', async () => {
  await renderApp({ route: '/arrow?siteId=acma-11345' });
  expect(screen.getByText('No signal? Try horizontal, on RF 47, 48, 49, 50 and 51')).toBeVisible();
});

test("a caravan park's repeater keeps its own set-up beside a more powerful mast", async () => {
  await openBestTvSite(COOLUM_HOLIDAY_PARK);
  expect(screen.getByText('Horizontal · VHF')).toBeVisible();
});

test('co-located masts share one channel list', async () => {
  await openBestTvSite(LOCALITIES.Hobart);
  expect(screen.getAllByText(/^(ABC|SBS|Seven|Nine|10)$/)).toHaveLength(5);
});

test('the full list gives the frequency of every channel', async () => {
  await openBestTvSite(LOCALITIES.Berwick);
  await pressControl('All 6 channels');
  expect(screen.getAllByText(/ MHz$/).map((text) => parseFloat(text.props.children))).toEqual([
    177.5, 184.5, 191.625, 219.5, 226.5, 557.625,
  ]);
});

test.each([
  ['FM', 'Mixed: either way works'],
  ['DAB+', 'Block 9A'],
])('selecting %s shows "%s"', async (typeLabel, expectedText) => {
  await openBestTvSite(LOCALITIES.Berwick);
  await pressControl(typeLabel, 'radio');
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the card follows the type chip selected on Nearby', async () => {
  await renderApp({ route: '/arrow?siteId=acma-23139', preferences: { listTypes: ['FM'] } });
  expect(screen.getByRole('radio', { name: 'FM' })).toBeChecked();
});

test('AM says how to turn the radio', async () => {
  await renderApp({ route: '/arrow', preferences: { listTypes: ['AM'] } });
  expect(
    screen.getByText('Turn the radio so its front or back faces the transmitter'),
  ).toBeVisible();
});
