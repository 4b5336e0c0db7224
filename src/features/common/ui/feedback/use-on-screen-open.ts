import { useNavigationContainerRef } from 'expo-router';
import {
  findFocusedRoute,
  type NavigationState,
  type PartialState,
} from 'expo-router/react-navigation';
import { useEffect } from 'react';

/** The number of screens under the focused one. */
function getStackDepth(state: NavigationState | PartialState<NavigationState> | undefined): number {
  if (state === undefined) return 0;
  const { type, routes, index = 0 } = state;
  return (type === 'stack' ? index : 0) + getStackDepth(routes[index]?.state);
}

/** Calls `onScreenOpen` when a screen is pushed or the tab changes, but not when a screen closes. */
export function useOnScreenOpen(onScreenOpen: () => void): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    let previousRouteKey: string | undefined;
    let previousDepth = 0;
    return navigation.addListener('state', () => {
      if (!navigation.isReady()) return;
      const state = navigation.getRootState();
      const routeKey = findFocusedRoute(state)?.key;
      const depth = getStackDepth(state);
      if (routeKey !== previousRouteKey && depth >= previousDepth) onScreenOpen();
      previousRouteKey = routeKey;
      previousDepth = depth;
    });
  }, [navigation, onScreenOpen]);
}
