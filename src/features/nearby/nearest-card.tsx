import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LiveArrow } from './live-arrow';
import type { Position } from '../../domain/location';
import type { IndexedSite } from '../../domain/site-index';
import { findMatchedType } from '../../domain/site-search';
import { DistanceRow } from '../sites/distance-row';
import { describeOffset } from '../sites/site-labels';
import { openArrow } from '../sites/site-routes';
import { SiteTitle } from '../sites/type-badges';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface NearestCardProps {
  site: IndexedSite;
  position: Position;
  query: string;
}

export function NearestCard({ site, position, query }: NearestCardProps): ReactNode {
  const caption = query === '' ? 'Nearest site' : 'Nearest match';
  return (
    <Card>
      <Touchable
        label={`${caption}: ${site.name}, ${describeOffset(position, site)}`}
        onPress={() => openArrow(site.id, findMatchedType(site, query))}
        style={styles.content}
      >
        <LiveArrow position={position} destination={site} size={40} />
        <DistanceRow origin={position} destination={site}>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
          <SiteTitle site={site} />
        </DistanceRow>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
});
