import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Button, type Action } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { BRAND_THEME, SCREEN_PADDING, ThemeContext } from './theme';

const TOAST_DURATION_MS = 6000;

interface ToastProps {
  tone: 'success' | 'error';
  message: string;
  action?: Action;
}

function Toast({ tone, message, action }: ToastProps): ReactNode {
  return (
    <ThemeContext value={BRAND_THEME}>
      <Card style={styles.toast}>
        <Icon icon={tone === 'error' ? CircleAlert : CircleCheck} color={tone} />
        <Text role="alert" variant="label" style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="link" {...action} />}
      </Card>
    </ThemeContext>
  );
}

/** Shows and announces `message`. Pressing `action` also dismisses the toast. */
export function showToast({ tone, message, action }: ToastProps): void {
  const dismissingAction = action && {
    label: action.label,
    onPress: (): void => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(<Toast tone={tone} message={message} action={dismissingAction} />, {
    duration: TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: 16,
  },
  message: { flex: 1, paddingVertical: 16 },
});
