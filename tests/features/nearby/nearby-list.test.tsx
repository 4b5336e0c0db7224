import { act, fireEvent, screen } from 'expo-router/testing-library';

import { LOCALITIES } from '../../../dev/localities';
import { advanceTime } from '../../support/app-lifecycle';
import { pressControl, renderApp, typeText } from '../../support/render-app';
import { getRotationDeg, getRowLabels, recordRenderedTexts } from '../../support/screen-queries';
import { bundledSiteIndex } from '../../support/site-indexes';

const IN_SYDNEY = { simulatorState: { position: LOCALITIES.Sydney } };

describe('search', () => {
  test('it applies after 250 ms', async () => {
    await renderApp(IN_SYDNEY);
    fireEvent.changeText(screen.getByLabelText('Search sites'), '105.7');
    await advanceTime(240);
    expect(screen.getByText('74 sites within 100 km')).toBeVisible();
    await advanceTime(10);
    expect(screen.getByText('1 match within 100 km')).toBeVisible();
  });

  test('a row shows the transmitter that matched', async () => {
    await renderApp(IN_SYDNEY);
    await typeText('Search sites', '105.7');
    expect(screen.getByText('2JJJ · 105.7 MHz · Sydney')).toBeVisible();
  });

  test('the top card opens Arrow on the type that matched', async () => {
    await renderApp(IN_SYDNEY);
    await typeText('Search sites', '105.7');
    await pressControl(/^Nearest match: Gore Hill/);
    expect(screen.getByRole('radio', { name: 'FM' })).toBeChecked();
  });

  test('a row opens Site Detail with the type that matched first', async () => {
    await renderApp(IN_SYDNEY);
    await typeText('Search sites', '105.7');
    await pressControl(/^Gore Hill, /);
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings.filter((text) => /^(FM|Digital TV)$/.test(text))).toEqual(['FM', 'Digital TV']);
  });

  test('a row leads to Arrow on the type that matched', async () => {
    await renderApp(IN_SYDNEY);
    await typeText('Search sites', '105.7');
    await pressControl(/^Gore Hill, /);
    await pressControl('Point to site');
    expect(screen.getByRole('radio', { name: 'FM' })).toBeChecked();
  });

  test('matches outside the radius are one tap away', async () => {
    await renderApp(IN_SYDNEY);
    await typeText('Search sites', 'mt coottha');
    await pressControl('Show 5 matches');
    expect(getRowLabels()).toEqual(Array(5).fill(expect.stringMatching(/^Mount Coot-tha/)));
  });

  test('clearing the search restores the radius', async () => {
    await renderApp(IN_SYDNEY);
    await typeText('Search sites', 'mt coottha');
    await pressControl('Show 5 matches');
    await pressControl('Clear search');
    expect(screen.getByText('74 sites within 100 km')).toBeVisible();
  });

  test('repeating a search applies the radius again', async () => {
    await renderApp(IN_SYDNEY);
    await typeText('Search sites', '105.7');
    await pressControl(/more outside your filters$/);
    await pressControl('Clear search');
    await typeText('Search sites', '105.7');
    expect(screen.getByText('1 match within 100 km')).toBeVisible();
  });

  test('a late layout event from a row that the search removed is harmless', async () => {
    await renderApp(IN_SYDNEY);
    let cell = screen.getAllByTestId('site-row')[5];
    while (!cell.props.onLayout) cell = cell.parent;
    const { onLayout } = cell.props;
    await typeText('Search sites', '105.7');
    act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 340, width: 358, height: 68 } } }));
    expect(getRowLabels()).toHaveLength(1);
  });

  test('a query with no match says so', async () => {
    await renderApp();
    await typeText('Search sites', 'zzyzx');
    expect(screen.getByText('Nothing matches “zzyzx”')).toBeVisible();
  });
});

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
});

describe('sensors', () => {
  test("the top card's arrow follows the heading", async () => {
    const { setSimulatorState } = await renderApp();
    await setSimulatorState({ trueHeadingDeg: 240 });
    expect(getRotationDeg(screen.getAllByTestId('live-arrow')[0])).toBeCloseTo(90, 0);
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

  test('with no compass the cards draw no arrow', async () => {
    await renderApp({ simulatorState: { compass: 'absent' } });
    expect(screen.queryByTestId('live-arrow')).toBeNull();
  });

  test('the list follows the position', async () => {
    const { setSimulatorState } = await renderApp();
    await setSimulatorState({ position: LOCALITIES.Sydney });
    expect(screen.getByText('74 sites within 100 km')).toBeVisible();
  });

  test('revoking the permission falls back to name order', async () => {
    const { setSimulatorState } = await renderApp();
    await setSimulatorState({ locationPermission: 'blocked' });
    await advanceTime(3000);
    expect(screen.getByText('2,015 sites, A to Z')).toBeVisible();
  });
});

test('a row says when all of its licences have ended', async () => {
  const site = bundledSiteIndex.sites.find(({ transmitters }) =>
    transmitters.every(({ status }) => status === 'expired'),
  );
  await renderApp({ simulatorState: { position: site } });
  expect(screen.getAllByTestId('site-row')[0]).toHaveTextContent(/Licence ended/);
});
