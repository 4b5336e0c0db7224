import { useEffect, useRef, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/features/common/ui/theme';

/** From the caret to the keyboard: room for the rest of the field and a three-line error. */
const KEYBOARD_CLEARANCE = 88;

/** Keeps the focused field above the keyboard, and scrolls under the home indicator. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { submitCount } = useFormState();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The first invalid field may be focused but scrolled away. Focusing it again sends no event.
  useEffect(() => {
    if (submitCount > 0 && KeyboardController.isVisible()) {
      scrollViewRef.current?.assureFocusedInputVisible();
    }
  }, [submitCount]);

  return (
    <View style={[styles.container, { marginBottom: -bottom }]}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SCREEN_PADDING }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING },
});
