import type { Transmitter } from './site';

export type LicenceState = 'current' | 'not-started' | 'ended';

/** The calendar date of `date` in the phone's time zone, as YYYY-MM-DD. */
function getLocalIsoDate(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

function getLicenceState(transmitter: Transmitter, currentDate: Date): LicenceState {
  const { status, startDate, expiryDate } = transmitter;
  if (status === 'expired' || status === 'cancelled') return 'ended';
  if (expiryDate !== null && expiryDate < getLocalIsoDate(currentDate)) return 'ended';
  if (startDate !== null && startDate > getLocalIsoDate(currentDate)) return 'not-started';
  return 'current';
}

/** `current` if any licence is current, and `ended` only if all of them have ended. */
export function getCombinedLicenceState(
  transmitters: readonly Transmitter[],
  currentDate: Date,
): LicenceState {
  const states = transmitters.map((transmitter) => getLicenceState(transmitter, currentDate));
  if (states.includes('current')) return 'current';
  return states.includes('not-started') ? 'not-started' : 'ended';
}
