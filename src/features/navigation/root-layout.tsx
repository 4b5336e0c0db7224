import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RemovedFavouritesSheet } from './removed-favourites-sheet';
import { RootStack } from './root-stack';
import { StartupGuard } from './startup-guard';
import { LocationProvider } from '../location/location-provider';
import { AppearanceProvider } from '../preferences/appearance-provider';
import { PreferencesProvider } from '../preferences/preferences-provider';
import { SitesProvider } from '../sites/sites-provider';
import { SheetQueueProvider } from '../ui/sheet-queue';
import { ToastHost } from '../ui/toast';

/** Puts the tabs under a screen that a link opens, so that Back always has a destination. */
export const ROOT_LAYOUT_SETTINGS = { anchor: '(tabs)' };

function StoreProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <PreferencesProvider>
      <SitesProvider>
        <LocationProvider>
          <AppearanceProvider>
            <SheetQueueProvider>{children}</SheetQueueProvider>
          </AppearanceProvider>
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
            <RootStack />
            <RemovedFavouritesSheet />
          </StartupGuard>
          <ToastHost />
        </StoreProviders>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
