import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { usePreference } from '@/features/common/preferences/preferences-provider';

import type { MapRendererProps } from './map-renderer-props';
import { OfflineMap } from './offline/offline-map';

/** The offline map covers the tile map until that is ready, which may be never. */
export function MapRenderer({ ref, ...props }: MapRendererProps): ReactNode {
  const { TileMap, connectivity } = useDependencies();
  const [prefersOfflineMap] = usePreference('prefersOfflineMap');
  const isFocused = useIsFocused();
  const [isOnline, setIsOnline] = useState(false);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => connectivity.watchConnectivity(setIsOnline), [connectivity]);

  // A hidden tile map could follow the first position fix, and request the tiles around it.
  const isTileMapAllowed = isFocused && isOnline && !prefersOfflineMap;
  if (isReady && !isTileMapAllowed) setIsReady(false);

  return (
    <>
      {TileMap && isTileMapAllowed && (
        // Fabric would flatten this view when `aria-hidden` ends, and recreate the native map.
        <View aria-hidden={!isReady} collapsable={false} style={StyleSheet.absoluteFill}>
          <TileMap ref={isReady ? ref : null} onReady={() => setIsReady(true)} {...props} />
        </View>
      )}
      {!isReady && <OfflineMap ref={ref} {...props} />}
    </>
  );
}
