import { screen } from 'expo-router/testing-library';

import { LOCALITIES } from '../../../dev/localities';
import { bundledTerrain } from '../../support/bundled-terrain';
import { flushAppUpdates, pressControl, renderApp, typeText } from '../../support/render-app';
import { getRowLabels, recordRenderedTexts } from '../../support/screen-queries';

const QUILPIE = { latitude: -26.613, longitude: 144.269 };
const SOMERSET_DAM = { latitude: -27.122, longitude: 152.551 };
const MATARANKA = { latitude: -14.923, longitude: 133.066 };
const LONDON = { latitude: 51.5, longitude: -0.1 };
const HALLS_GAP = { latitude: -37.137, longitude: 142.519 };

function renderNearby(position, dependencies) {
  return renderApp({ simulatorState: { position }, dependencies });
}

function getTopCard() {
  return screen.getByTestId('top-card');
}

describe('Best for TV', () => {
  test('it has the area, site, offset, mounting and grade', async () => {
    await renderNearby(LOCALITIES.Gumeracha);
    expect(getTopCard()).toHaveTextContent(
      /^Best for TV · serves GumerachaMount Gould3.8 km · 354° N · Horizontal.*Strong estimate · clear path/,
    );
  });

  test('it has the terrain profile and the network ticks', async () => {
    await renderNearby(LOCALITIES.Gumeracha);
    expect(screen.getByLabelText(/^Terrain profile to Mount Gould/)).toBeVisible();
    expect(screen.getByLabelText('Carries ABC, SBS, Seven, Nine and Ten')).toBeVisible();
  });

  test('its last line is the nearest site', async () => {
    await renderNearby(LOCALITIES.Berwick);
    expect(getTopCard()).toHaveTextContent(/Nearest siteNarre Warren[\d.]+ km$/);
  });

  test('one tap opens Arrow on the recommendation', async () => {
    await renderNearby(LOCALITIES.Gumeracha);
    await pressControl(/^Best for TV: Mount Gould/);
    expect(screen).toHavePathname('/arrow');
    expect(screen.getSearchParams().source).toBe('best-tv');
  });

  test('it says when the recommendation is outside the radius', async () => {
    await renderNearby(LOCALITIES.Gulgong);
    expect(getTopCard()).toHaveTextContent(/Mount Cenn Cruaich.*Outside your 100 km radius/);
  });

  test('it says where a missing network comes from', async () => {
    await renderNearby(LOCALITIES.Winton);
    expect(getTopCard()).toHaveTextContent(/No ABC here.*16.6 km north/);
  });

  test('it says when every licence of the recommendation has ended', async () => {
    await renderNearby(QUILPIE);
    const headline = screen.getByLabelText(/^Best for TV: Quilpie.*Licence ended$/);
    expect(headline).toHaveTextContent(/Licence ended/);
  });
});

describe('satellite advice', () => {
  test.each([
    ['Nullarbor', LOCALITIES.Nullarbor, /No TV transmitter in range.*VAST/],
    ['Somerset Dam', SOMERSET_DAM, /Weak estimate.*VAST/],
    ['Mataranka', MATARANKA, /Strong estimate.*ABC only\. VAST satellite TV carries the rest/],
  ])('at %s the card names VAST', async (_, position, expectedText) => {
    await renderNearby(position);
    expect(getTopCard()).toHaveTextContent(expectedText);
  });

  test('in London it does not', async () => {
    await renderNearby(LONDON);
    expect(getTopCard()).toHaveTextContent(/Cooee covers Australia/);
    expect(getTopCard()).not.toHaveTextContent(/VAST/);
  });
});

describe('other choices', () => {
  test('one opens in Arrow', async () => {
    await renderNearby(LOCALITIES.Gumeracha);
    await pressControl('1 other choice');
    await pressControl(/Mount Lofty.*Fair/);
    expect(screen.getByRole('button', { name: 'Mount Lofty, change site' })).toBeVisible();
  });

  test('the sheet stays closed after a position with no TV', async () => {
    const { setSimulatorState } = await renderNearby(LOCALITIES.Gumeracha);
    await pressControl('1 other choice');
    expect(screen.getByText('TV choices, best first')).toBeVisible();
    await setSimulatorState({ position: LOCALITIES.Nullarbor });
    await setSimulatorState({ position: LOCALITIES.Gumeracha });
    expect(screen.queryByText('TV choices, best first')).toBeNull();
  });
});

describe('terrain', () => {
  test('the list does not wait for it', async () => {
    await renderNearby(LOCALITIES.Berwick, { loadTerrain: () => new Promise(() => {}) });
    expect(getTopCard()).toHaveTextContent(/Checking the terrain/);
    expect(getRowLabels()[0]).toMatch(/^Narre Warren/);
  });

  test('the only recommendation ever rendered is the one that accounts for it', async () => {
    let resolveTerrain;
    const terrainPromise = new Promise((resolve) => (resolveTerrain = resolve));
    const renderedTexts = await recordRenderedTexts(async () => {
      await renderNearby(HALLS_GAP, { loadTerrain: () => terrainPromise });
      resolveTerrain(bundledTerrain);
      await flushAppUpdates();
    });
    const headlineDetails = renderedTexts.filter((text) => /^[\d.]+ km · \d+°/.test(text));
    expect([...new Set(headlineDetails)]).toEqual(['18.8 km · 157° SSE · Horizontal']);
  });

  test('when it fails, the recommendation has no grade or profile', async () => {
    await renderNearby(LOCALITIES.Berwick, { loadTerrain: () => Promise.reject(new Error()) });
    expect(getTopCard()).toHaveTextContent(/Mount Dandenong.*no signal estimate/);
    expect(screen.queryByLabelText(/^Terrain profile/)).toBeNull();
  });
});

describe('without a recommendation', () => {
  test('the nearest site fills the card when only radio is selected', async () => {
    await renderApp({ preferences: { listTypes: ['FM'] } });
    expect(getTopCard()).toHaveTextContent(/^Nearest siteNarre Warren.*Aim$/);
  });

  test('the nearest match fills the card during a search for a site', async () => {
    await renderApp();
    await typeText('Search sites', 'arthurs seat');
    expect(getTopCard()).toHaveTextContent(/^Nearest matchArthurs Seat.*Aim$/);
  });
});
