import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import type { SiteTarget } from '@/domain/sites/site-target';
import { openArrow, openSiteDetail } from '@/features/common/routes/routes';

/** Opens Arrow, or Site Detail for a chosen `origin`, from which the user cannot aim. */
export function openTarget(origin: Origin, target: SiteTarget): void {
  if (isChosenOrigin(origin)) openSiteDetail(target);
  else openArrow(target);
}
