import { act, screen, within } from 'expo-router/testing-library';

import { LOCALITIES } from '../../../dev/localities';
import { advanceTime } from '../../support/app-lifecycle';
import { pressControl, renderApp, typeText } from '../../support/render-app';
import { CUSTOM_SITE } from '../../support/sample-records';
import { rejectWrites, renderWithSavedSites } from '../../support/saved-sites';
import { getRotationDeg, recordRenderedTexts } from '../../support/screen-queries';
import { fixtureSiteIndex } from '../../support/site-indexes';

const PAST_COMPASS_TIMEOUT_MS = 3000;

describe('filters', () => {
  test('an empty radius offers "Show all"', async () => {
    await renderApp({
      simulatorState: { position: LOCALITIES.Nullarbor },
      preferences: { listRadiusKm: 25 },
    });
    expect(screen.getByText('No sites within 25 km')).toBeVisible();
    await pressControl('Show all');
    expect(screen.getByText('2,015 sites, nearest first')).toBeVisible();
  });

  test('the selected types persist across a restart', async () => {
    const { restartApp } = await renderApp();
    await pressControl('FM', 'checkbox');
    await restartApp();
    expect(screen.getByRole('checkbox', { name: 'FM' })).toBeChecked();
  });

  test('a chip that is selected at launch comes first', async () => {
    await renderApp({ preferences: { listTypes: ['TEMPORARY'] } });
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Temporary');
  });

  test('a chip does not move when it is tapped', async () => {
    await renderApp();
    await pressControl('Temporary', 'checkbox');
    expect(screen.getAllByRole('checkbox').at(-1)).toHaveAccessibleName('Temporary');
  });
});

describe('sensors', () => {
  test("the nearest site's arrow follows the heading", async () => {
    const { setSimulatorState } = await renderApp();
    await setSimulatorState({ trueHeadingDeg: 240 });
    expect(getRotationDeg(screen.getAllByTestId('compass-arrow').at(-1))).toBeCloseTo(90, 0);
  });

  test('100 heading samples render no row or card', async () => {
    const { simulator } = await renderApp();
    const renderedTexts = await recordRenderedTexts(async () => {
      for (let trueHeadingDeg = 0; trueHeadingDeg < 100; trueHeadingDeg += 1) {
        act(() => simulator.setState({ trueHeadingDeg }));
        await advanceTime(20);
      }
    });
    expect(renderedTexts).toEqual([]);
  });

  test('with no compass the top card draws no arrow', async () => {
    await renderApp({ simulatorState: { compass: 'absent' } });
    await advanceTime(PAST_COMPASS_TIMEOUT_MS);
    expect(screen.getByText(/^Best for TV/)).toBeVisible();
    expect(screen.queryByTestId('compass-arrow')).toBeNull();
  });

  test.each([
    ['a 3 km position error', { positionAccuracyM: 3000 }, /^Approximate location/],
    ['an uncalibrated compass', { compass: 'uncalibrated' }, /^Calibrate compass/],
  ])('%s replaces the compass arrows with the reason', async (_, simulatorState, expectedText) => {
    await renderApp({ simulatorState });
    await advanceTime(PAST_COMPASS_TIMEOUT_MS);
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByTestId('compass-arrow')).toBeNull();
  });

  test('a 3 km position error rounds every distance', async () => {
    await renderApp({ simulatorState: { positionAccuracyM: 3000 } });
    expect(screen.getByText('About 22 km · roughly N · Horizontal')).toBeVisible();
    expect(screen.queryByText(/^\d+\.\d km/)).toBeNull();
  });

  test('a GPS fix renders the figures of a row, and none of its other text', async () => {
    const { setSimulatorState } = await renderApp();
    const renderedTexts = await recordRenderedTexts(() =>
      setSimulatorState({ position: { latitude: -38.032, longitude: 145.349 } }),
    );
    const row = screen.getByRole('button', { name: /^Selby, / });
    const rowTexts = within(row)
      .getAllByText(/./)
      .map((text) => text.props.children);
    expect(rowTexts.filter((text) => renderedTexts.includes(text) && !text.includes('°'))).toEqual([
      '13.4 km',
    ]);
  });

  test('the list follows the position', async () => {
    const { setSimulatorState } = await renderApp();
    await setSimulatorState({ position: LOCALITIES.Sydney });
    expect(screen.getByText('74 sites within 100 km')).toBeVisible();
  });

  test('a move that reorders the list never gives a control to another site', async () => {
    const { setSimulatorState } = await renderApp();
    const favouriteButton = screen.getByRole('button', { name: 'Add Narre Warren to favourites' });
    await setSimulatorState({ position: LOCALITIES.Sydney });
    expect(screen.getAllByRole('button').includes(favouriteButton)).toBe(false);
  });

  test('revoking the permission falls back to name order', async () => {
    const { setSimulatorState } = await renderApp();
    await setSimulatorState({ locationPermission: 'blocked' });
    await advanceTime(3000);
    expect(screen.getByText('2,015 sites, A to Z')).toBeVisible();
  });
});

test('a row says when all of its licences have ended', async () => {
  const site = fixtureSiteIndex.sites.find(({ transmitters }) =>
    transmitters.every(({ status }) => status === 'expired'),
  );
  await renderApp({ simulatorState: { position: site } });
  expect(screen.getAllByTestId('site-row')[0]).toHaveTextContent(/Licence ended/);
});

test('a row warns of the matched licence when its site has current ones', async () => {
  const isExpired = ({ status, callSign }) => status === 'expired' && callSign !== null;
  const site = fixtureSiteIndex.sites.find(
    ({ transmitters }) =>
      transmitters.some(isExpired) && transmitters.some(({ status }) => status === 'licensed'),
  );
  await renderApp({ simulatorState: { position: site } });
  await typeText('Search sites', site.transmitters.find(isExpired).callSign);
  expect(screen.getAllByTestId('site-row')[0]).toHaveTextContent(/Licence ended/);
});

test('a name of 80 letters is truncated to one line in its row', async () => {
  const site = { ...CUSTOM_SITE, ...LOCALITIES.Berwick, name: 'W'.repeat(80) };
  await renderWithSavedSites({ customSites: [site] });
  const row = screen.getAllByTestId('site-row')[0];
  expect(within(row).getByText(site.name)).toHaveProp('numberOfLines', 1);
});

test('a failed favourite write is logged', async () => {
  const { database, logError } = await renderApp();
  await rejectWrites(database);
  await pressControl('Add Narre Warren to favourites');
  expect(logError).toHaveBeenCalledWith(expect.stringContaining('favourite'), expect.any(Error));
});
