import { setSimulatorState } from '../../scripts/preview/preview-page';
import { openApp, openShell } from '../support/browser';

test('a new user with no network goes from onboarding to "On target"', async () => {
  const page = await openApp({
    preferences: { hasCompletedOnboarding: false },
    simulatorState: { locationPermission: 'undetermined', isOnline: false },
  });
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('button', { name: 'Best for TV: Mount Dandenong' }).tap();
  await page.getByText('Turn right 49°').waitFor();
  await setSimulatorState(page, { trueHeadingDeg: 359 });
  await page.getByText('On target').waitFor();
  expect(await page.getByText(/^Turn (left|right)/).count()).toBe(0);
});

test("the simulator panel changes the app's position", async () => {
  const page = await openShell({ width: 1200, height: 900 });
  const app = page.frameLocator('iframe');
  await page.getByLabel('Locality').selectOption('Hobart');
  await app.getByRole('button', { name: 'Continue' }).click();
  expect(await app.getByRole('button', { name: 'Best for TV' }).textContent()).toContain(
    'Mount Wellington',
  );
});

test('the open simulator panel does not cover the app at phone width', async () => {
  const page = await openShell({ width: 390, height: 844 });
  await page.getByText('Simulator').click();
  const appBox = await page.locator('iframe').boundingBox();
  const panelBox = await page.locator('details').boundingBox();
  expect(panelBox.y).toBeGreaterThanOrEqual(appBox.y + appBox.height);
});
