import { router } from 'expo-router';

import type { Coordinates } from '@/domain/geo/geodesy';
import type { Transmitter } from '@/domain/sites/site';
import type { SiteTarget } from '@/domain/sites/site-target';

// `navigate` reuses the current route when its path is the same, so a double tap opens one screen.

export function openNearby(): void {
  router.navigate('/');
}

export function openArrow({ siteId, type, transmitterId }: SiteTarget): void {
  router.navigate({ pathname: '/arrow', params: { siteId, type, transmitterId } });
}

/** `siteId` is the current recommendation, as opposed to a site that the user picked. */
export function openBestTvArrow(siteId: string): void {
  router.navigate({ pathname: '/arrow', params: { siteId, type: 'DTV', source: 'best-tv' } });
}

export function openReceptionHelp({ siteId, type, transmitterId }: SiteTarget): void {
  router.navigate({ pathname: '/reception-help', params: { siteId, type, transmitterId } });
}

/** Closes every screen above Arrow, and replaces its target. */
export function returnToArrow({ siteId, type, transmitterId }: SiteTarget): void {
  router.dismissTo({ pathname: '/arrow', params: { siteId, type, transmitterId } });
}

/** `type` is listed first, and is the one that "Point to site" opens. */
export function openSiteDetail({ siteId, type, transmitterId }: SiteTarget): void {
  router.navigate({ pathname: '/site/[id]', params: { id: siteId, type, transmitterId } });
}

export function openTransmitterDetail({ id, siteId }: Transmitter): void {
  router.navigate({ pathname: '/transmitter/[id]', params: { id, siteId } });
}

/** Closes every screen above the tabs. `requestedAt` tells a repeated request from the last one. */
export function showSiteOnMap(target: SiteTarget): void {
  router.dismissTo({ pathname: '/map', params: { ...target, requestedAt: Date.now() } });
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
