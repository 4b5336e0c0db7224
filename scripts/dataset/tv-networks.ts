/**
 * The workbook has no network names. These affiliations are from third-party listings of February
 * 2026. Griffith's MTN and AMN are omitted because the listings disagree.
 */
const PREFIXES_BY_NETWORK = {
  ABC: 'ABC',
  SBS: 'SBS',
  Seven: 'AMV ATN BKN BTQ CBN GTS GTW HSV ITQ NEN PTV QQQ SAS SSW STQ TND TNT TVW VEW WAW',
  Nine: 'BDN GDS GTV IMP NBN NTD NWS QTQ RTQ RTS SES STV STW TCN TVT VTV WIN WOW',
  'Seven and 10': 'RDS/LRS SDS/MGS',
  '10': 'ADS ATV BCV CDT CTC DTD GDW GLV IDQ NEW NRN SCN SDW SGS TDT TEN TNQ TVQ VDW WDW',
};

const NETWORKS_BY_PREFIX = new Map(
  Object.entries(PREFIXES_BY_NETWORK).flatMap(([network, prefixes]) =>
    prefixes.split(' ').map((prefix) => [prefix, network]),
  ),
);

/** A TV `callSign` is a prefix and a number, such as "ABC12". */
export function findTvNetwork(callSign: string): string | null {
  return NETWORKS_BY_PREFIX.get(callSign.replace(/ ?\d+A?$/, '')) ?? null;
}
