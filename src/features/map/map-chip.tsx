import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { Touchable, type TouchableProps } from '../ui/touchable';

/** A chip with a leading picture. Its text scales less than usual, because it covers the map. */
export function MapChip({ graphic, ...props }: TouchableProps & { graphic: ReactNode }): ReactNode {
  return (
    <Touchable style={styles.target} {...props}>
      <Card style={styles.pill}>
        {graphic}
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {props.label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On Android, Gesture Handler passes a touch on a view with no background to the map below it.
  target: { alignSelf: 'flex-start', maxWidth: '100%', backgroundColor: '#00000001' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
});
