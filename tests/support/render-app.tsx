import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { asyncStoragePreferencesRepository } from '@/data/device/preferences-repository';
import { createSqliteSiteRepository } from '@/data/sqlite/sqlite-site-repository';
import { DEFAULT_PREFERENCES } from '@/domain/ports/preferences';
import { DependenciesProvider } from '@/features/common/dependencies/dependencies-context';

import { advanceTime, mockAppState } from './app-lifecycle';
import { bundledTerrain } from './bundled-terrain';
import { loadFixtureDataset } from './fixture-dataset';
import { createSimulatedDevice } from '../../dev/simulated-device';
import { simulateNetworkLoss } from '../../dev/simulated-network';
import { createSimulatorStore } from '../../dev/simulator-store';
import { createSqlJsDatabase } from '../../dev/sql-js-database';
import { stubBundledDataset } from '../../dev/stub-bundled-dataset';

/** Covers the search debounce, the first heading sample and navigation. */
const FLUSH_DURATION_MS = 500;

/**
 * Launches the real routes on real SQLite and the fixture dataset, on 7 January 2027. By default
 * onboarding is complete and the simulated phone is in Berwick with location granted.
 */
export async function renderApp({
  route = '/',
  simulatorState = {},
  preferences = {},
  dependencies = {},
} = {}) {
  jest.useRealTimers();
  const database = await createSqlJsDatabase();
  await AsyncStorage.clear();
  await asyncStoragePreferencesRepository.savePreferences({
    ...DEFAULT_PREFERENCES,
    hasCompletedOnboarding: true,
    ...preferences,
  });
  jest.useFakeTimers({ now: new Date('2027-01-07T02:00:00Z') });

  const simulator = createSimulatorStore({ locationPermission: 'granted', ...simulatorState });
  const setAppState = mockAppState();
  const appDependencies = {
    ...createSimulatedDevice(simulator),
    logError: jest.fn(),
    openSiteRepository: () => createSqliteSiteRepository(database),
    preferencesRepository: asyncStoragePreferencesRepository,
    bundledDataset: stubBundledDataset(loadFixtureDataset()),
    loadTerrain: async () => bundledTerrain,
    datasetClient: simulateNetworkLoss(simulator, {
      downloadDataset: async () => loadFixtureDataset(),
    }),
    ...dependencies,
  };

  async function launchApp(initialUrl) {
    renderRouter('./app', {
      initialUrl,
      wrapper: ({ children }) => (
        <DependenciesProvider dependencies={appDependencies}>{children}</DependenciesProvider>
      ),
    });
    await flushAppUpdates();
  }

  await launchApp(route);
  return {
    database,
    logError: appDependencies.logError,
    simulator,
    setAppState,
    async setSimulatorState(state) {
      act(() => simulator.setState(state));
      await flushAppUpdates();
    },
    /** Launches again with the same storage and the same phone. */
    async restartApp(initialUrl = '/') {
      screen.unmount();
      await launchApp(initialUrl);
    },
  };
}

/** React commits only when an `act` ends, so time advances in steps that let effects chain. */
export async function flushAppUpdates() {
  for (let elapsedMs = 0; elapsedMs < FLUSH_DURATION_MS; elapsedMs += 100) await advanceTime(100);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushAppUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushAppUpdates();
}
