import { fireEvent, screen } from 'expo-router/testing-library';

import { flushAppUpdates, pressControl, typeText } from '../../../support/render-app';
import { getTvChipLabel } from '../map-queries';
import { renderMap } from '../render-map';

async function renderSearch(text, options) {
  await renderMap(options);
  await typeText('Search the map', text);
}

function listLocalityLabels() {
  return screen
    .getAllByLabelText(/, [A-Z]{2,3}( \d{4})?$/)
    .map(({ props }) => props.accessibilityLabel);
}

describe('localities and points', () => {
  test("Lilydale lists Victoria's first, then the other three", async () => {
    await renderSearch('Lilydale');
    expect(listLocalityLabels()).toEqual([
      'Lilydale, VIC 3140',
      ...Array(3).fill(expect.stringMatching(/^Lilydale, /)),
    ]);
  });

  test('a locality precedes the sites with its name', async () => {
    await renderSearch('Mount Dandenong');
    expect(screen.getAllByLabelText(/^Mount Dandenong, /)[0]).toHaveAccessibleName(/VIC 3767$/);
  });

  test('pasted coordinates become the origin', async () => {
    await renderSearch('-36.73, 146.96');
    await pressControl(/Point near Bright$/);
    expect(getTvChipLabel()).toMatch(/^TV at -36.73, 146.96: Bright/);
  });
});

describe('sites', () => {
  test('choosing a site does not change the origin', async () => {
    await renderSearch('Mount Goonaneman');
    await pressControl(/^Mount Goonaneman, .*TV/);
    expect(getTvChipLabel()).toMatch(/^TV at Berwick: Mount Dandenong/);
  });

  test('the callout names the station that the search matched', async () => {
    await renderSearch('triple j');
    await pressControl(/^Mount Dandenong, /);
    expect(screen.getByTestId('site-callout')).toHaveTextContent(/triple j 107.5 MHz/);
  });

  test("pressing the selected pin keeps the callout's station", async () => {
    await renderSearch('triple j');
    await pressControl(/^Mount Dandenong, /);
    fireEvent.press(screen.getByRole('button', { name: /^Mount Dandenong pin/, selected: true }));
    expect(screen.getByTestId('site-callout')).toHaveTextContent(/triple j 107.5 MHz/);
  });

  test('Arrow receives the type and station that the search matched', async () => {
    await renderSearch('triple j');
    await pressControl(/^Mount Dandenong, /);
    await pressControl('Point to site');
    expect(screen).toHaveSearchParams(
      expect.objectContaining({ type: 'FM', transmitterId: expect.any(String) }),
    );
  });

  test('matches outside the selected types are one press away', async () => {
    await renderSearch('Mount Gould', { preferences: { listTypes: ['AM'] } });
    await pressControl('Show 1 site outside your filters');
    expect(screen.getByTestId('site-row')).toHaveTextContent(/^Mount Gould/);
  });

  test('a long list grows by the number of sites that its button names', async () => {
    await renderSearch('broadcast site');
    await pressControl('Show 20 more sites');
    expect(screen.getAllByTestId('site-row')).toHaveLength(40);
  });
});

test('corrections are headed as such', async () => {
  await renderSearch('Mt Sugerloaf');
  expect(screen.getByText('Did you mean this site?')).toBeVisible();
});

test('a query with no match says so', async () => {
  await renderSearch('zzyzx');
  expect(screen.getByText('Nothing matches “zzyzx”')).toBeVisible();
});

describe("the keyboard's search key", () => {
  async function submitSearch(text) {
    await renderSearch(text);
    fireEvent(screen.getByLabelText('Search the map'), 'submitEditing');
    await flushAppUpdates();
  }

  test('chooses a town with a unique name', async () => {
    await submitSearch('bundaberg');
    expect(getTvChipLabel()).toMatch(/^TV at Bundaberg/);
  });

  test('selects the only matching site', async () => {
    await submitSearch('Mount Gould');
    expect(screen.getByTestId('site-callout')).toHaveTextContent(/^Mount Gould/);
  });

  test('keeps the list when towns share the name', async () => {
    await submitSearch('Lilydale');
    expect(listLocalityLabels()).toHaveLength(4);
  });
});
