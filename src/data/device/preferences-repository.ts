import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  DEFAULT_PREFERENCES,
  parsePreferences,
  type PreferencesRepository,
} from '@/domain/ports/preferences';

import { logError } from './error-log';

export const PREFERENCES_KEY = 'preferences';

export const asyncStoragePreferencesRepository: PreferencesRepository = {
  async loadPreferences() {
    try {
      const json = await AsyncStorage.getItem(PREFERENCES_KEY);
      return json === null ? DEFAULT_PREFERENCES : parsePreferences(JSON.parse(json));
    } catch (error) {
      logError('Loading the preferences failed', error);
      return DEFAULT_PREFERENCES;
    }
  },

  savePreferences(preferences) {
    return AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  },
};
