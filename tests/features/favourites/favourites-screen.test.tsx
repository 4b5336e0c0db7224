import { fireEvent, screen } from 'expo-router/testing-library';

import { LOCALITIES } from '../../../dev/localities';
import { advanceTime } from '../../support/app-lifecycle';
import { flushAppUpdates, pressControl, typeText } from '../../support/render-app';
import { CURRENT_DATASET, CUSTOM_SITE } from '../../support/sample-records';
import { rejectWrites, renderWithSavedSites } from '../../support/saved-sites';
import { getRowLabels } from '../../support/screen-queries';
import { openTab } from '../../support/tab-bar';

const FIRST_SITE = CURRENT_DATASET.sites[5];
const LAST_SITE = CURRENT_DATASET.sites[0];
const ALL_NAMES = [FIRST_SITE.name, 'Hill test', LAST_SITE.name];
const WRITE_ERROR = /change your favourites/;

function renderFavourites(options = {}) {
  return renderWithSavedSites({
    route: '/favourites',
    simulatorState: { position: LOCALITIES.Sydney },
    customSites: [CUSTOM_SITE],
    favouriteSites: [FIRST_SITE, CUSTOM_SITE, LAST_SITE],
    ...options,
  });
}

function getRowNames() {
  return getRowLabels().map((label) => label.split(',')[0]);
}

function pressStar(site) {
  return pressControl(`Remove ${site.name} from favourites`);
}

describe('the list', () => {
  test('is in the order added', async () => {
    await renderFavourites();
    expect(getRowNames()).toEqual(ALL_NAMES);
  });

  test('shows distance and bearing', async () => {
    await renderFavourites({ favouriteSites: [CUSTOM_SITE] });
    expect(screen.getByText('24.2 km')).toBeVisible();
    expect(screen.getByText('233° SW')).toBeVisible();
  });

  test.each([FIRST_SITE, CUSTOM_SITE])('opens Arrow for a tapped $source site', async (site) => {
    await renderFavourites();
    await pressControl(new RegExp(`^${site.name},`));
    expect(screen).toHavePathname('/arrow');
    expect(screen).toHaveSearchParams({ siteId: site.id });
  });

  test('keeps its rows, without distances, when location is off', async () => {
    await renderFavourites({ simulatorState: { locationPermission: 'blocked' } });
    expect(screen.getByText('Location off')).toBeVisible();
    expect(getRowNames()).toEqual(ALL_NAMES);
    expect(screen.queryByText(/\d km$/)).toBeNull();
  });
});

describe('with a chosen origin', () => {
  beforeEach(async () => {
    await renderFavourites({ route: '/', favouriteSites: [CUSTOM_SITE] });
    await pressControl(/^Measure from/);
    await typeText('Search towns', '-35, 151');
    await pressControl(/-35[.0]*, 151/);
    await openTab('Favourites');
  });

  test('rows are measured from it, and it is named', () => {
    expect(screen.getByText('111.2 km')).toBeVisible();
    expect(screen.getByText(/^Measured from /)).toBeVisible();
  });

  test('a row opens Site Detail', async () => {
    await pressControl(/^Hill test,/);
    expect(screen).toHavePathname(`/site/${CUSTOM_SITE.id}`);
  });

  test('"Use my location" measures from the phone again', async () => {
    await pressControl('Use my location');
    expect(screen.getByText('24.2 km')).toBeVisible();
  });
});

describe('the empty state', () => {
  test('replaces the last removed favourite', async () => {
    await renderFavourites({ favouriteSites: [CUSTOM_SITE] });
    await pressStar(CUSTOM_SITE);
    expect(screen.getByText('Star a site to keep it here.')).toBeVisible();
  });

  test('leads to Nearby', async () => {
    await renderFavourites({ favouriteSites: [] });
    await pressControl('Find nearby sites');
    expect(screen).toHavePathname('/');
  });
});

describe('removal', () => {
  test('persists across a restart', async () => {
    const { restartApp } = await renderFavourites();
    await pressStar(CUSTOM_SITE);
    await restartApp('/favourites');
    expect(getRowNames()).toEqual([FIRST_SITE.name, LAST_SITE.name]);
  });

  test('ignores the second tap of a double tap, which lands on the next star', async () => {
    await renderFavourites();
    fireEvent.press(screen.getByLabelText(`Remove ${FIRST_SITE.name} from favourites`));
    await advanceTime(150);
    await pressStar(CUSTOM_SITE);
    expect(getRowNames()).toEqual(['Hill test', LAST_SITE.name]);
  });

  test('is an accessibility action of the row', async () => {
    await renderFavourites();
    const row = screen.getByRole('button', { name: /^Hill test,/ });
    const [{ name: actionName }] = row.props.accessibilityActions;
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
    await flushAppUpdates();
    expect(getRowNames()).toEqual([FIRST_SITE.name, LAST_SITE.name]);
  });

  test('reports a failed write and keeps the row', async () => {
    const { database } = await renderFavourites();
    await rejectWrites(database);
    await pressStar(CUSTOM_SITE);
    expect(screen.getByTestId('toast')).toHaveTextContent(WRITE_ERROR);
    expect(getRowNames()).toEqual(ALL_NAMES);
  });
});

describe('Undo', () => {
  test('restores the row at its index', async () => {
    await renderFavourites();
    await pressStar(CUSTOM_SITE);
    await pressControl('Undo');
    expect(getRowNames()).toEqual(ALL_NAMES);
  });

  test('is offered for each of two consecutive removals', async () => {
    await renderFavourites();
    await pressStar(FIRST_SITE);
    await pressStar(CUSTOM_SITE);
    for (const button of screen.getAllByRole('button', { name: 'Undo' })) fireEvent.press(button);
    await flushAppUpdates();
    expect(getRowNames()).toEqual(ALL_NAMES);
  });

  test('reports a failed write and restores nothing', async () => {
    const { database } = await renderFavourites();
    await pressStar(CUSTOM_SITE);
    await rejectWrites(database);
    await pressControl('Undo');
    expect(screen.getByTestId('toast')).toHaveTextContent(WRITE_ERROR);
    expect(getRowNames()).toEqual([FIRST_SITE.name, LAST_SITE.name]);
  });
});
