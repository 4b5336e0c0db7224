import type { Transmitter } from './site';

/** From most to least likely to be on air. */
const LICENCE_STATES = ['current', 'possibly-renewed', 'not-started', 'ended'] as const;
export type LicenceState = (typeof LICENCE_STATES)[number];

export interface LicenceDates {
  /** When the data listed the licences, as an ISO date or timestamp. */
  publishedAt: string;
  currentDate: Date;
}

/** The calendar date of `date` in the phone's time zone, as YYYY-MM-DD. */
function getLocalIsoDate(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

/** The data cannot show a renewal after `publishedAt`, so only an earlier expiry is an end. */
function getLicenceState(
  { status, startDate, expiryDate }: Transmitter,
  { publishedAt, currentDate }: LicenceDates,
): LicenceState {
  if (status === 'expired' || status === 'cancelled') return 'ended';
  if (expiryDate !== null && expiryDate < publishedAt.slice(0, 10)) return 'ended';
  if (expiryDate !== null && expiryDate < getLocalIsoDate(currentDate)) return 'possibly-renewed';
  if (startDate !== null && startDate > getLocalIsoDate(currentDate)) return 'not-started';
  return 'current';
}

/** The state of the member of `transmitters` that is most likely to be on air. */
export function getCombinedLicenceState(
  transmitters: readonly Transmitter[],
  dates: LicenceDates,
): LicenceState {
  const states = transmitters.map((transmitter) => getLicenceState(transmitter, dates));
  return LICENCE_STATES.find((state) => states.includes(state)) ?? 'ended';
}
