import type { Position } from '@/domain/geo/position';

import type { Permission, Unsubscribe } from './device';

export interface LocationSource extends Permission {
  areServicesEnabled(): Promise<boolean>;
  /** Opens the location services settings. Resolves to `false` if the platform has no such link. */
  openServicesSettings(): Promise<boolean>;
  getLastKnownPosition(maxAgeMs: number): Promise<Position | null>;
  /**
   * Reports every fix. The first can be a cached fix of any age. `onError` ends the watch, but a
   * watch can also stop reporting without it.
   */
  watchPosition(onPosition: (position: Position) => void, onError: () => void): Unsubscribe;
}
