import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  asyncStoragePreferencesRepository as repository,
  PREFERENCES_KEY,
} from '@/data/device/preferences-repository';
import { DEFAULT_PREFERENCES } from '@/domain/ports/preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await AsyncStorage.clear();
});

test('a first launch has the defaults', async () => {
  expect(await repository.loadPreferences()).toEqual(DEFAULT_PREFERENCES);
});

test('saved preferences load unchanged', async () => {
  const preferences = { ...DEFAULT_PREFERENCES, listTypes: ['AM'], listRadiusKm: null };

  await repository.savePreferences(preferences);

  expect(await repository.loadPreferences()).toEqual(preferences);
});

test.each(['{"appearance":"da', 'null', '[]', '42', ''])(
  'the corrupt value %p yields the defaults',
  async (value) => {
    await AsyncStorage.setItem(PREFERENCES_KEY, value);

    expect(await repository.loadPreferences()).toEqual(DEFAULT_PREFERENCES);
  },
);

test('one invalid field does not reset the others', async () => {
  await AsyncStorage.setItem(PREFERENCES_KEY, '{"appearance":"dark","listRadiusKm":7}');

  expect(await repository.loadPreferences()).toEqual({
    ...DEFAULT_PREFERENCES,
    appearance: 'dark',
  });
});

test('a failed read yields the defaults', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Failed to read storage file'));

  expect(await repository.loadPreferences()).toEqual(DEFAULT_PREFERENCES);
});

test('a failed write rejects', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(repository.savePreferences(DEFAULT_PREFERENCES)).rejects.toThrow('disk is full');
});
