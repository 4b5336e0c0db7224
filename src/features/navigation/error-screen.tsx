import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { MessageScreen } from '@/features/common/ui/feedback/message-screen';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/features/common/ui/theme';

/** The root error boundary. It replaces the root layout, so it cannot use that layout's providers. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logError } = useDependencies();
  const colorScheme = useColorScheme();
  useEffect(() => {
    logError('Failed to render the app', error);
    SplashScreen.hide();
  }, [error, logError]);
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
