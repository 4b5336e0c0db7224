import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/features/common/ui/controls/touchable';
import { Icon } from '@/features/common/ui/icon';
import { Text } from '@/features/common/ui/text';

interface OriginRowProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress: () => void;
}

export function OriginRow({ icon, title, detail, onPress }: OriginRowProps): ReactNode {
  return (
    <Touchable label={`${title}, ${detail}`} onPress={onPress} style={styles.row}>
      <Icon icon={icon} size={20} color="accent" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
