import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineMap } from './offline-map';
import type { TileMapState } from './use-tile-map';
import type { MapRendererProps } from '../dependencies/map-renderer-props';

/** The offline map covers the tile map until that is ready, which may be never. */
export function MapRenderer({
  tileMap: { TileMap, isReady, markReady },
  ref,
  ...props
}: MapRendererProps & { tileMap: TileMapState }): ReactNode {
  return (
    <>
      {TileMap && (
        <View aria-hidden={!isReady} style={StyleSheet.absoluteFill}>
          <TileMap ref={isReady ? ref : null} onReady={markReady} {...props} />
        </View>
      )}
      {!isReady && <OfflineMap ref={ref} {...props} />}
    </>
  );
}
