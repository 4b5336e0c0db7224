import type { Preferences } from './preferences';

export type Unsubscribe = () => void;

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

/** `blocked` means that the system no longer shows its prompt: only its settings can grant it. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
