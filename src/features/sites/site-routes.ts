import { router } from 'expo-router';

import type { Coordinates } from '../../domain/geodesy';
import type { Transmitter, TransmitterType } from '../../domain/site';

// `navigate` reuses the current route when its path is the same, so a double tap opens one screen.

export function openArrow(siteId: string, type?: TransmitterType): void {
  router.navigate({ pathname: '/arrow', params: { siteId, type } });
}

/** `type` is listed first, and is the one that "Point to site" opens. */
export function openSiteDetail(siteId: string, type?: TransmitterType): void {
  router.navigate({ pathname: '/site/[id]', params: { id: siteId, type } });
}

export function openTransmitterDetail({ id, siteId }: Transmitter): void {
  router.navigate({ pathname: '/transmitter/[id]', params: { id, siteId } });
}

/** Closes every screen above the tabs. `requestedAt` tells a repeated request from the last one. */
export function showSiteOnMap(siteId: string): void {
  router.dismissTo({ pathname: '/map', params: { siteId, requestedAt: Date.now() } });
}

export function openNewSiteEditor(coordinates?: Coordinates): void {
  router.navigate({
    pathname: '/site-editor',
    params: { latitude: coordinates?.latitude, longitude: coordinates?.longitude },
  });
}

export function openSiteEditor(siteId: string): void {
  router.navigate({ pathname: '/site-editor', params: { siteId } });
}
