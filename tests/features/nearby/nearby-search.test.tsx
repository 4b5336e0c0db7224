import { act, fireEvent, screen } from 'expo-router/testing-library';

import { searchOrigins } from '@/domain/search/origin-search';
import { listSites } from '@/domain/sites/site-list';
import { loadLocalityIndex } from '@/features/common/localities/bundled-localities';

import { LOCALITIES } from '../../../dev/localities';
import { advanceTime } from '../../support/app-lifecycle';
import { pressControl, renderApp, typeText } from '../../support/render-app';
import { getRowLabels } from '../../support/screen-queries';
import { fixtureSiteIndex } from '../../support/site-indexes';

const PERTH = { latitude: -31.95, longitude: 115.86 };
const IN_SYDNEY = { simulatorState: { position: LOCALITIES.Sydney } };

describe('sites', () => {
  test('a query applies after 250 ms', async () => {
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
    expect(screen.getByText(/^triple j · 105.7 MHz · \d+ kW$/)).toBeVisible();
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
    expect(headings.filter((text) => /^(FM|TV)$/.test(text))).toEqual(['FM', 'TV']);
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
    await pressControl('Show 5 sites outside your filters');
    expect(getRowLabels()).toEqual(Array(5).fill(expect.stringMatching(/^Mount Coot-tha/)));
  });

  test('repeating a search applies the radius again', async () => {
    await renderApp(IN_SYDNEY);
    await typeText('Search sites', '105.7');
    await pressControl(/more outside your filters$/);
    await pressControl('Clear search');
    await typeText('Search sites', '105.7');
    expect(screen.getByText('1 match within 100 km')).toBeVisible();
  });

  test('a late layout event from a row that the search removed is ignored', async () => {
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

describe('stations', () => {
  test.each([
    ['101.9', { latitude: -37.65, longitude: 144.93 }, /: Mount Dandenong, .* · 101.9 FM · 56 kW/],
    ['3CR', LOCALITIES.Berwick, / · 855 AM · /],
    ['9A', LOCALITIES.Berwick, / · 9A DAB\+ · /],
    ['585', LOCALITIES.Hobart, / · 585 AM · /],
    ['triple j', LOCALITIES['Halls Gap'], /^Best for triple j: Lookout Hill, .* · 107.1 FM/],
  ])('the top card has the best transmitter for "%s"', async (query, position, expectedLabel) => {
    await renderApp({ simulatorState: { position } });
    await typeText('Search sites', query);
    expect(screen.getByRole('button', { name: /^Best for / })).toHaveAccessibleName(expectedLabel);
  });

  test('a station in another state is not recommended', async () => {
    await renderApp({ simulatorState: { position: PERTH } });
    await typeText('Search sites', 'nova');
    expect(screen.getByTestId('top-card')).toHaveTextContent(
      /^No matching station in range.*Mount Lofty, 2,141\.\d km east/,
    );
  });

  test('a TV network is not a station while TV is selected', async () => {
    await renderApp(IN_SYDNEY);
    await typeText('Search sites', 'abc');
    expect(screen.getByTestId('top-card')).toHaveTextContent(/^Nearest match/);
  });

  test('the top card for "621" opens the main site, not its standby', async () => {
    await renderApp();
    await typeText('Search sites', '621');
    await pressControl(/^Best for ABC Radio National: Delahey/);
    const site = fixtureSiteIndex.siteById.get(screen.getSearchParams().siteId);
    expect(site.officialName).toMatch(/main/i);
  });

  test('the row of a standby transmitter says so', async () => {
    await renderApp();
    await typeText('Search sites', '621');
    expect(screen.getByText(/^Standby · ABC Radio National · 621 kHz/)).toBeVisible();
  });

  test('"ABC" with FM selected lists FM stations', async () => {
    await renderApp({ preferences: { listTypes: ['FM'] } });
    await typeText('Search sites', 'ABC');
    expect(getRowLabels()[0]).toMatch(/ABC [\w ]+ · (8|9|10)\d\.\d\u00a0MHz/);
  });

  test('"ABC" with FM selected opens Arrow on FM', async () => {
    await renderApp({ preferences: { listTypes: ['FM'] } });
    await typeText('Search sites', 'ABC');
    await pressControl(/^Best for ABC/);
    expect(screen.getSearchParams().type).toBe('FM');
  });
});

describe('corrections', () => {
  test('a misspelt site is listed as a similar name', async () => {
    await renderApp({ ...IN_SYDNEY, preferences: { listRadiusKm: 200 } });
    await typeText('Search sites', 'Mt Sugerloaf');
    expect(screen.getByText(/^No exact match\. \d+ similar names?/)).toBeVisible();
    expect(getRowLabels()[0]).toMatch(/^Mount Sugarloaf/);
  });

  test('a misspelt locality is offered', async () => {
    await renderApp();
    await typeText('Search sites', 'Terrigle');
    expect(screen.getByRole('button', { name: /^Terrigal/ })).toBeVisible();
  });

  test('no site is offered as a correction of a locality', async () => {
    expect(listSites(fixtureSiteIndex, { query: 'Hallam' }).isCorrection).toBe(true);
    await renderApp({ preferences: { listRadiusKm: null } });
    await typeText('Search sites', 'Hallam');
    expect(screen.queryByTestId('site-row')).toBeNull();
  });

  test('no locality is offered as a correction of a site', async () => {
    expect(searchOrigins(loadLocalityIndex(), 'Mount Dowe').isCorrection).toBe(true);
    await renderApp();
    await typeText('Search sites', 'Mount Dowe');
    expect(screen.queryByText(/place/)).toBeNull();
  });
});
