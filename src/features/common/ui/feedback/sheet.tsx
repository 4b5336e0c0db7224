import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/icon-button';
import { Text } from '../text';
import { SCREEN_PADDING, useTheme } from '../theme';

interface SheetProps {
  title: string;
  /** Fills the screen's height, for content that changes size or is virtualised. */
  isFullHeight?: boolean;
  /** Called once the sheet is on screen. Android shows no keyboard for a field focused earlier. */
  onShow?: () => void;
  /** Called by the close button, a tap outside, Android back and the VoiceOver escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal bottom sheet, open while it is mounted. iOS refuses a second modal, so mount one only on
 * a user action, and never from another sheet.
 */
export function Sheet({
  title,
  isFullHeight = false,
  onShow,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // iOS would otherwise restore the keyboard when the sheet closes, even over a pushed screen.
  useEffect(() => Keyboard.dismiss(), []);

  const panelStyle = {
    marginTop: insets.top + 24,
    paddingBottom: insets.bottom,
    backgroundColor: colors.background,
    borderColor: colors.border,
  };
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard's height includes the bottom inset, which the panel already adds.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle, isFullHeight && styles.fullHeight]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 8,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 4,
  },
});
