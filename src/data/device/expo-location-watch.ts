import { getForegroundPermissionsAsync, type LocationSubscription } from 'expo-location';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/domain/ports/device';

import { logError } from './error-log';

interface WatchOptions<Event> {
  subscribe(
    onEvent: (event: Event) => void,
    onError: (reason: string) => void,
  ): Promise<LocationSubscription>;
  onEvent(event: Event): void;
  /** The watch did not start. */
  onRejection(): void;
  /** The native stream ended. Only iOS reports this. */
  onStreamError(): void;
}

/** On Android, removal without permission is an unhandled rejection inside expo-location. */
async function canRemoveWatch(): Promise<boolean> {
  return Platform.OS !== 'android' || (await getForegroundPermissionsAsync()).granted;
}

/** Starts an asynchronous expo-location watch that can be stopped at once, even before it starts. */
export function startExpoLocationWatch<Event>(options: WatchOptions<Event>): Unsubscribe {
  let isStopped = false;

  function handleEvent(event: Event): void {
    // A watch that could not be removed resumes when permission is restored.
    if (isStopped) void removeSubscription();
    else options.onEvent(event);
  }

  function handleStreamError(reason: string): void {
    logError('An expo-location stream ended', reason);
    if (!isStopped) options.onStreamError();
  }

  const pendingSubscription = options.subscribe(handleEvent, handleStreamError).catch((error) => {
    logError('Starting an expo-location watch failed', error);
    if (!isStopped) options.onRejection();
    return null;
  });

  async function removeSubscription(): Promise<void> {
    const subscription = await pendingSubscription;
    try {
      if (subscription && (await canRemoveWatch())) subscription.remove();
    } catch (error) {
      logError('Removing an expo-location watch failed', error);
    }
  }

  return () => {
    isStopped = true;
    void removeSubscription();
  };
}
