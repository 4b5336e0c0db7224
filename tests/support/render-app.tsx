import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { advanceTime, mockAppState } from './app-lifecycle';
import { createSimulatedDevice } from '../../dev/simulated-device';
import { simulateNetworkLoss } from '../../dev/simulated-network';
import { createSimulatorStore } from '../../dev/simulator-store';
import { createSqlJsDatabase } from '../../dev/sql-js-database';
import { loadBundledDataset } from '../../src/data/bundled-dataset';
import { asyncStoragePreferencesRepository } from '../../src/data/preferences-repository';
import { createSqliteSiteRepository } from '../../src/data/sqlite-site-repository';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { DependenciesProvider } from '../../src/features/dependencies/dependencies-context';

/** Covers the search debounce, the first heading sample and navigation. */
const SETTLE_DURATION_MS = 500;

afterEach(() => act(() => void toast.dismiss()));

/**
 * Launches the real routes on real SQLite and the bundled dataset, on 7 January 2027. By default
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
    ...createSimulatedDevice(simulator, { getCurrentDate: () => new Date() }),
    openSiteRepository: () => createSqliteSiteRepository(database),
    preferencesRepository: asyncStoragePreferencesRepository,
    loadBundledDataset,
    datasetClient: simulateNetworkLoss(simulator, {
      downloadDataset: async () => loadBundledDataset(),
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
    await settleApp();
  }

  await launchApp(route);
  return {
    database,
    simulator,
    setAppState,
    async setSimulatorState(state) {
      act(() => simulator.setState(state));
      await settleApp();
    },
    /** Launches again with the same storage and the same phone. */
    async restartApp(initialUrl = '/') {
      screen.unmount();
      await launchApp(initialUrl);
    },
  };
}

/** React commits only when an `act` ends, so time advances in steps that let effects chain. */
export async function settleApp() {
  for (let elapsedMs = 0; elapsedMs < SETTLE_DURATION_MS; elapsedMs += 100) await advanceTime(100);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}
