import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_PREFERENCES,
  type Preferences,
  type PreferencesRepository,
} from '@/domain/ports/preferences';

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
  return createStore<PreferencesState>((set, get) => ({
    isLoaded: false,
    preferences: DEFAULT_PREFERENCES,
    loadPreferences: async () => {
      set({ preferences: await repository.loadPreferences(), isLoaded: true });
    },
    updatePreferences: (changes) => {
      set({ preferences: { ...get().preferences, ...changes } });
      return repository.savePreferences(get().preferences);
    },
  }));
}
