import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { usePreference } from '@/features/common/preferences/preferences-provider';
import { useTheme } from '@/features/common/ui/theme';

/**
 * Colours what a transition reveals behind the screens: the navigators' own views on iOS, and
 * their parent view on Android.
 */
function NavigationBackground({ children }: { children: ReactNode }): ReactNode {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <View style={[styles.background, { backgroundColor: colors.background }]}>{children}</View>
    </ThemeProvider>
  );
}

export function RootStack(): ReactNode {
  const [hasCompletedOnboarding] = usePreference('hasCompletedOnboarding');
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationBackground>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Protected guard={hasCompletedOnboarding}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="arrow" />
          <Stack.Screen name="reception-help" />
          <Stack.Screen name="site/[id]" />
          <Stack.Screen name="transmitter/[id]" />
          <Stack.Screen name="site-editor" />
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedOnboarding}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </NavigationBackground>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
