import { screen, within } from 'expo-router/testing-library';

import { fillValidSite, readCustomSites } from '../features/site-editor/editor-harness';
import { pressControl, renderApp } from '../support/render-app';
import { getRowLabels } from '../support/screen-queries';

test('8. Custom site creation: a site added offline shows in the Nearby list', async () => {
  await renderApp({
    simulatorState: { isOnline: false, position: { latitude: -33.99, longitude: 151 } },
  });
  await pressControl('Add a custom site');
  await fillValidSite();
  await pressControl('Save');
  expect(getRowLabels()).toContainEqual(expect.stringMatching(/^Hill test, 1\.1 km south, FM/));
});

test('9. Frequency validation: FM 120 MHz shows an inline error and saves nothing', async () => {
  const { database } = await renderApp({ route: '/site-editor' });
  await fillValidSite({ Frequency: '120 MHz' });
  await pressControl('Save');
  expect(within(screen.getByTestId('transmitter-card')).getByRole('alert')).toHaveTextContent(
    'Enter a frequency from 87.5 to 108 MHz, or change the type.',
  );
  expect(await readCustomSites(database)).toEqual([]);
});
