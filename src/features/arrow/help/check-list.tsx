import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/features/common/ui/icon';
import { RowCard } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';
import { Text } from '@/features/common/ui/text';

export interface Check {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function CheckList({
  title,
  checks,
}: {
  title: string;
  checks: readonly Check[];
}): ReactNode {
  return (
    <Section title={title}>
      <RowCard>
        {checks.map((check) => (
          <View accessible key={check.title} style={styles.row}>
            <Icon icon={check.icon} size={20} color="accent" />
            <View style={styles.text}>
              <Text variant="bodyStrong">{check.title}</Text>
              <Text variant="detail" color="textSecondary">
                {check.message}
              </Text>
            </View>
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  text: { flex: 1 },
});
