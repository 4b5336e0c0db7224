import { act, screen } from 'expo-router/testing-library';
import Supercluster from 'supercluster';

import { openSiteDetail, openSiteEditor } from '@/features/common/routes/routes';

import { getMarkerOffset, NEARBY_PIN } from './map-queries';
import { chooseLocalityOnNearby, renderMap } from './render-map';
import { pressControl, flushAppUpdates, typeText } from '../../support/render-app';
import { CUSTOM_SITE } from '../../support/sample-records';
import { renderWithSavedSites } from '../../support/saved-sites';
import { fixtureSiteIndex } from '../../support/site-indexes';
import { openTab } from '../../support/tab-bar';

const LORD_HOWE_SITE_ID = 'acma-150627';
const mountDandenong = fixtureSiteIndex.siteById.get('acma-12013');

async function showLordHoweOnMap() {
  act(() => openSiteDetail({ siteId: LORD_HOWE_SITE_ID }));
  await flushAppUpdates();
  await pressControl('Show on map');
}

function expectLordHoweSelected() {
  expect(screen).toHavePathname('/map');
  expect(screen.getByTestId('site-callout')).toHaveTextContent(/^Lord Howe Island/);
  const { x, y } = getMarkerOffset(/^Lord Howe Island pin/);
  expect(Math.hypot(x, y)).toBeLessThan(48);
}

describe('Show on map', () => {
  test.each(['/', '/map'])('selects and centres the site from %s', async (route) => {
    await renderMap({ route });
    await showLordHoweOnMap();
    expectLordHoweSelected();
  });

  test.each(['Map', 'Nearby'])('works a second time from %s', async (tabName) => {
    await renderMap({ route: '/' });
    await showLordHoweOnMap();
    await pressControl('Close Lord Howe Island');
    await pressControl('Centre on my location');
    await openTab(tabName);
    await showLordHoweOnMap();
    expectLordHoweSelected();
  });

  test('does not repeat when the user returns to the tab', async () => {
    await renderMap({ route: '/' });
    await showLordHoweOnMap();
    await pressControl('Close Lord Howe Island');
    await openTab('Nearby');
    await openTab('Map');
    expect(screen.queryByTestId('site-callout')).toBeNull();
  });

  test('closes an earlier search', async () => {
    await renderMap();
    await typeText('Search the map', 'Bundaberg');
    await showLordHoweOnMap();
    expectLordHoweSelected();
  });

  test('takes precedence over an origin that was chosen while the map was hidden', async () => {
    await renderMap();
    await chooseLocalityOnNearby('Halls Gap');
    await showLordHoweOnMap();
    expectLordHoweSelected();
  });

  describe('for a site with TV and FM', () => {
    const foxFm = mountDandenong.transmitters.find(({ stationName }) => stationName === 'Fox Hit');

    async function showMountDandenong(service) {
      act(() => openSiteDetail({ siteId: mountDandenong.id, ...service }));
      await flushAppUpdates();
      await pressControl('Show on map');
      return screen.getByTestId('site-callout');
    }

    beforeEach(() => renderMap());

    test('keeps the requested type', async () => {
      expect(await showMountDandenong({ type: 'FM' })).toHaveTextContent(/FM radio/);
    });

    test('keeps the requested station for that request only', async () => {
      const station = { type: 'FM', transmitterId: foxFm.id };
      expect(await showMountDandenong(station)).toHaveTextContent(/Fox Hit 101.9 MHz/);
      expect(await showMountDandenong()).toHaveTextContent(/Strong estimate/);
    });
  });

  test('ignores an unknown site', async () => {
    await renderMap({ route: '/map?siteId=unknown' });
    expect(getMarkerOffset('Your location')).toEqual({ x: 0, y: 0 });
  });
});

describe('selection', () => {
  test.each([
    ['Details', `/site/${LORD_HOWE_SITE_ID}?type=FM`],
    ['Point to site', `/arrow?siteId=${LORD_HOWE_SITE_ID}&type=FM`],
  ])('"%s" opens %s', async (label, expected) => {
    await renderMap({ route: `/map?siteId=${LORD_HOWE_SITE_ID}` });
    await pressControl(label);
    expect(screen).toHavePathnameWithParams(expected);
  });

  test("the callout says that its distance is from the user's position", async () => {
    await renderMap();
    await pressControl(/best TV site$/);
    expect(screen.getByText(/^21\.\d km from you · 359° N$/)).toBeVisible();
  });

  test("the callout follows an edit of the site's type", async () => {
    await renderWithSavedSites({
      route: `/map?siteId=${CUSTOM_SITE.id}`,
      customSites: [CUSTOM_SITE],
    });
    act(() => openSiteEditor(CUSTOM_SITE.id));
    await flushAppUpdates();
    await pressControl('AM', 'radio');
    await typeText('Frequency', '774');
    await pressControl('Save');
    expect(screen.getByTestId('site-callout')).toHaveTextContent(/AM radio/);
  });

  test('the zoom buttons keep the selected pin where it is', async () => {
    await renderMap();
    await pressControl(NEARBY_PIN);
    const pinOffset = getMarkerOffset(NEARBY_PIN);
    await pressControl('Zoom in');
    expect(getMarkerOffset(NEARBY_PIN)).toEqual(pinOffset);
  });

  test('pressing a cluster splits it', async () => {
    await renderMap();
    await pressControl('Group of 30 sites');
    expect(screen.queryByLabelText('Group of 30 sites')).toBeNull();
  });

  test('a cluster of coincident sites opens their list', async () => {
    await renderMap({ route: '/map?siteId=acma-10044210' });
    await pressControl('Zoom in');
    await pressControl('1 more site');
    expect(screen.getAllByTestId('site-row')).toHaveLength(2);
  });

  test("a TV choice is selected from the chip's sheet", async () => {
    await renderMap();
    await pressControl(/^TV at Berwick/);
    await pressControl(/Mount Dandenong.* km north/);
    expect(screen.getByTestId('site-callout')).toHaveTextContent(/^Mount Dandenong/);
  });
});

test('contours are drawn without an origin', async () => {
  await renderMap({
    route: `/map?siteId=${mountDandenong.id}`,
    simulatorState: { position: null },
  });
  const contours = screen.getAllByTestId('contours', { includeHiddenElements: true }).at(-1);
  expect(contours.props.d).toMatch(/^M/);
});

describe('type chips', () => {
  test('a chip removes the pins of other types', async () => {
    await renderMap();
    await pressControl('AM', 'checkbox');
    expect(screen.queryByLabelText(NEARBY_PIN)).toBeNull();
  });

  test('Nearby shares the selection', async () => {
    await renderMap();
    await pressControl('AM', 'checkbox');
    await openTab('Nearby');
    expect(screen.getByRole('checkbox', { name: 'AM' })).toBeChecked();
  });

  test('with FM selected, the callout of a TV and FM site describes FM', async () => {
    await renderMap({
      route: `/map?siteId=${mountDandenong.id}`,
      preferences: { listTypes: ['FM'] },
    });
    expect(screen.getByTestId('site-callout')).toHaveTextContent(/FM radio · /);
    expect(screen.getByTestId('site-callout')).not.toHaveTextContent(/estimate/);
  });
});

describe('clustering', () => {
  afterEach(() => jest.restoreAllMocks());

  async function renderHiddenMap() {
    const app = await renderMap();
    await openTab('Nearby');
    return {
      ...app,
      load: jest.spyOn(Supercluster.prototype, 'load'),
      getClusters: jest.spyOn(Supercluster.prototype, 'getClusters'),
    };
  }

  test("a hidden map does not rebuild for Nearby's chips", async () => {
    const { load } = await renderHiddenMap();
    await pressControl('AM', 'checkbox');
    expect(load).not.toHaveBeenCalled();
  });

  test('a hidden map does not query its markers for a new position', async () => {
    const { getClusters, setSimulatorState } = await renderHiddenMap();
    await setSimulatorState({ position: { latitude: -38, longitude: 145.3 } });
    await pressControl('AM', 'checkbox');
    expect(getClusters).not.toHaveBeenCalled();
  });

  test('returning with the same types does not rebuild', async () => {
    const { load } = await renderHiddenMap();
    await pressControl('AM', 'checkbox');
    await pressControl('AM', 'checkbox');
    await openTab('Map');
    expect(load).not.toHaveBeenCalled();
  });

  test('returning with other types applies them', async () => {
    await renderHiddenMap();
    await pressControl('AM', 'checkbox');
    await openTab('Map');
    expect(screen.queryByLabelText(NEARBY_PIN)).toBeNull();
  });
});
