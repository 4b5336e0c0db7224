import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { AppDependencies } from '../dependencies/app-dependencies';
import { useDependencies } from '../dependencies/dependencies-context';
import { usePreference } from '../preferences/preferences-provider';

export interface TileMapState {
  /** `null` without a key, a connection or focus, and when the user prefers the offline map. */
  TileMap: AppDependencies['TileMap'];
  isReady: boolean;
  markReady: () => void;
}

export function useTileMap(): TileMapState {
  const { TileMap, connectivity } = useDependencies();
  const [prefersOfflineMap] = usePreference('prefersOfflineMap');
  const isFocused = useIsFocused();
  const [isOnline, setIsOnline] = useState(false);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => connectivity.watchConnectivity(setIsOnline), [connectivity]);

  // A hidden tile map would still follow the first position fix, and request the tiles around it.
  const isAllowed = isFocused && isOnline && !prefersOfflineMap;
  if (isReady && !isAllowed) setIsReady(false);
  return { TileMap: isAllowed ? TileMap : null, isReady, markReady: () => setIsReady(true) };
}
