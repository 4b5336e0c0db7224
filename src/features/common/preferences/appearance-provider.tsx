import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/features/common/ui/theme';

import { usePreference } from './preferences-provider';

/** Provides the theme that the appearance preference selects. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { systemAppearance } = useDependencies();
  const [appearance] = usePreference('appearance');
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const barIconStyle = isDark ? 'light' : 'dark';

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [appearance, systemAppearance]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={barIconStyle} />
      <NavigationBar style={barIconStyle} />
      {children}
    </ThemeContext>
  );
}
