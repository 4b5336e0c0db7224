import { screen, within } from 'expo-router/testing-library';

import { LOCALITIES } from '../../dev/localities';
import { pressControl, renderApp, typeText } from '../support/render-app';
import { getRowLabels } from '../support/screen-queries';

const IN_SYDNEY = { simulatorState: { position: LOCALITIES.Sydney } };

async function selectRadius(name) {
  await pressControl(/^Radius/);
  await pressControl(name, 'radio');
}

describe('1. Nearest site on first launch', () => {
  test('the top card shows the closest official site', async () => {
    await renderApp({
      simulatorState: { position: LOCALITIES.Sydney, locationPermission: 'undetermined' },
      preferences: { hasCompletedOnboarding: false },
    });
    await pressControl('Continue');
    await pressControl(/^Nearest site: .*, 0\.1 km/);
    expect(screen).toHaveSearchParams({ siteId: 'acma-3397', type: 'DAB' });
  });

  test('no custom site exists', async () => {
    const { database } = await renderApp(IN_SYDNEY);
    const sources = await database.getAllAsync('SELECT DISTINCT source FROM sites', []);
    expect(sources).toEqual([{ source: 'official' }]);
  });
});

describe('2. Radius filter', () => {
  test('every row at 25 km shows 25.0 km or less', async () => {
    await renderApp({ simulatorState: { position: LOCALITIES['Emu Park'] } });
    await selectRadius('25 km');
    const distancesKm = getRowLabels().map((label) => Number(/, ([\d.]+) km/.exec(label)[1]));
    expect(screen.getByText(`${distancesKm.length} sites within 25 km`)).toBeVisible();
    expect(Math.max(...distancesKm)).toBeLessThanOrEqual(25);
  });

  test("All restores the dataset's site count", async () => {
    await renderApp({ ...IN_SYDNEY, preferences: { listRadiusKm: 25 } });
    await selectRadius('All distances');
    expect(screen.getByText('2,015 sites, nearest first')).toBeVisible();
  });
});

test('3. Type filter: every row has an AM badge', async () => {
  await renderApp(IN_SYDNEY);
  await pressControl('AM', 'checkbox');
  for (const row of screen.getAllByTestId('site-row')) {
    expect(within(row).getByText('AM')).toBeVisible();
  }
});

test('4. Case-insensitive search: every row shows text that contains "mount"', async () => {
  await renderApp(IN_SYDNEY);
  await typeText('Search sites', 'mount');
  for (const row of screen.getAllByTestId('site-row')) expect(row).toHaveTextContent(/mount/i);
});

describe('10. Location denied', () => {
  const DENIED = { simulatorState: { locationPermission: 'blocked' } };

  test('the list is sorted by name', async () => {
    await renderApp({ ...DENIED, preferences: { listTypes: ['DAB'] } });
    const names = getRowLabels().map((label) => label.split(',')[0]);
    const collator = new Intl.Collator('en-AU', { ignorePunctuation: true });
    expect(names).toEqual([...names].sort(collator.compare));
  });

  test('distances are hidden', async () => {
    await renderApp(DENIED);
    expect(screen.getByText('2,015 sites, A to Z')).toBeVisible();
    expect(screen.queryByText(/^[\d,.]+\.\d km$/)).toBeNull();
  });

  test('the "Location off" banner opens the system settings', async () => {
    const { simulator } = await renderApp(DENIED);
    expect(screen.getByText('Location off')).toBeVisible();
    await pressControl('Open settings');
    expect(simulator.getState().settingsOpenCount).toBe(1);
  });
});
