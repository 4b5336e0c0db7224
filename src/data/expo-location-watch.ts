import { getForegroundPermissionsAsync, type LocationSubscription } from 'expo-location';
import { Platform } from 'react-native';

import type { Unsubscribe } from '../domain/device';

interface WatchOptions<Event> {
  subscribe(onEvent: (event: Event) => void, onError: () => void): Promise<LocationSubscription>;
  onEvent(event: Event): void;
  /** The watch did not start. */
  onRejection(): void;
  /** The native stream ended. Only iOS reports this. */
  onStreamError(): void;
}

/** On Android, removal without permission is an unhandled rejection inside expo-location. */
async function canRemoveWatch(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const permission = await getForegroundPermissionsAsync().catch(() => null);
  return permission?.granted ?? false;
}

/** Starts an asynchronous expo-location watch that can be stopped at once, even before it starts. */
export function startExpoLocationWatch<Event>(options: WatchOptions<Event>): Unsubscribe {
  let isStopped = false;

  function handleEvent(event: Event): void {
    // A watch that could not be removed resumes when permission is restored.
    if (isStopped) void removeSubscription();
    else options.onEvent(event);
  }

  function handleStreamError(): void {
    if (!isStopped) options.onStreamError();
  }

  const pendingSubscription = options.subscribe(handleEvent, handleStreamError).catch(() => {
    if (!isStopped) options.onRejection();
    return null;
  });

  async function removeSubscription(): Promise<void> {
    const subscription = await pendingSubscription;
    if (subscription && (await canRemoveWatch())) subscription.remove();
  }

  return () => {
    isStopped = true;
    void removeSubscription();
  };
}
