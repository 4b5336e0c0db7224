import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from './button';
import { Card } from './card';
import { Text } from './text';

interface NoticeProps {
  /** An `Icon`, a spinner or a small drawing. */
  graphic: ReactNode;
  title: string;
  message: string;
  action?: Action;
}

/** An inline banner that explains a state and offers the next step. */
export function Notice({ graphic, title, message, action }: NoticeProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {graphic}
        <View accessible role="alert" aria-live="polite" style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
