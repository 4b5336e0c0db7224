import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '@/features/common/ui/controls/button';
import { Hint } from '@/features/common/ui/feedback/hint';
import { useAnnouncement } from '@/features/common/ui/feedback/use-announcement';

interface FieldMessageProps {
  /** Only an error prevents saving. */
  tone: 'error' | 'warning';
  message: string;
  action?: Action;
}

/** Shows and announces a problem with the field above it. */
export function FieldMessage({ tone, message, action }: FieldMessageProps): ReactNode {
  useAnnouncement(message);
  return (
    <View>
      <View accessible role="alert">
        <Hint icon={tone === 'error' ? CircleAlert : TriangleAlert} color={tone}>
          {message}
        </Hint>
      </View>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned with the text of `Hint`, past its icon.
  action: { justifyContent: 'flex-start', paddingLeft: 26, marginBottom: -8 },
});
