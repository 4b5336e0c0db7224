import { useIsFocused } from 'expo-router';

import { useIsAppActive } from './use-is-app-active';

/** Whether the enclosing screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
