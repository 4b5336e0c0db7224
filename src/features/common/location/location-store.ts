import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ChosenOrigin, hasArrived } from '@/domain/geo/origin';
import {
  type LocationOffReason,
  type LocationState,
  type Position,
  shouldUpdatePosition,
} from '@/domain/geo/position';

export interface LocationStoreState {
  location: LocationState;
  /** The position that was discarded for its age, until the next fix. */
  expiredPosition: Position | null;
  chosenOrigin: ChosenOrigin | null;
  /** A fallback only substitutes for a missing position, so any fix ends it. */
  isChosenOriginFallback: boolean;
  publishPosition(position: Position): void;
  expirePosition(): void;
  setStatus(status: 'waiting' | 'failed'): void;
  setOffReason(reason: LocationOffReason): void;
}

export type LocationStore = StoreApi<LocationStoreState>;

export function selectPosition({ location }: LocationStoreState): Position | null {
  return location.status === 'available' ? location.position : null;
}

export function selectOffReason({ location }: LocationStoreState): LocationOffReason | null {
  return location.status === 'off' ? location.reason : null;
}

/** A transition that changes nothing notifies no subscriber. */
export function createLocationStore(): LocationStore {
  return createStore<LocationStoreState>((setState, getState) => ({
    location: { status: 'waiting' },
    expiredPosition: null,
    chosenOrigin: null,
    isChosenOriginFallback: false,

    publishPosition(position) {
      const previousPosition = selectPosition(getState());
      if (previousPosition && !shouldUpdatePosition(previousPosition, position)) return;

      const { chosenOrigin, isChosenOriginFallback } = getState();
      const shouldKeepChosenOrigin =
        chosenOrigin !== null &&
        !isChosenOriginFallback &&
        !hasArrived(chosenOrigin, previousPosition, position);
      setState({
        location: { status: 'available', position },
        expiredPosition: null,
        chosenOrigin: shouldKeepChosenOrigin ? chosenOrigin : null,
      });
    },

    expirePosition() {
      const expiredPosition = selectPosition(getState());
      if (expiredPosition) setState({ location: { status: 'waiting' }, expiredPosition });
    },

    setStatus(status) {
      if (getState().location.status !== status) setState({ location: { status } });
    },

    setOffReason(reason) {
      if (selectOffReason(getState()) === reason) return;
      setState({ location: { status: 'off', reason }, expiredPosition: null });
    },
  }));
}
