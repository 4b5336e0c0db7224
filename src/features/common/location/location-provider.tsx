import { useNavigation } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import type { Origin } from '@/domain/geo/origin';
import type { LocationState, Position } from '@/domain/geo/position';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useIsAppActive } from '@/features/common/dependencies/use-is-app-active';
import { useRequiredContext } from '@/features/common/dependencies/use-required-context';

import { createLocationActions, type LocationActions } from './location-actions';
import {
  createLocationStore,
  type LocationStore,
  type LocationStoreState,
  selectPosition,
} from './location-store';
import { createLocationTracker, type LocationTracker } from './location-tracker';

interface LocationContextValue {
  store: LocationStore;
  tracker: LocationTracker;
  actions: LocationActions;
}

const LocationContext = createContext<LocationContextValue | null>(null);

/** Tracks the position while the app is in the foreground. */
export function LocationProvider({ children }: PropsWithChildren): ReactElement {
  const dependencies = useDependencies();
  const [value] = useState<LocationContextValue>(() => {
    const store = createLocationStore();
    const tracker = createLocationTracker(store, dependencies);
    return { store, tracker, actions: createLocationActions(store, tracker, dependencies) };
  });

  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) return value.tracker.startTracking();
  }, [isAppActive, value]);

  return <LocationContext value={value}>{children}</LocationContext>;
}

function useLocationContext(): LocationContextValue {
  return useRequiredContext(LocationContext, 'LocationProvider');
}

/** Subscribes only while the enclosing screen is focused, so a hidden screen does not render. */
function useLocationStore<Slice>(selector: (state: LocationStoreState) => Slice): Slice {
  const { store } = useLocationContext();
  const navigation = useNavigation();

  function subscribe(onChange: () => void): () => void {
    const removeFocusListener = navigation.addListener('focus', onChange);
    const unsubscribeStore = store.subscribe(() => {
      if (navigation.isFocused()) onChange();
    });
    return () => {
      removeFocusListener();
      unsubscribeStore();
    };
  }

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useLocationState(): LocationState {
  return useLocationStore((state) => state.location);
}

export function usePosition(): Position | null {
  return useLocationStore(selectPosition);
}

export function useExpiredPosition(): Position | null {
  return useLocationStore((state) => state.expiredPosition);
}

/** What Nearby, Map, Favourites and Site Detail measure from: a chosen origin takes precedence. */
export function useOrigin(): Origin | null {
  return useLocationStore((state) => state.chosenOrigin ?? selectPosition(state));
}

/** What Arrow and Explore measure from: the phone's position takes precedence. */
export function useAimingOrigin(): Origin | null {
  return useLocationStore((state) => selectPosition(state) ?? state.chosenOrigin);
}

export function useLocationActions(): LocationActions {
  return useLocationContext().actions;
}
