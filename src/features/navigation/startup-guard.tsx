import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useArePreferencesLoaded } from '../preferences/preferences-provider';
import { useSitesStore } from '../sites/sites-provider';
import { MessageScreen } from '../ui/message-screen';
import { BRAND_GREEN, BRAND_THEME } from '../ui/theme';
import { FONT_ASSETS } from '../ui/typography';

/** Holds the splash screen until fonts, preferences and sites are loaded. */
export function StartupGuard({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const arePreferencesLoaded = useArePreferencesLoaded();
  const sitesStatus = useSitesStore((state) => state.status);
  const loadSites = useSitesStore((state) => state.loadSites);
  // After a `fontError` the app runs with the system font.
  const areFontsLoading = !areFontsLoaded && fontError === null;
  const isLoading = areFontsLoading || !arePreferencesLoaded || sitesStatus === 'loading';

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={BRAND_THEME.colors.accent}
        style={styles.loading}
      />
    );
  }
  if (sitesStatus === 'failed') {
    return (
      <MessageScreen
        icon={DatabaseZap}
        title="Cooee couldn’t open its data"
        message="Nothing has been deleted. Check that your phone has free space, then try again."
        action={{ label: 'Try again', onPress: loadSites }}
      />
    );
  }
  return children;
}

const styles = StyleSheet.create({ loading: { flex: 1, backgroundColor: BRAND_GREEN } });
