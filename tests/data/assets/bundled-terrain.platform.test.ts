import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { loadBundledTerrain } from '@/data/assets/bundled-terrain';

import { BUNDLED_TERRAIN_BYTES } from '../../support/bundled-terrain';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const LOCAL_URI = 'file:///cache/ExponentAsset-1.zip';
const downloadAsync = jest.fn();

beforeEach(() => {
  downloadAsync.mockResolvedValue({ localUri: LOCAL_URI });
  Asset.fromModule.mockReturnValue({ downloadAsync });
  File.mockImplementation((uri) => ({
    async bytes() {
      if (uri !== LOCAL_URI) throw new Error(`No file at ${uri}`);
      return BUNDLED_TERRAIN_BYTES;
    },
  }));
});

test("parses the file at the asset's local URI", async () => {
  const terrain = await loadBundledTerrain();
  expect(terrain.getElevationM(-36.456, 148.263)).toBeGreaterThan(2000);
});

test('rejects when the asset cannot be copied to the cache', async () => {
  downloadAsync.mockRejectedValueOnce(new Error('Unable to download asset'));
  await expect(loadBundledTerrain()).rejects.toThrow('Unable to download asset');
});

test('a retry copies the asset again after the cache evicts it', async () => {
  downloadAsync.mockResolvedValueOnce({ localUri: 'file:///cache/evicted.zip' });
  await expect(loadBundledTerrain()).rejects.toThrow('No file');
  await expect(loadBundledTerrain()).resolves.toHaveProperty('getElevationM');
});
