import { convertToTitleCase, expandMountAbbreviation } from './place-name';

/** Keyed by the lower-case Purpose value. The workbook's Glossary sheet defines the codes. */
const PURPOSE_DESCRIPTIONS = new Map([
  ['national', 'National broadcaster'],
  ['hpon', 'Special-interest service (narrowcast)'],
  ['tcbl', 'Temporary community station'],
  ['retransmission', 'Local rebroadcast'],
  ['s212 retransmission', 'Local rebroadcast'],
  ['special event', 'Special event'],
  ['community tv trial', 'Community TV trial'],
  ['test transmission', 'Test transmission'],
  ['scientific assigned', 'Research or trial service'],
  ['category 1', 'Commercial and community stations'],
  ['category 2', 'Commercial, community and national stations'],
  ['category 3', 'National stations (ABC and SBS)'],
]);

const AREA_REPLACEMENTS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  // An in-band link feeds another transmitter, not homes.
  [/\bIBL\b/g, '(relay link)'],
  // Only the bracketed form is an event: Kingston SE is the name of a town.
  [/\(SE\)/g, '(special event)'],
  [/\bCP\)/g, 'Caravan Park)'],
  [/\bHP\)/g, 'Holiday Park)'],
  [/\bRBS(\d+)\b/g, 'Base Station $1'],
  [/\bRBS\b/g, 'Base Station'],
  [/\bDep(?= [A-Z] Mine)/g, 'Deposit'],
  [/\b(Cent|Cnt)\b/g, 'Central'],
  [/\bNth\b/g, 'North'],
  [/\bSth\b/g, 'South'],
  [/\bNE\b/g, 'North East'],
  [/\bNW\b/g, 'North West'],
  [/\bSW\b/g, 'South West'],
  [/\bSE(?= [A-Z])/g, 'South East'],
  [/\/E(?= [A-Z])/g, '/East'],
];

const ANY_AREA_CODE = new RegExp(AREA_REPLACEMENTS.map(([pattern]) => pattern.source).join('|'));

/** RA (radio) or TV, and a serial number that distinguishes areas of the same name. */
const LICENCE_AREA_PATTERN = /^(.+) (RA|TV)(\d+)$/;

/** Returns an unknown `licencePurpose` unchanged. */
export function describeLicencePurpose(licencePurpose: string): string {
  return PURPOSE_DESCRIPTIONS.get(licencePurpose.toLowerCase()) ?? licencePurpose;
}

/** Expands the codes in one `Transmitter.areaServed`, or in the list in `Site.licenceArea`. */
export function describeAreaServed(areaServed: string): string {
  const expandedArea = expandMountAbbreviation(areaServed);
  if (!ANY_AREA_CODE.test(expandedArea)) return expandedArea;
  return AREA_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    expandedArea,
  );
}

/** `areaServed` for display beside `siteName`, without a qualifier that repeats that name. */
export function describeShortArea(siteName: string, areaServed: string): string {
  return describeAreaServed(areaServed).replace(` (${siteName})`, '');
}

/** Converts "ADELAIDE RA1" to "Adelaide (radio area 1)". Returns any other form unchanged. */
export function describeLicenceArea(licenceArea: string): string {
  const [, areaName, serviceCode, serialNumber] = LICENCE_AREA_PATTERN.exec(licenceArea) ?? [];
  if (areaName === undefined) return licenceArea;
  const placeName = convertToTitleCase(describeAreaServed(areaName));
  return `${placeName} (${serviceCode === 'RA' ? 'radio' : 'TV'} area ${serialNumber})`;
}
