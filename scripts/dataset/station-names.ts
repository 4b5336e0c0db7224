import type { LicenceRow } from './licence-row';
import type { ServiceLicence } from './service-licences';
import { createLabelKey } from './workbook';

/** Keyed by the call sign after its digit. The ABC and SBS hold no service licences. */
const NATIONAL_STATION_NAMES = new Map([
  ['ABCRN', 'ABC Radio National'],
  ['RN', 'ABC Radio National'],
  ['ABCFM', 'ABC Classic'],
  ['JJJ', 'triple j'],
  ['PB', 'ABC NewsRadio'],
  ['PNN', 'ABC NewsRadio'],
  ['SBSFM', 'SBS Radio'],
  ['EA', 'SBS Radio'],
  ['ABCRR', 'ABC Local Radio'],
]);

/** Keyed by the label key of the Purpose value. The data names no stations on a multiplex. */
const MULTIPLEX_NAMES = new Map([
  ['category1', 'Commercial and community'],
  ['category3', 'ABC and SBS'],
]);

/** The register's entry for services of a former remote broadcasting scheme. */
const PLACEHOLDER_NAME = /^exBRACS$/i;
const GENERIC_WORDS = /FM|AM|RADIO/g;
const RADIO_CALL_SIGN = /\b\d[A-Z]{2,}\b/g;
/** "104.9", "1065", "91" and "963AM", with the "and" that precedes a second frequency. */
const FREQUENCY = /(?:\band )?(?:\d{2,3}\.\d+|\d{3,4}|\b(?:8[89]|9\d)\b)(?: ?AM\b|FM\b)?/gi;
const DAB_SUFFIX = /[/ ]+DAB\+$/i;

/** Returns undefined if `onAirName` adds nothing to `callSign`, or names another station. */
function cleanOnAirName(
  onAirName: string,
  callSign: string,
  knownCallSigns: ReadonlySet<string | null>,
): string | undefined {
  // A station's repeaters use other frequencies than the one in its name.
  const name = onAirName.replace(DAB_SUFFIX, '').replace(FREQUENCY, ' ').replace(/ +/g, ' ').trim();
  const remainder = name.toUpperCase().replaceAll(callSign, '');
  const hasOwnWord = /[A-Z]\w/.test(remainder.replace(GENERIC_WORDS, ''));
  const hasOtherCallSign = remainder
    .match(RADIO_CALL_SIGN)
    ?.some((word) => knownCallSigns.has(word));
  return hasOwnWord && !hasOtherCallSign && !PLACEHOLDER_NAME.test(name) ? name : undefined;
}

function getPurposeKey({ transmitter }: LicenceRow): string {
  return createLabelKey(transmitter.licencePurpose ?? '');
}

/** `serviceLicences` must be in ascending order of BSL number. */
function findServiceLicence(
  row: LicenceRow,
  serviceLicences: readonly ServiceLicence[],
): ServiceLicence | undefined {
  if (row.transmitter.temporary) {
    // The register lists each year of a temporary licence, as its BSL number and a two-digit year.
    return serviceLicences.findLast(
      ({ bslNumber }) => Math.floor(bslNumber / 100) === row.bslNumber,
    );
  }
  if (!getPurposeKey(row).endsWith('retransmission')) {
    return serviceLicences.find(({ bslNumber }) => bslNumber === row.bslNumber);
  }
  // A retransmission has no BSL number, but has the call sign of the service that it repeats.
  const matches = serviceLicences.filter(
    ({ callSign }) => callSign !== null && callSign === row.transmitter.callSign,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

function collectCallSigns(rows: readonly LicenceRow[]): Set<string | null> {
  return new Set(rows.map(({ transmitter }) => transmitter.callSign));
}

/** Sets `stationName` on each radio transmitter of `rows` whose name is known. */
export function addStationNames(
  rows: readonly LicenceRow[],
  serviceLicences: readonly ServiceLicence[],
): LicenceRow[] {
  const knownCallSigns = collectCallSigns(rows);
  const nationalCallSigns = collectCallSigns(
    rows.filter((row) => getPurposeKey(row) === 'national'),
  );

  function findStationName(row: LicenceRow): string | undefined {
    const { type } = row.transmitter;
    const callSign = row.transmitter.callSign ?? '';
    if (type === 'DAB') return MULTIPLEX_NAMES.get(getPurposeKey(row));
    if (type === 'DTV') return undefined;
    const nationalName = NATIONAL_STATION_NAMES.get(callSign.slice(1));
    if (nationalName !== undefined) return nationalName;
    if (nationalCallSigns.has(callSign)) return 'ABC Local Radio';
    const onAirName = findServiceLicence(row, serviceLicences)?.onAirName;
    return onAirName ? cleanOnAirName(onAirName, callSign, knownCallSigns) : undefined;
  }

  return rows.map((row) => {
    const stationName = findStationName(row);
    return stationName ? { ...row, transmitter: { ...row.transmitter, stationName } } : row;
  });
}
