import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useStore } from 'zustand';

import { createLocationActions, type LocationActions } from './location-actions';
import { createLocationStore, type LocationStore } from './location-store';
import type { LocationState, Position } from '../../domain/location';
import { useDependencies } from '../dependencies/dependencies-context';
import { useIsAppActive } from '../dependencies/use-is-app-active';
import { useRequiredContext } from '../dependencies/use-required-context';

interface LocationContextValue {
  store: LocationStore;
  actions: LocationActions;
}

const LocationContext = createContext<LocationContextValue | null>(null);

/** Tracks the position while the app is in the foreground. */
export function LocationProvider({ children }: PropsWithChildren): ReactElement {
  const { locationSource, clock, systemSettings } = useDependencies();
  const [value] = useState<LocationContextValue>(() => {
    const store = createLocationStore(locationSource, clock);
    return { store, actions: createLocationActions(store, locationSource, systemSettings) };
  });

  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) return value.store.getState().startTracking();
  }, [isAppActive, value]);

  return <LocationContext value={value}>{children}</LocationContext>;
}

function useLocationContext(): LocationContextValue {
  return useRequiredContext(LocationContext, 'LocationProvider');
}

export function useLocationState(): LocationState {
  return useStore(useLocationContext().store, ({ location }) => location);
}

export function usePosition(): Position | null {
  return useStore(useLocationContext().store, ({ location }) =>
    location.status === 'available' ? location.position : null,
  );
}

export function useLocationActions(): LocationActions {
  return useLocationContext().actions;
}
