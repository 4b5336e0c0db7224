import { fireEvent, screen, within } from 'expo-router/testing-library';

import { fillFields, fillValidSite, readCustomSites, renderEditor } from './editor-harness';
import { injectFailure } from '../../data/store-harness';
import { pressControl, settleApp, typeText } from '../../support/render-app';
import { getRowLabels } from '../../support/screen-queries';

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

  test('is reported, and never shown as saved', async () => {
    const database = await failSave();
    expect(screen.getByText('Couldn’t save this site')).toBeVisible();
    expect(screen.queryByText('Saved Hill test')).toBeNull();
    expect(await readCustomSites(database)).toEqual([]);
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

describe('errors', () => {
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

describe('several transmitters', () => {
  async function addAmTransmitter(frequencyText) {
    const { database } = await renderEditor();
    await fillValidSite();
    await pressControl('Add a transmitter');
    fireEvent.press(screen.getAllByRole('radio', { name: 'AM' })[1]);
    await fillFields({ Frequency: frequencyText });
    return database;
  }

  async function saveFrequencies(database) {
    await pressControl('Save');
    const [{ transmitters }] = await readCustomSites(database);
    return transmitters.map(({ frequencyValue, frequencyUnit }) => frequencyValue + frequencyUnit);
  }

  test('each is stored in the unit of its type', async () => {
    const database = await addAmTransmitter('702');
    expect(await saveFrequencies(database)).toEqual(['99.9MHz', '702kHz']);
  });

  test('an error appears only on the card that has it', async () => {
    await addAmTransmitter('99.9');
    await pressControl('Save');
    const cards = screen.getAllByTestId('transmitter-card');
    expect(cards.map((card) => within(card).queryAllByRole('alert').length)).toEqual([0, 1]);
  });

  test('a confirmed removal leaves the other one', async () => {
    const database = await addAmTransmitter('702');
    await pressControl('Remove transmitter 1');
    await pressControl('Remove');
    expect(await saveFrequencies(database)).toEqual(['702kHz']);
  });

  test('a blank one is removed without a question', async () => {
    const database = await addAmTransmitter('');
    await pressControl('Remove transmitter 2');
    expect(await saveFrequencies(database)).toEqual(['99.9MHz']);
  });

  test('the only one cannot be removed', async () => {
    await renderEditor();
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });
});

describe('a saved site', () => {
  async function saveSite(overrides) {
    const app = await renderEditor();
    await fillValidSite(overrides);
    await pressControl('Save');
    return app;
  }

  test('can be the nearest site, and guides the Arrow', async () => {
    await saveSite({ Latitude: '-33.96', Longitude: '151.21' });
    await pressControl(/^Nearest site: Hill test, 10\.0 km/);
    await settleApp();
    expect(screen).toHavePathname('/arrow');
    expect(screen.getByText('180° S')).toBeVisible();
    expect(screen.getByText('99.9 MHz')).toBeVisible();
  });

  test('obeys the type filter', async () => {
    await saveSite();
    await pressControl('AM', 'checkbox');
    expect(screen.queryByText('Hill test')).toBeNull();
  });

  test.each(['HILL TEST', '2zzq', '99.9'])('is found by a search for %j', async (query) => {
    await saveSite({ 'Call sign (optional)': '2ZZQ' });
    await typeText('Search sites', query);
    expect(getRowLabels()).toEqual([expect.stringMatching(/^Hill test/)]);
  });

  describe.each([
    [`Bob's "big" hill`, `bob's "big"`],
    ['100% signal_', '%'],
    ['📡 Café 👨‍👩‍👧', '📡'],
    ["'); DROP TABLE sites; --", 'drop table'],
  ])('named %j', (name, query) => {
    async function expectSearchResult() {
      await typeText('Search sites', query);
      expect(within(screen.getByTestId('site-row')).getByText(name)).toBeVisible();
    }

    test('is found and shown unchanged', async () => {
      await saveSite({ Name: name });
      await expectSearchResult();
    });

    test('is found and shown unchanged after a restart', async () => {
      const { restartApp } = await saveSite({ Name: name });
      await restartApp();
      await expectSearchResult();
    });
  });
});
