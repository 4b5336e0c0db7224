import { convertToTitleCase } from '@/domain/sites/place-name';

/** The parts of "<owner> <structure> <address> <LOCALITY>" that can name a site. */
export interface OfficialNameParts {
  locality: string | null;
  /** The text between the structure and the locality. */
  address: string;
  /** The mountain that the address puts the site on. */
  mountain: string | null;
  /** The position of the site relative to `locality`. */
  offset: { distanceKm: number; direction: string } | null;
}

/** Upper-case words at the end, which may include numbers after the first: "BROCKMAN 4 MINE". */
const LOCALITY = /(?<=^|[ ,])(?:Mc|Mac)?[A-Z][A-Z'.-]+(?: (?:Mc|Mac)?[A-Z\d'.()&/-]+)*$/;
/** Upper-case words that end the address: road types, organisations and equipment. */
const ADDRESS_SUFFIX =
  /^.*\b(?:RD|HWY|AVE|BRACS|CAAMA|CFA|CFS|CMTS|FM|RBS|RIBS|RSL|RT|SES|TAFE|TV)[\d -]* (?=[A-Z])/;
const OFFSET =
  /(\d+(?:\.\d+)?) ?kms? ([NSEW]{1,3}|(?:(?:north|south|east|west)[ -]?){1,3}) (?:(?:of|from) )?/gi;
const OWNER_AND_STRUCTURE = /^.*\b(?:Site|Tower|Mast|Monopole|Terminal) /i;
const NAMED_MOUNT = /\bMount (?:St )?[A-Z][A-Za-z'-]+/g;
/** Before "Mount X", these words make it a reference point or part of a road's name. */
const REFERENCE_PREFIX = /(?:\b(?:of|from|near|lower|cnr|and)|[&-]) ?$/i;
/** After "Mount X", these words make it a road or an establishment named after the mountain. */
const NON_MOUNTAIN_SUFFIX =
  /^ (?:\w+ (?:Mine|Minesite|Operations?)|Rd|Road|St|Street|Dr|Drv|Drive|Ave|Avenue|Hwy|Highway|Lane|Way|Track|Mines?|Minesite|Mining|Pit|Village|Camp|Station|Homestead|Community|Hospital|School|Shire|Council|Cemetery|Golf)\b/i;
/** An address that starts with a summit: "Little Duval Mountain", but not "Rifle Range Road". */
const LEADING_SUMMIT = /^(?:[A-Z][a-z]+ ){1,2}?(?:Mountain|Peak|Knob|Range)\b(?! (?:Rd|Road|of)\b)/;
/** A mountain's road with no street or lot number before it: "Mount Bingar Rd". */
const LEADING_MOUNTAIN_ROAD = /^Mount [A-Z][A-Za-z]+(?= (?:Rd|Road)\b)/;

function findNamedMount(text: string): string | undefined {
  return [...text.matchAll(NAMED_MOUNT)].find(
    ({ 0: name, index }) =>
      !REFERENCE_PREFIX.test(text.slice(0, index)) &&
      !NON_MOUNTAIN_SUFFIX.test(text.slice(index + name.length)),
  )?.[0];
}

function findMountain(description: string, address: string): string | null {
  const leadingMatch = LEADING_SUMMIT.exec(address) ?? LEADING_MOUNTAIN_ROAD.exec(address);
  return findNamedMount(description) ?? leadingMatch?.[0] ?? null;
}

function abbreviateDirection(direction: string): string {
  return direction
    .replace(/(north|south|east|west)[ -]?/gi, (word) => word.charAt(0))
    .toUpperCase();
}

function formatLocality(locality: string): string {
  return convertToTitleCase(locality.replace(/\bMTN\b/, 'MOUNTAIN').replace(/\bDEP\b/, 'DEPOSIT'));
}

export function parseOfficialName(officialName: string): OfficialNameParts {
  // One spelling of offsets also keeps the compass point in "15km NE HAY" out of the locality.
  const text = officialName
    .replace(/[`’]/g, "'")
    .replace(/\bMtn\b/, 'Mountain')
    .replace(
      OFFSET,
      (_match, distanceKm: string, direction: string) =>
        `${distanceKm} km ${abbreviateDirection(direction)} of `,
    );
  const locality = (LOCALITY.exec(text)?.[0] ?? '').replace(ADDRESS_SUFFIX, '');
  const description = text.slice(0, text.length - locality.length);
  const address = description.replace(OWNER_AND_STRUCTURE, '');
  const [, distanceKm, direction] = /([\d.]+) km ([NSEW]+) of $/.exec(address) ?? [];
  return {
    locality: formatLocality(locality) || null,
    address,
    // A locality gives a mountain's whole name, whereas an address does not mark where it ends.
    mountain: locality.startsWith('MOUNT ') ? null : findMountain(description, address),
    offset: direction === undefined ? null : { distanceKm: Number(distanceKm), direction },
  };
}
