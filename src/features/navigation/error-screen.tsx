import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { MessageScreen } from '../ui/message-screen';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../ui/theme';

/** The root error boundary. It replaces the root layout, so it cannot use that layout's providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const colorScheme = useColorScheme();
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <MessageScreen
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your favourites and saved sites are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </ThemeContext>
  );
}
