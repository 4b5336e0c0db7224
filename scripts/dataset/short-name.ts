import { calculateDistanceKm, type Coordinates } from '@/domain/geo/geodesy';
import { describeAreaServed } from '@/domain/sites/regulator-codes';

import { parseOfficialName, type OfficialNameParts } from './official-name';

interface UnnamedSite extends Coordinates {
  officialName: string;
  licenceArea: string | null;
}

type ParsedSite = UnnamedSite & OfficialNameParts;

/** A site that is nearer than this to its locality is named without its offset. */
const MINIMUM_OFFSET_KM = 10;
/** A longer reference point is a landmark joined to a district: "MOUNT MARSH MULGA DOWNS". */
const MAXIMUM_TOWN_WORD_COUNT = 2;
/** Sites within this distance are on the same summit. */
const SUMMIT_RADIUS_KM = 0.3;
/** Captures the mine, without its base station or pit, from a site's only area served. */
const MINE_AREA = /^(?:RBS\d+ )?([^,]+?) Min(?:e|esite|ing)\b[^,]*$/i;

function findOffsetName({ locality, offset }: ParsedSite): string | null {
  if (locality === null || offset === null || offset.distanceKm < MINIMUM_OFFSET_KM) return null;
  return `${Math.round(offset.distanceKm)} km ${offset.direction} of ${locality}`;
}

/** A mine's locality is often a distant town, which misleads unless it comes with an offset. */
function findMineName(site: ParsedSite): string | null {
  const mine = MINE_AREA.exec(site.licenceArea ?? '')?.[1];
  const localityWords = site.locality?.split(' ') ?? [];
  const hasTownOffset =
    findOffsetName(site) !== null && localityWords.length <= MAXIMUM_TOWN_WORD_COUNT;
  if (mine === undefined || hasTownOffset || localityWords.at(-1) === 'Mine') return null;
  return describeAreaServed(`${mine} Mine`);
}

/** Often only one of a summit's sites has the mountain in its address. */
function findSummitName(site: ParsedSite, neighbours: readonly ParsedSite[]): string | null {
  const neighbour = neighbours.find(
    ({ mountain, locality }) => mountain !== null && locality === site.locality,
  );
  return site.mountain ?? neighbour?.mountain ?? null;
}

/** "Knights Hill WOLLONGONG" is on Knights Hill, because an adjacent site is at KNIGHTS HILL. */
function findLandmarkName(site: ParsedSite, neighbours: readonly ParsedSite[]): string | null {
  const neighbour = neighbours.find(
    ({ locality }) =>
      locality !== null && locality !== site.locality && site.address.startsWith(`${locality} `),
  );
  return neighbour?.locality ?? null;
}

function getLocalityName({ locality, licenceArea, officialName }: ParsedSite): string {
  // The area served distinguishes a typing error ("Bombala Bombala") from a name like Wagga Wagga.
  const isRepeated = locality === `${licenceArea} ${licenceArea}`;
  return locality === null || isRepeated
    ? describeAreaServed(licenceArea ?? officialName)
    : locality;
}

function parseSite(site: UnnamedSite): ParsedSite {
  return { ...site, ...parseOfficialName(site.officialName) };
}

function createShortName(site: ParsedSite, allSites: readonly ParsedSite[]): string {
  const neighbours = allSites.filter(
    (candidate) => calculateDistanceKm(site, candidate) <= SUMMIT_RADIUS_KM,
  );
  return (
    findMineName(site) ??
    findSummitName(site, neighbours) ??
    findLandmarkName(site, neighbours) ??
    findOffsetName(site) ??
    getLocalityName(site)
  );
}

/** Adds the short `name` that locals use. Where two neighbours name a summit, the first applies. */
export function addShortNames<Value extends UnnamedSite>(
  sites: readonly Value[],
): (Value & { name: string })[] {
  const parsedSites = sites.map(parseSite);
  return sites.map((site) => ({ ...site, name: createShortName(parseSite(site), parsedSites) }));
}
