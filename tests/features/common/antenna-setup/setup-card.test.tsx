import { screen } from 'expo-router/testing-library';

import { LOCALITIES } from '../../../../dev/localities';
import { pressControl, renderApp } from '../../../support/render-app';
import {
  createStationTarget,
  LOOKOUT_HILL_ID,
  renderArrow,
  renderBerwickArrow,
} from '../../arrow/render-arrow';

const QUEENSTOWN = { latitude: -42.08, longitude: 145.555 };
const LIGHTNING_RIDGE = { latitude: -29.428, longitude: 147.979 };

async function openBestTvSite(position) {
  await renderApp({ simulatorState: { position } });
  await pressControl(/Best for TV/);
}

describe('TV', () => {
  test.each([
    ['Berwick', 'Horizontal · VHF', /rods lying flat and the short rods at the front/],
    ['Maryborough', 'Vertical · VHF', /rods standing upright and the short rods at the front/],
  ])(
    '%s shows "%s" in words and as a picture',
    async (locality, expectedTitle, expectedPicture) => {
      await openBestTvSite(LOCALITIES[locality]);
      expect(screen.getByText(expectedTitle)).toBeVisible();
      expect(screen.getByRole('img')).toHaveAccessibleName(expectedPicture);
    },
  );

  test.each([
    [/Use a combination antenna/, LOCALITIES['Alice Springs']],
    [/^Try rods flat, then upright/, QUEENSTOWN],
    [/^ABC is horizontal/, LIGHTNING_RIDGE],
  ])('the instruction includes %s', async (expectedText, position) => {
    await openBestTvSite(position);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a second set of channels in the other polarisation is named', async () => {
    await renderArrow({ siteId: 'acma-11345' });
    expect(
      screen.getByText('No signal? Try horizontal, on RF 47, 48, 49, 50 and 51'),
    ).toBeVisible();
  });

  test('co-located masts share one list, in network order', async () => {
    await openBestTvSite(LOCALITIES.Hobart);
    const names = screen
      .getAllByText(/^(ABC|SBS|Seven|Nine|Ten)$/)
      .map((text) => text.props.children);
    expect(names).toEqual(['ABC', 'SBS', 'Seven', 'Nine', 'Ten']);
  });

  test("each region's channels are named", async () => {
    await renderArrow({ siteId: 'acma-403573' });
    expect(screen.getByText('Brisbane channels')).toBeVisible();
    expect(screen.getByText('Northern NSW: Seven RF 46, Nine RF 47, Ten RF 48')).toBeVisible();
  });

  test('the full list gives the frequency of every channel', async () => {
    await renderBerwickArrow();
    await pressControl('All channels and frequencies');
    expect(screen.getAllByText(/ MHz$/).map((text) => parseFloat(text.props.children))).toEqual([
      226.5, 184.5, 177.5, 191.625, 219.5, 557.625,
    ]);
  });
});

describe('radio', () => {
  test('the selected station and its frequency precede the mounting', async () => {
    await renderArrow(createStationTarget(LOOKOUT_HILL_ID, 'triple j'));
    const texts = screen
      .getAllByText(/^(triple j|[\d.]+ MHz|Mixed.*)$/)
      .map((text) => text.props.children);
    expect(texts).toEqual(['triple j', '107.1\u00a0MHz', 'Mixed: either way works']);
  });

  test('another station can be selected', async () => {
    await renderArrow(createStationTarget(LOOKOUT_HILL_ID, 'triple j'));
    await pressControl('2 more stations');
    await pressControl('ABC Classic · 105.5 MHz');
    expect(screen).toHaveSearchParams(createStationTarget(LOOKOUT_HILL_ID, 'ABC Classic'));
  });

  test('the card follows the type selector', async () => {
    await renderBerwickArrow();
    await pressControl('DAB+', 'radio');
    expect(screen.getByText('Block 9A')).toBeVisible();
  });

  test('the type defaults to the chip selected on Nearby', async () => {
    await renderApp({ route: '/arrow?siteId=acma-23139', preferences: { listTypes: ['FM'] } });
    expect(screen.getByRole('radio', { name: 'FM' })).toBeChecked();
  });

  test('AM says how to turn the radio', async () => {
    await renderArrow({ siteId: 'acma-40504' });
    expect(
      screen.getByText('Turn the radio so its front or back faces the transmitter'),
    ).toBeVisible();
  });
});
