import { screen } from 'expo-router/testing-library';

import {
  listLicenceFields,
  listSignalFields,
} from '../../../src/features/site-detail/transmitter-fields';
import { pressControl, renderApp } from '../../support/render-app';
import { getRowLabels } from '../../support/screen-queries';
import { bundledSiteIndex } from '../../support/site-indexes';

function renderMountLofty() {
  return renderApp({
    route: '/site/acma-23139',
    simulatorState: { position: { latitude: -34.929, longitude: 138.601 } },
  });
}

describe('Site Detail', () => {
  test('a Nearby row opens it', async () => {
    await renderApp();
    await pressControl(/^Selby, 13.5 km/);
    expect(screen.getByLabelText('Serves: Selby')).toBeVisible();
  });

  test('transmitters are grouped by type and led by network or call sign', async () => {
    await renderMountLofty();
    const titles = screen.getAllByText(/ · [\d.]+ MHz$/).map((text) => text.props.children);
    expect(titles.slice(0, 5)).toEqual([
      'SBS · 184.5 MHz',
      '10 · 219.5 MHz',
      'ABC · 226.5 MHz',
      'CTS33 · 564.5 MHz',
      expect.stringMatching(/^5\w+ · \d\d\.\d MHz$/),
    ]);
  });

  test('a TV site shows its grade', async () => {
    await renderMountLofty();
    expect(screen.getByText('Strong (estimate)')).toBeVisible();
  });

  test('a radio site has no grade', async () => {
    await renderApp({ route: '/site/acma-23234' });
    expect(screen.queryByText(/estimate/)).toBeNull();
  });

  test('it lists the neighbouring masts', async () => {
    await renderMountLofty();
    expect(getRowLabels()).toEqual(Array(3).fill(expect.stringMatching(/^Mount Lofty/)));
  });

  test('Back from a neighbouring mast returns to the first site', async () => {
    await renderMountLofty();
    await pressControl(/TXA NWS Site/);
    await pressControl('Back');
    expect(screen).toHavePathname('/site/acma-23139');
  });

  test('"Point to site" opens Arrow', async () => {
    await renderMountLofty();
    await pressControl('Point to site');
    expect(screen).toHavePathnameWithParams('/arrow?siteId=acma-23139');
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

  test('no field of any bundled transmitter shows a regulator code', () => {
    const values = bundledSiteIndex.sites
      .flatMap((site) => site.transmitters)
      .flatMap((transmitter) => [
        ...listSignalFields(transmitter),
        ...listLicenceFields(transmitter),
      ])
      .map(({ value }) => value);
    expect(values.filter((value) => /\b(HPON|TCBL|IBL|OD|DA)\b|\(SE\)/.test(value))).toEqual([]);
  });
});
