import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LocationProvider } from '@/features/common/location/location-provider';
import { AppearanceProvider } from '@/features/common/preferences/appearance-provider';
import { PreferencesProvider } from '@/features/common/preferences/preferences-provider';
import { TerrainProvider } from '@/features/common/reception/terrain-provider';
import { SitesProvider } from '@/features/common/sites-store/sites-provider';
import { ToastHost } from '@/features/common/ui/feedback/toast';

import { RootStack } from './root-stack';
import { StartupGuard } from './startup-guard';

/** Puts the tabs under a screen that a link opens, so that Back always has a destination. */
export const ROOT_LAYOUT_SETTINGS = { anchor: '(tabs)' };

function StoreProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <PreferencesProvider>
      <SitesProvider>
        <LocationProvider>
          <AppearanceProvider>{children}</AppearanceProvider>
        </LocationProvider>
      </SitesProvider>
    </PreferencesProvider>
  );
}

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StoreProviders>
          <StartupGuard>
            <TerrainProvider>
              <RootStack />
            </TerrainProvider>
          </StartupGuard>
          <ToastHost />
        </StoreProviders>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
