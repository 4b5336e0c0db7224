import { fireEvent, screen, within } from 'expo-router/testing-library';

import { fillValidSite, readCustomSites, renderEditor } from './editor-harness';
import { listAnnouncements } from '../../support/announcements';
import { pressControl, typeText } from '../../support/render-app';
import { getRowLabels } from '../../support/screen-queries';
import { injectFailure, interceptStatements } from '../../support/store-harness';

describe('saving', () => {
  test('every field is stored', async () => {
    const { database } = await renderEditor({ dependencies: { createUuid: () => 'uuid' } });
    await fillValidSite({
      'Call sign (optional)': '2HIL',
      'Power (optional)': '1.5 kW',
      'Notes (optional)': 'Behind\nthe shed',
    });
    await pressControl('Vertical', 'checkbox');
    await pressControl('Save');
    const [site] = await readCustomSites(database);
    expect(site).toMatchObject({
      id: 'custom-uuid',
      name: 'Hill test',
      latitude: -34,
      longitude: 151,
    });
    expect(site.transmitters).toMatchObject([
      {
        type: 'FM',
        frequencyValue: 99.9,
        frequencyUnit: 'MHz',
        polarisation: 'V',
        callSign: '2HIL',
        powerWatts: 1500,
        notes: 'Behind\nthe shed',
      },
    ]);
  });

  test('a double tap creates one site', async () => {
    const { database } = await renderEditor();
    await fillValidSite();
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');
    expect(await readCustomSites(database)).toHaveLength(1);
  });

  test('the confirmation opens the new site', async () => {
    await renderEditor({ dependencies: { createUuid: () => 'uuid' } });
    await fillValidSite();
    await pressControl('Save');
    await pressControl(/View/);
    expect(screen).toHavePathname('/site/custom-uuid');
  });
});

describe('a failed write', () => {
  async function failSave() {
    const { database } = await renderEditor();
    await fillValidSite();
    injectFailure(database, 1);
    await pressControl('Save');
    return database;
  }

  test('on a full disk is announced once, with advice about free space', async () => {
    await failSave();
    expect(listAnnouncements()).toEqual([expect.stringMatching(/^Couldn’t save.*free space/)]);
  });

  test('stores nothing', async () => {
    expect(await readCustomSites(await failSave())).toEqual([]);
  });

  test('keeps the form, so that Save works without retyping', async () => {
    const database = await failSave();
    await pressControl('Save');
    expect(await readCustomSites(database)).toMatchObject([{ name: 'Hill test' }]);
  });

  test('still counts as unsaved changes', async () => {
    await failSave();
    await pressControl('Cancel');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('a failure that is not a storage error', () => {
  const error = new TypeError('Invalid statement parameter');
  let app;

  beforeEach(async () => {
    app = await renderEditor();
    await fillValidSite();
    interceptStatements(app.database, () => Promise.reject(error));
    await pressControl('Save');
  });

  test('is reported without advice about free space', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/still here\. Please try again\.$/);
  });

  test('is logged', () => {
    expect(app.logError).toHaveBeenCalledWith(expect.stringContaining('custom site'), error);
  });
});

describe('errors', () => {
  test('each refused Save announces the error', async () => {
    await renderEditor();
    await fillValidSite({ Name: '' });
    await pressControl('Save');
    await pressControl('Save');
    expect(listAnnouncements()).toEqual(Array(2).fill('Enter a name for this site.'));
  });

  test('each required field has its own', async () => {
    await renderEditor();
    await pressControl('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(4);
  });

  test('correcting the text clears the error', async () => {
    await renderEditor();
    await fillValidSite({ Name: '' });
    await pressControl('Save');
    await typeText('Name', 'H');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('correcting the type clears a frequency error', async () => {
    await renderEditor();
    await fillValidSite({ Frequency: '702' });
    await pressControl('Save');
    await pressControl('AM', 'radio');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('none appears before the first Save', async () => {
    await renderEditor();
    await fillValidSite({ Frequency: '9' });
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a saved site', () => {
  async function saveSite(overrides) {
    const app = await renderEditor();
    await fillValidSite(overrides);
    await pressControl('Save');
    return app;
  }

  test('can be the nearest site', async () => {
    await saveSite({ Latitude: '-33.96', Longitude: '151.21' });
    expect(
      screen.getByRole('button', { name: /^Nearest site: Hill test, 10\.0 km/ }),
    ).toBeVisible();
  });

  test('is excluded by a filter for another type', async () => {
    await saveSite();
    await pressControl('AM', 'checkbox');
    expect(screen.queryByText('Hill test')).toBeNull();
  });

  test.each(['HILL TEST', '2zzq', '99.9'])('is found by a search for %j', async (query) => {
    await saveSite({ 'Call sign (optional)': '2ZZQ' });
    await typeText('Search sites', query);
    expect(getRowLabels()).toEqual([expect.stringMatching(/^Hill test/)]);
  });

  test.each([
    [`Bob's "big" hill`, `bob's "big"`],
    ['100% signal_', '%'],
    ['📡 Café 👨‍👩‍👧', '📡'],
  ])('named %j is found by %j and shown unchanged', async (name, query) => {
    await saveSite({ Name: name });
    await typeText('Search sites', query);
    expect(within(screen.getByTestId('site-row')).getByText(name)).toBeVisible();
  });
});
