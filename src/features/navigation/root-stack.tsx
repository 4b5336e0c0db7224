import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePreference } from '../preferences/preferences-provider';
import { useTheme } from '../ui/theme';

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  const [hasCompletedOnboarding] = usePreference('hasCompletedOnboarding');
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={hasCompletedOnboarding}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="arrow" />
        <Stack.Screen name="site/[id]" />
        <Stack.Screen name="transmitter/[id]" />
        <Stack.Screen name="site-editor" />
      </Stack.Protected>
      <Stack.Protected guard={!hasCompletedOnboarding}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
