import type { Coordinates } from '../../domain/geodesy';
import type { Favourite } from '../../domain/site';
import type { IndexedSite, SiteIndex } from '../../domain/site-index';
import { listSites } from '../../domain/site-list';
import { recommendTvSites, type TvRecommendation } from '../../domain/tv-recommendation';

interface PickerOption {
  site: IndexedSite;
  recommendation?: TvRecommendation;
}

export interface PickerItem extends PickerOption {
  sectionTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

interface PickerInput {
  siteIndex: SiteIndex;
  favourites: readonly Favourite[];
  origin: Coordinates | null;
  query: string;
}

function createSection(sectionTitle: string, options: readonly PickerOption[]): PickerItem[] {
  return options.map(({ site, recommendation }, index) => ({
    site,
    recommendation,
    sectionTitle,
    isFirst: index === 0,
    isLast: index === options.length - 1,
  }));
}

/** TV choices, then favourites, then every site by distance. A query lists only its matches. */
export function listPickerItems({
  siteIndex,
  favourites,
  origin,
  query,
}: PickerInput): PickerItem[] {
  const { sites } = listSites(siteIndex, { origin, query });
  const siteOptions = sites.map((site) => ({ site }));
  if (query !== '') return createSection('Matches', siteOptions);

  const recommendations = origin ? recommendTvSites(siteIndex, origin) : [];
  const favouriteSites = favourites.flatMap(({ siteId }) => siteIndex.siteById.get(siteId) ?? []);
  return [
    ...createSection(
      'Best for TV',
      recommendations.map((recommendation) => ({ site: recommendation.site, recommendation })),
    ),
    ...createSection(
      'Favourites',
      favouriteSites.map((site) => ({ site })),
    ),
    ...createSection(origin ? 'Nearby' : 'All sites', siteOptions),
  ];
}
