const LINK = /:\/\/|^GEO:|\w\.[A-Z]{2,}\//;
const ESCAPED_ASCII = /%[2-7][\dA-F]/g;
const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const POINT = `${NUMBER},[+ ]?${NUMBER}`;
/** In a search, whole numbers may be an address: "2,15 Gavan St". */
const DECIMAL_POINT = String.raw`(-?\d+\.\d+),[+ ]?(-?\d+\.\d+)`;
/** The view of a route is centred on neither of its ends. */
const ROUTE_PATH = /\/MAPS\/DIR\/|\/DIRECTIONS\b/;

/** In order of precedence: every form of a pin, then every form of the view's centre. */
const POINT_PATTERNS = [
  // Google lists any previously viewed pin before the selected one.
  `^.*!3D${NUMBER}!4D${NUMBER}`,
  `[?&](?:Q|QUERY|COORDINATE|DESTINATION|DADDR)=(?:LOC:)?${DECIMAL_POINT}`,
  `/MAPS/(?:PLACE|SEARCH)/${DECIMAL_POINT}`,
  `[?&]MLAT=${NUMBER}&MLON=${NUMBER}`,
  // "geo:0,0?q=…" is a search, not a point.
  `^GEO:(?!0,0\\?)${POINT}`,
  `[?&]LL=${POINT}`,
  `(?:@|[?&]CENTER=)${POINT}`,
  `#MAP=\\d+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern));

/** `normalisedText` is the output of `normaliseNumericText`. */
export function isLink(normalisedText: string): boolean {
  return LINK.test(normalisedText);
}

/** The latitude and longitude in a Google Maps, Apple Maps, OpenStreetMap or `geo:` link. */
export function findLinkPoint(normalisedLink: string): [string, string] | null {
  const link = normalisedLink.replace(ESCAPED_ASCII, decodeURIComponent);
  if (ROUTE_PATH.test(link)) return null;
  const [, latitude, longitude] =
    POINT_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean) ?? [];
  return latitude && longitude ? [latitude, longitude] : null;
}
