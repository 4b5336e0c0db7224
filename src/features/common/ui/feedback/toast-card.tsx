import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { Icon } from '../icon';
import { Card } from '../layout/card';
import { Text } from '../text';
import { BRAND_THEME, ThemeContext } from '../theme';
import { useIsTextLarge } from '../use-is-text-large';

export interface ToastContent {
  tone: 'success' | 'error';
  message: string;
  action?: Action;
}

interface ToastCardProps {
  content: ToastContent;
  onDismiss: () => void;
}

export function ToastCard({ content, onDismiss }: ToastCardProps): ReactNode {
  const { tone, message, action } = content;
  const isTextLarge = useIsTextLarge();

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <ThemeContext value={BRAND_THEME}>
      <Card testID="toast" style={styles.card}>
        {!isTextLarge && <Icon icon={tone === 'error' ? CircleAlert : CircleCheck} color={tone} />}
        <Text
          role="alert"
          variant="label"
          style={[styles.message, isTextLarge && action ? styles.fullWidth : styles.flexible]}
        >
          {message}
        </Text>
        {action && <Button variant="link" label={action.label} onPress={runAction} />}
        <IconButton
          icon={X}
          size={20}
          color="textSecondary"
          label="Hide message"
          onPress={onDismiss}
        />
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 4,
    paddingLeft: 12,
  },
  message: { padding: 8 },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
});
