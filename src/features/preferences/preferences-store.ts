import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_PREFERENCES,
  type Preferences,
  type PreferencesRepository,
} from '../../domain/preferences';

export interface PreferencesState {
  isLoaded: boolean;
  preferences: Preferences;
  loadPreferences: () => Promise<void>;
  /**
   * Applies `changes` at once, then rejects if they cannot be stored. A phone with full storage
   * must still leave onboarding and change its filters.
   */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export function createPreferencesStore(
  repository: PreferencesRepository,
): StoreApi<PreferencesState> {
  // Each write stores the whole record, so an older write must not finish last.
  const writeMutex = new Mutex();
  return createStore<PreferencesState>((set, get) => ({
    isLoaded: false,
    preferences: DEFAULT_PREFERENCES,
    loadPreferences: async () => {
      set({ preferences: await repository.loadPreferences(), isLoaded: true });
    },
    updatePreferences: (changes) => {
      set({ preferences: { ...get().preferences, ...changes } });
      return writeMutex.runExclusive(() => repository.savePreferences(get().preferences));
    },
  }));
}
