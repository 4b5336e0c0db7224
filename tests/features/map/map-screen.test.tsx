import { act, screen } from 'expo-router/testing-library';

import { getMarkerOffset, NEARBY_PIN } from './map-queries';
import { renderMap } from './render-map';
import { LOCALITIES } from '../../../dev/localities';
import { openSiteDetail } from '../../../src/features/sites/site-routes';
import { pressControl, settleApp, typeText } from '../../support/render-app';

const LORD_HOWE_SITE_ID = 'acma-150627';
/** The selected pin is 44 points tall and stands on its site. */
const CENTRED_PIN_OFFSET = { x: 0, y: -22 };

async function showLordHoweOnMap() {
  act(() => openSiteDetail(LORD_HOWE_SITE_ID));
  await settleApp();
  await pressControl('Show on map');
}

function expectLordHoweSelected() {
  expect(screen).toHavePathname('/map');
  expect(screen.getByTestId('site-callout')).toHaveTextContent(/^Lord Howe Island/);
  expect(getMarkerOffset(/^Lord Howe Island pin/)).toEqual(CENTRED_PIN_OFFSET);
}

describe('Show on map', () => {
  test.each(['/', '/map', '/explore', '/favourites', '/settings'])(
    'selects and centres the site from %s',
    async (route) => {
      await renderMap({ route });
      await showLordHoweOnMap();
      expectLordHoweSelected();
    },
  );

  test.each(['Map', 'Nearby'])('works a second time from %s', async (tabName) => {
    await renderMap({ route: '/' });
    await showLordHoweOnMap();
    await pressControl('Close Lord Howe Island');
    await pressControl('Centre on my location');
    await pressControl(tabName, 'tab');
    await showLordHoweOnMap();
    expectLordHoweSelected();
  });

  test('does not repeat when the user returns to the tab', async () => {
    await renderMap({ route: '/' });
    await showLordHoweOnMap();
    await pressControl('Close Lord Howe Island');
    await pressControl('Nearby', 'tab');
    await pressControl('Map', 'tab');
    expect(screen.queryByTestId('site-callout')).toBeNull();
  });

  test('ignores an unknown site', async () => {
    await renderMap({ route: '/map?siteId=unknown' });
    expect(getMarkerOffset('Your location')).toEqual({ x: 0, y: 0 });
  });
});

describe('selection', () => {
  test.each([
    ['Details', `/site/${LORD_HOWE_SITE_ID}`],
    ['Point to site', `/arrow?siteId=${LORD_HOWE_SITE_ID}`],
  ])('"%s" opens %s', async (label, expected) => {
    await renderMap({ route: `/map?siteId=${LORD_HOWE_SITE_ID}` });
    await pressControl(label);
    expect(screen).toHavePathnameWithParams(expected);
  });

  test('a line joins the user to the selected site', async () => {
    await renderMap();
    await pressControl(NEARBY_PIN);
    expect(screen.getByTestId('selection-line')).toBeOnTheScreen();
  });

  test('pressing a cluster splits it', async () => {
    await renderMap();
    await pressControl('Group of 31 sites');
    expect(screen.queryByLabelText('Group of 31 sites')).toBeNull();
  });

  test('a coincident mast is selected from a list', async () => {
    await renderMap({ route: '/map?siteId=acma-10044210' });
    await pressControl('Zoom in');
    await pressControl('1 more site');
    await pressControl(/Nominal Planning Site/);
    await pressControl('Details');
    expect(screen).toHavePathname('/site/acma-153596');
  });

  test('a TV choice for the map centre can be selected', async () => {
    await renderMap();
    await pressControl(/^TV at map centre/);
    await pressControl(/^Mount Dandenong, 21.7 km north, Strong/);
    expect(screen.getByTestId('site-callout')).toHaveTextContent(/^Mount Dandenong/);
  });

  test('selecting a TV choice keeps the centre that it applies to', async () => {
    await renderMap();
    await pressControl(/^TV at map centre/);
    await pressControl(/^Mount Dandenong, 21.7 km north/);
    expect(getMarkerOffset('Your location')).toEqual({ x: 0, y: 0 });
  });
});

describe('search', () => {
  test('a site result is selected and centred', async () => {
    await renderMap();
    await typeText('Search the map', 'lord howe');
    await pressControl(/^Lord Howe Island, /);
    expectLordHoweSelected();
  });

  test('sites that only serve a matching town are one press away', async () => {
    await renderMap();
    await typeText('Search the map', 'Bundaberg');
    await pressControl('Show 3 sites');
    expect(screen.getAllByTestId('site-row')).toHaveLength(3);
  });

  test('a long list grows by the number of sites that its button names', async () => {
    await renderMap();
    await typeText('Search the map', 'broadcast site');
    await pressControl('Show 20 more sites');
    expect(screen.getAllByTestId('site-row')).toHaveLength(40);
  });

  test('a new query collapses the sites again', async () => {
    await renderMap();
    await typeText('Search the map', 'Bundaberg');
    await pressControl('Show 3 sites');
    await typeText('Search the map', 'Mount');
    expect(screen.getAllByTestId('site-row')).toHaveLength(2);
  });

  test('a query with no match says so', async () => {
    await renderMap();
    await typeText('Search the map', 'zzyzx');
    expect(screen.getByText('Nothing matches “zzyzx”')).toBeVisible();
  });
});

describe('without a position', () => {
  const WAITING_FOR_GPS = { simulatorState: { position: null } };

  test('the first fix centres the map', async () => {
    const { setSimulatorState } = await renderMap(WAITING_FOR_GPS);
    await setSimulatorState({ position: LOCALITIES.Hobart });
    expect(screen.getByText('TV at map centre: Mount Wellington')).toBeVisible();
  });

  test('the first fix does not move a map that the user has moved', async () => {
    const { setSimulatorState } = await renderMap(WAITING_FOR_GPS);
    await pressControl('Zoom in');
    await setSimulatorState({ position: LOCALITIES.Hobart });
    expect(getMarkerOffset('Your location').y).toBeGreaterThan(100);
  });

  test('the recentre button explains that location is off', async () => {
    await renderMap({ simulatorState: { locationPermission: 'blocked' } });
    await pressControl('Centre on my location');
    expect(screen.getByText('Location off')).toBeVisible();
  });
});

test('the key names every kind of pin', async () => {
  await renderMap();
  await pressControl(/Key$/);
  expect(screen.getAllByText(/^(Digital TV|Digital Radio|FM|AM|Custom site)$/)).toHaveLength(5);
});
