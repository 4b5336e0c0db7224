import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { StorageError } from '@/domain/ports/site-repository';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useArePreferencesLoaded } from '@/features/common/preferences/preferences-provider';
import { useSitesStore } from '@/features/common/sites-store/sites-provider';
import { MessageScreen } from '@/features/common/ui/feedback/message-screen';
import { BRAND_GREEN, BRAND_THEME } from '@/features/common/ui/theme';
import { FONT_ASSETS } from '@/features/common/ui/typography';

/** Keeps the splash screen visible until fonts, preferences and sites are loaded. */
export function StartupGuard({ children }: { children: ReactNode }): ReactNode {
  const { logError } = useDependencies();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const arePreferencesLoaded = useArePreferencesLoaded();
  const sitesStatus = useSitesStore((state) => state.status);
  const hasStorageFailed = useSitesStore((state) => state.loadError instanceof StorageError);
  const loadSites = useSitesStore((state) => state.loadSites);
  // After a `fontError` the app runs with the system font.
  const areFontsLoading = !areFontsLoaded && fontError === null;
  const isLoading = areFontsLoading || !arePreferencesLoaded || sitesStatus === 'loading';

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);
  useEffect(() => {
    if (fontError) logError('Failed to load the fonts', fontError);
  }, [fontError, logError]);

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
    const remedy = hasStorageFailed
      ? 'Check that your phone has free space, then try again.'
      : 'If it happens again, restart your phone or update Cooee.';
    return (
      <MessageScreen
        icon={DatabaseZap}
        title="Cooee couldn’t open its data"
        message={`Nothing has been deleted. ${remedy}`}
        action={{ label: 'Try again', onPress: loadSites }}
      />
    );
  }
  return children;
}

const styles = StyleSheet.create({ loading: { flex: 1, backgroundColor: BRAND_GREEN } });
