import { fireEvent, screen } from 'expo-router/testing-library';

import { listLicenceFields, listSignalFields } from '@/features/site-detail/transmitter-fields';

import { flushAppUpdates, pressControl, renderApp, typeText } from '../../support/render-app';
import { getRowLabels } from '../../support/screen-queries';
import { fixtureSiteIndex } from '../../support/site-indexes';

function renderMountLofty() {
  return renderApp({
    route: '/site/acma-23139',
    simulatorState: { position: ADELAIDE },
  });
}

const ADELAIDE = { latitude: -34.929, longitude: 138.601 };
const CURRIE = { latitude: -39.93, longitude: 143.85 };

async function pressFirstRow(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await flushAppUpdates();
}

describe('Site Detail', () => {
  test('a Nearby row opens it', async () => {
    await renderApp();
    await pressControl(/^Selby, 13.5 km/);
    expect(screen.getByLabelText('Serves: Selby')).toBeVisible();
  });

  test('transmitters are grouped by type, with the networks in order', async () => {
    await renderMountLofty();
    const titles = screen.getAllByText(/ · [\d.]+ MHz$/).map((text) => text.props.children);
    expect(titles.slice(0, 5)).toEqual([
      'ABC · 226.5\u00a0MHz',
      'SBS · 184.5\u00a0MHz',
      'Ten · 219.5\u00a0MHz',
      'CTS33 · 564.5\u00a0MHz',
      'Nova · 91.9\u00a0MHz',
    ]);
  });

  test('a TV site shows its grade', async () => {
    await renderMountLofty();
    expect(screen.getByText(/^Strong estimate/)).toBeVisible();
  });

  test('FM has a terrain profile and no grade', async () => {
    await renderMountLofty();
    await pressControl('FM', 'radio');
    expect(screen.getByLabelText(/^Terrain profile to Mount Lofty/)).toBeVisible();
    expect(screen.queryByText(/estimate/)).toBeNull();
  });

  test('a station is listed with its call sign, and its power in kW', async () => {
    await renderMountLofty();
    expect(screen.getByLabelText(/^triple j · 105.5 MHz · 5JJJ · .* · 32 kW$/)).toBeVisible();
  });

  test('the station that a search matched is highlighted', async () => {
    await renderApp({ simulatorState: { position: ADELAIDE } });
    await typeText('Search sites', 'triple j');
    await pressFirstRow(/^Mount Lofty, /);
    expect(screen.getByLabelText(/Selected$/)).toHaveTextContent(/^triple j · 105.5 MHz/);
  });

  test('a licence that expired after the edition "may have been renewed", once', async () => {
    await renderApp({
      route: '/site/acma-10022408',
      simulatorState: { clockOffsetMs: Date.parse('2028-01-15') - Date.parse('2027-01-07') },
    });
    expect(screen.getAllByText(/May have been renewed/)).toHaveLength(1);
    expect(screen.queryByText(/ended/)).toBeNull();
  });

  test.each([
    ['FM', ADELAIDE, /^Mount Lofty, .*TV/, 'FM'],
    ['DAB', ADELAIDE, /^Mount Lofty, .*TV/, 'DAB'],
    ['TEMPORARY', CURRIE, /^Currie, .*TV/, 'FM'],
  ])(
    'the %s chip decides the type that Arrow opens on',
    async (chip, position, rowName, expectedType) => {
      await renderApp({ simulatorState: { position }, preferences: { listTypes: [chip] } });
      await pressFirstRow(rowName);
      await pressControl('Point to site');
      expect(screen.getSearchParams().type).toBe(expectedType);
    },
  );

  test('a neighbouring site opens on the selected type', async () => {
    await renderMountLofty();
    await pressControl('FM', 'radio');
    await pressFirstRow(/^Mount Lofty, .*TV.* and FM/);
    expect(screen).not.toHavePathname('/site/acma-23139');
    expect(screen.getByRole('radio', { name: 'FM' })).toBeChecked();
  });

  test('it lists the neighbouring sites', async () => {
    await renderMountLofty();
    expect(getRowLabels()).toEqual(Array(3).fill(expect.stringMatching(/^Mount Lofty/)));
  });

  test('Back from a neighbouring site returns to the first site', async () => {
    await renderMountLofty();
    await pressFirstRow(/^Mount Lofty, /);
    await pressControl('Back');
    expect(screen).toHavePathname('/site/acma-23139');
  });

  test('an unknown site leads back to Nearby', async () => {
    await renderApp({ route: '/site/acma-0' });
    await pressControl('Go back');
    expect(screen).toHavePathname('/');
  });
});

describe('Transmitter Detail', () => {
  test('it shows the technical fields in words', async () => {
    await renderMountLofty();
    await pressControl(/^ABC · 226.5 MHz/);
    for (const label of [
      'Call sign: ABC12',
      'Channel: RF 12',
      'Polarisation: Horizontal',
      'Power: 50,000 W',
      'Antenna pattern: Omnidirectional',
      'Status: Licensed',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  test('a missing value shows a dash', async () => {
    await renderMountLofty();
    await pressControl(/^ABC · 226.5 MHz/);
    expect(screen.getByLabelText('Licence area: not listed')).toHaveTextContent(/—$/);
  });

  test('no field of any transmitter shows a regulator code', () => {
    const values = fixtureSiteIndex.sites
      .flatMap((site) => site.transmitters)
      .flatMap((transmitter) => [
        ...listSignalFields(transmitter),
        ...listLicenceFields(transmitter),
      ])
      .map(({ value }) => value);
    expect(values.filter((value) => /\b(HPON|TCBL|IBL|OD|DA)\b|\(SE\)/.test(value))).toEqual([]);
  });
});
