import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import type { Site } from '@/domain/sites/site';
import { describeOffset, formatOffset } from '@/features/common/sites/site-labels';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Card } from '@/features/common/ui/layout/card';
import { Text } from '@/features/common/ui/text';
import { useIsTextLarge } from '@/features/common/ui/use-is-text-large';

import { CompassArrow } from './compass-arrow';

interface NearestLineProps {
  caption: string;
  site: Site;
  origin: Origin;
  onPress: () => void;
}

/** The last line of the top card. */
export function NearestLine({ caption, site, origin, onPress }: NearestLineProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${caption}: ${site.name}, ${describeOffset(origin, site)}`}
        onPress={onPress}
        style={styles.line}
      >
        {!isChosenOrigin(origin) && <CompassArrow position={origin} destination={site} size={22} />}
        <View style={styles.text}>
          <Text variant="detail" color="textSecondary">
            {caption}
          </Text>
          <Text variant="labelStrong" numberOfLines={isTextLarge ? 2 : 1} style={styles.name}>
            {site.name}
          </Text>
        </View>
        <Text variant="labelStrong">{formatOffset(origin, site).distance}</Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  name: { maxWidth: '100%' },
});
