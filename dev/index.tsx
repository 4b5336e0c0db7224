import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';

import { AppRoot } from '@/features/navigation/app-root';

import { createPreviewDependencies } from './preview-dependencies';
import { PreviewShell } from './preview-shell';
import { simulateTextSize } from './simulated-text-size';
import { createSimulatorStore, type SimulatorStore } from './simulator-store';

const SIMULATOR_STORAGE_KEY = 'simulator';

// react-native-web lacks the first method, and resolves the second to `true`.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;
AccessibilityInfo.isScreenReaderEnabled = async () => false;

const options = window.cooeePreviewOptions;

/** A page reload is an app restart, which leaves the phone's position and permissions as they were. */
function createPersistentSimulatorStore(): SimulatorStore {
  const storedState = JSON.parse(localStorage.getItem(SIMULATOR_STORAGE_KEY) ?? '{}');
  const store = createSimulatorStore({ ...options?.simulatorState, ...storedState });
  store.subscribe((state) => localStorage.setItem(SIMULATOR_STORAGE_KEY, JSON.stringify(state)));
  return store;
}

// The shell loads this entry point again in a phone-sized iframe, and both share one simulator.
const simulatorStore = (window.parent.cooeeSimulator ??= createPersistentSimulatorStore());
const isShell = window.parent === window && options === undefined;

if (isShell) {
  registerRootComponent(() => <PreviewShell simulatorStore={simulatorStore} />);
} else {
  const dependencies = createPreviewDependencies(simulatorStore, options ?? {});
  if (options?.fontScale) simulateTextSize(options.fontScale);
  registerRootComponent(() => <AppRoot dependencies={dependencies} />);
}
