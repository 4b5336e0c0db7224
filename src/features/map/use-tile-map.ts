import { useEffect, useState } from 'react';

import type { AppDependencies } from '../dependencies/app-dependencies';
import { useDependencies } from '../dependencies/dependencies-context';
import { usePreference } from '../preferences/preferences-provider';

export interface TileMapState {
  /** `null` without a key or a connection, and when the user prefers the offline map. */
  TileMap: AppDependencies['TileMap'];
  isReady: boolean;
  markReady: () => void;
}

export function useTileMap(): TileMapState {
  const { TileMap, connectivity } = useDependencies();
  const [prefersOfflineMap] = usePreference('prefersOfflineMap');
  const [isOnline, setIsOnline] = useState(false);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => connectivity.watchConnectivity(setIsOnline), [connectivity]);

  const isAllowed = isOnline && !prefersOfflineMap;
  if (isReady && !isAllowed) setIsReady(false);
  return { TileMap: isAllowed ? TileMap : null, isReady, markReady: () => setIsReady(true) };
}
