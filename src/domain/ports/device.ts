import type { Preferences } from './preferences';

export type Unsubscribe = () => void;

/** Records a handled `error` on the device. `message` names the operation that failed. */
export type LogError = (message: string, error: unknown) => void;

export interface Clock {
  getCurrentDate(): Date;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playOnTargetPulse(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

export interface SystemAppearance {
  /** Applies `appearance` to what the system draws for the app, such as the keyboard. */
  setAppearance(appearance: Preferences['appearance']): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

/**
 * `blocked` means that the system reports that it will not prompt again. Android also reports it
 * after a prompt dismissed with Back, and after "Ask every time", yet prompts on the next request.
 */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
