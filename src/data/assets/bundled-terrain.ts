import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { parseTerrain, type Terrain } from '@/domain/reception/terrain';

/**
 * iOS reads the asset in place. Android first copies it to the cache, which rejects on a full disk,
 * and the system may evict that copy, so it is read at once.
 */
export async function loadBundledTerrain(): Promise<Terrain> {
  const asset = Asset.fromModule(require('../../../assets/data/terrain.zip'));
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error('The terrain asset has no localUri after downloadAsync');
  return parseTerrain(await new File(localUri).bytes());
}
