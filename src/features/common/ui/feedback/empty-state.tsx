import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '../controls/button';
import { Icon } from '../icon';
import { Card } from '../layout/card';
import { Text } from '../text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Card style={styles.iconCircle}>
        <Icon icon={icon} size={28} color="accent" />
      </Card>
      <Text role="heading" variant="heading" isCentred>
        {title}
      </Text>
      <Text color="textSecondary" isCentred>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  iconCircle: { padding: 16, borderRadius: 999, marginBottom: 4 },
  action: { marginTop: 8, minWidth: 160 },
});
