import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from './use-announcement';
import { Button, type Action } from '../controls/button';
import { Card } from '../layout/card';
import { Text } from '../text';
import { useIsTextLarge } from '../use-is-text-large';

interface NoticeProps {
  /** An `Icon`, a spinner or a small drawing. */
  graphic: ReactNode;
  title: string;
  message: string;
  action?: Action;
}

/** An inline banner that explains a state and offers the next step. It announces itself. */
export function Notice({ graphic, title, message, action }: NoticeProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card style={styles.card}>
      <View style={[styles.content, !isTextLarge && styles.row]}>
        {graphic}
        <View accessible role="alert" style={!isTextLarge && styles.rowText}>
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
  content: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowText: { flex: 1 },
});
