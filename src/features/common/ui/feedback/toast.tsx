import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { ToastCard, type ToastContent } from './toast-card';
import { useOnScreenOpen } from './use-on-screen-open';
import { TAB_BAR_HEIGHT } from '../theme';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
const MAX_TOAST_COUNT = 2;
const TOP_MARGIN = 4;
const BOTTOM_MARGIN = 16;

interface Toast extends ToastContent {
  id: number;
}

const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));
let nextToastId = 0;

function dismissToasts(shouldDismiss: (toast: Toast) => boolean): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: toasts.filter((toast) => !shouldDismiss(toast)),
  }));
}

/** For a user action that makes the earlier messages out of date. */
export function dismissAllToasts(): void {
  useToastStore.setState({ toasts: [] });
}

/** A confirmation or an action applies only to the screen on which it appeared. */
function dismissScreenToasts(): void {
  dismissToasts(({ tone, action }) => tone === 'success' || action !== undefined);
}

/** Shows and announces `content`. It replaces any toast that has no action. */
export function showToast(content: ToastContent): void {
  const toast = { ...content, id: nextToastId++ };
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ action }) => action), toast].slice(-MAX_TOAST_COUNT),
  }));
  AccessibilityInfo.announceForAccessibilityWithOptions(content.message, { queue: true });
}

/** A screen reader takes longer to reach an action than the timeout allows. */
async function expireToast(toast: Toast): Promise<void> {
  if (toast.action && (await AccessibilityInfo.isScreenReaderEnabled())) return;
  dismissToasts(({ id }) => id === toast.id);
}

function TimedToast({ toast }: { toast: Toast }): ReactNode {
  useEffect(() => {
    const timer = setTimeout(
      () => expireToast(toast),
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return <ToastCard content={toast} onDismiss={() => dismissToasts(({ id }) => id === toast.id)} />;
}

/** Renders the toasts above the keyboard, or else above the tab bar or a screen's footer. */
export function ToastHost(): ReactNode {
  const toasts = useToastStore((state) => state.toasts);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  // The bottom of the map holds the callout's buttons.
  const isAtTop = usePathname() === '/map';
  useOnScreenOpen(dismissScreenToasts);
  // The module outlives a restart of the root layout, whose stores the actions refer to.
  useEffect(() => dismissAllToasts, []);

  const bottom = Math.max(keyboardHeight, insets.bottom + TAB_BAR_HEIGHT) + BOTTOM_MARGIN;
  return (
    <View
      testID="toast-host"
      style={[styles.host, isAtTop ? { top: insets.top + TOP_MARGIN } : { bottom }]}
    >
      {toasts.map((toast) => (
        <TimedToast key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 8, right: 8, gap: 8 },
});
