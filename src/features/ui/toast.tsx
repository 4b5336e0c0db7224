import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { Button, type Action } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { useIsAnySheetOpen } from './sheet-queue';
import { Text } from './text';
import { BRAND_THEME, SCREEN_PADDING, ThemeContext } from './theme';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
/** The tab bar's height above the bottom inset, at the largest text size. */
const TAB_BAR_HEIGHT = 60;
const TOAST_GAP = 8;
/** Toasts without an action share this id, so each replaces the last and none displaces an Undo. */
const STATUS_TOAST_ID = 'status';

interface ToastContent {
  tone: 'success' | 'error';
  message: string;
  action?: Action;
}

interface ToastProps extends ToastContent {
  onTimeout: () => void;
}

function Toast({ tone, message, action, onTimeout }: ToastProps): ReactNode {
  const isCoveredBySheet = useIsAnySheetOpen();
  const durationMs = action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useEffect(() => {
    if (isCoveredBySheet) return;
    const timer = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timer);
  }, [isCoveredBySheet, durationMs, onTimeout]);

  return (
    <ThemeContext value={BRAND_THEME}>
      <Card testID="toast" style={styles.toast}>
        <Icon icon={tone === 'error' ? CircleAlert : CircleCheck} color={tone} />
        <Text role="alert" variant="label" style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="link" {...action} />}
      </Card>
    </ThemeContext>
  );
}

/** Renders the toasts within reach of a thumb, above the tab bar or the keyboard. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Toaster
      position="bottom-center"
      offset={Math.max(keyboardHeight, insets.bottom + TAB_BAR_HEIGHT) + TOAST_GAP}
      gap={TOAST_GAP}
      // The iOS overlay is modal to VoiceOver, which would hide the screen while a toast shows.
      fullWindowOverlay={false}
    />
  );
}

/** Shows and announces `message`. A tap anywhere on the toast dismisses it and runs `action`. */
export function showToast({ tone, message, action }: ToastContent): void {
  // On Android, sonner-native's tap gesture cancels the press of a button inside the toast, whereas
  // a screen reader activates only the button. Both call `handlePress`, and the first call wins.
  let wasPressed = false;
  function handlePress(): void {
    if (wasPressed) return;
    wasPressed = true;
    toast.dismiss(toastId);
    action?.onPress();
  }

  const toastId = toast.custom(
    <Toast
      tone={tone}
      message={message}
      action={action && { ...action, onPress: handlePress }}
      onTimeout={() => toast.dismiss(toastId)}
    />,
    {
      id: action ? undefined : STATUS_TOAST_ID,
      // `Toast` runs its own timeout, which waits for an open sheet to close.
      duration: Infinity,
      onPress: handlePress,
    },
  );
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
