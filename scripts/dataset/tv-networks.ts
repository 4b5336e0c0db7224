import { getCallSignPrefix } from '@/domain/reception/tv-networks';

/**
 * The workbook has no network names. These affiliations are from third-party listings of February
 * 2026, and for Griffith's MTN, AMN and MDN from the regulator's on-air names.
 */
const PREFIXES_BY_NETWORK = {
  ABC: 'ABC',
  SBS: 'SBS',
  Seven: 'AMV ATN BKN BTQ CBN GTS GTW HSV ITQ MTN/MDN NEN PTV QQQ SAS SSW STQ TND TNT TVW VEW WAW',
  Nine: 'AMN BDN GDS GTV IMP NBN NTD NWS QTQ RTQ RTS SES STV STW TCN TVT VTV WIN WOW',
  'Seven and 10': 'RDS/LRS SDS/MGS',
  '10': 'ADS ATV BCV CDT CTC DTD GDW GLV IDQ MDN NEW NRN SCN SDW SGS TDT TEN TNQ TVQ VDW WDW',
};

const NETWORKS_BY_PREFIX = new Map(
  Object.entries(PREFIXES_BY_NETWORK).flatMap(([network, prefixes]) =>
    prefixes.split(' ').map((prefix) => [prefix, network]),
  ),
);

export function findTvNetwork(callSign: string): string | null {
  return NETWORKS_BY_PREFIX.get(getCallSignPrefix(callSign)) ?? null;
}
