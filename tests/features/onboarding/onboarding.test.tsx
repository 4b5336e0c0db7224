import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../../support/render-app';

function renderFreshInstall(promptAnswer) {
  return renderApp({
    simulatorState: { locationPermission: 'undetermined', promptAnswer },
    preferences: { hasCompletedOnboarding: false },
  });
}

test('the explanation comes before the permission prompt', async () => {
  const { simulator } = await renderFreshInstall('granted');
  expect(screen.getByText(/on this phone only/)).toBeVisible();
  expect(simulator.getState().locationPermission).toBe('undetermined');
});

test('the app opens when the user denies location', async () => {
  await renderFreshInstall('denied');
  await pressControl('Continue');
  expect(screen.getByText('Location off')).toBeVisible();
});

test('a user who denied location can grant it from Nearby', async () => {
  const { setSimulatorState } = await renderFreshInstall('denied');
  await pressControl('Continue');
  await setSimulatorState({ promptAnswer: 'granted' });
  await pressControl('Turn on location');
  expect(screen.getByText('87 sites within 100 km')).toBeVisible();
});

test('a later launch opens on Nearby', async () => {
  const { restartApp } = await renderFreshInstall('granted');
  await pressControl('Continue');
  await restartApp();
  expect(screen.getByRole('heading', { name: 'Nearby' })).toBeVisible();
});
