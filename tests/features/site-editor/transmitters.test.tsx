import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createSqliteSiteRepository } from '@/data/sqlite/sqlite-site-repository';

import { fillFields, fillValidSite, readCustomSites, renderEditor } from './editor-harness';
import { pressControl, typeText } from '../../support/render-app';
import { CUSTOM_SITE, CUSTOM_TRANSMITTERS } from '../../support/sample-records';

describe('power', () => {
  async function savePowerWatts(database) {
    await pressControl('Save');
    const [{ transmitters }] = await readCustomSites(database);
    return transmitters[0].powerWatts;
  }

  test('1.5 with kW selected is stored as 1500 W', async () => {
    const { database } = await renderEditor();
    await fillValidSite({ 'Power (optional)': '1.5' });
    await pressControl('kW', 'radio');
    expect(await savePowerWatts(database)).toBe(1500);
  });

  test('a pasted unit moves from the text to the unit control', async () => {
    await renderEditor();
    await typeText('Power (optional)', '5 kW ERP');
    expect(screen.getByLabelText('Power (optional)')).toHaveDisplayValue('5');
    expect(screen.getByRole('radio', { name: 'kW' })).toBeChecked();
  });
});

test.each([
  ['TV', 'RF channel or frequency', '28', 'RF 28 · 529.5 MHz'],
  ['TV', 'RF channel or frequency', '529.5', 'RF 28 · 529.5 MHz'],
  ['DAB+', 'Block or frequency', '9a', 'Block 9A · 202.928 MHz'],
])('for %s, %s %j is shown as %j', async (type, label, text, expectedText) => {
  await renderEditor();
  await pressControl(type, 'radio');
  await typeText(label, text);
  expect(screen.getByText(expectedText)).toBeVisible();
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

  test('a blank one is removed without confirmation', async () => {
    const database = await addAmTransmitter('');
    await pressControl('Remove transmitter 2');
    expect(await saveFrequencies(database)).toEqual(['99.9MHz']);
  });

  test('the only one cannot be removed', async () => {
    await renderEditor();
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });
});

describe('the transmitter limit', () => {
  async function editStoredSite(transmitterCount) {
    const { database, restartApp } = await renderEditor();
    const transmitters = Array.from({ length: transmitterCount }, (_, index) => ({
      ...CUSTOM_TRANSMITTERS[0],
      id: `custom-1-${index}`,
    }));
    const repository = await createSqliteSiteRepository(database);
    await repository.saveCustomSite(CUSTOM_SITE, transmitters);
    await restartApp(`/site-editor?siteId=${CUSTOM_SITE.id}`);
    return database;
  }

  test('replaces the Add button at the 30th transmitter', async () => {
    await editStoredSite(29);
    await pressControl('Add a transmitter');
    expect(screen.getByText(/up to 30 transmitters/)).toBeVisible();
    expect(screen.queryByText('Add a transmitter')).toBeNull();
  });

  test('removes no transmitter when a stored site with 31 is renamed', async () => {
    const database = await editStoredSite(31);
    await typeText('Name', 'Ridge');
    await pressControl('Save');
    const [{ name, transmitters }] = await readCustomSites(database);
    expect([name, transmitters.length]).toEqual(['Ridge', 31]);
  });
});
