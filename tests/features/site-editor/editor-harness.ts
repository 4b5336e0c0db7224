import { fireEvent, screen } from 'expo-router/testing-library';

import { LOCALITIES } from '../../../dev/localities';
import { stubBundledDataset } from '../../../dev/stub-bundled-dataset';
import { pressControl, renderApp, flushAppUpdates } from '../../support/render-app';
import { CURRENT_DATASET, CUSTOM_SITE } from '../../support/sample-records';
import { renderWithSavedSites } from '../../support/saved-sites';
import { readDatabaseSnapshot } from '../../support/store-harness';

/** Opens the editor in Sydney, over the ten sites of `CURRENT_DATASET`. */
export function renderEditor({ query = '', simulatorState = {}, dependencies = {} } = {}) {
  return renderApp({
    route: `/site-editor${query}`,
    simulatorState: { position: LOCALITIES.Sydney, ...simulatorState },
    dependencies: { bundledDataset: stubBundledDataset(CURRENT_DATASET), ...dependencies },
  });
}

/** Stores and stars `CUSTOM_SITE`, then opens `route`. */
export function renderStoredSite(route = `/site/${CUSTOM_SITE.id}`) {
  return renderWithSavedSites({ route, customSites: [CUSTOM_SITE], favouriteSites: [CUSTOM_SITE] });
}

/** Types into the last field with each label. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  }
  await flushAppUpdates();
}

export async function fillValidSite(overrides = {}) {
  await pressControl('FM', 'radio');
  await fillFields({
    Name: 'Hill test',
    Latitude: '−34.0',
    Longitude: '151.0',
    Frequency: '99.9 MHz',
    ...overrides,
  });
}

export function getCoordinateTexts() {
  return ['Latitude', 'Longitude'].map((label) => screen.getByLabelText(label).props.value);
}

export async function readCustomSites(database) {
  const { sites } = await readDatabaseSnapshot(database);
  return sites.filter(({ source }) => source === 'custom');
}
