import type { AntennaSetup, Mounting } from '@/domain/reception/antenna-setup';
import type { TransmitterType } from '@/domain/sites/site';

/** An antenna's beam is far wider than this. */
const MAX_NEGLIGIBLE_TURN_DEG = 5;

export function getHelpTitle(type: TransmitterType): string {
  return type === 'DTV' ? 'No picture?' : 'Poor reception?';
}

/** "Turn the antenna 131° to the left". An AM radio's antenna is inside it. */
export function describeAntennaTurn(turnDeg: number, type: TransmitterType): string {
  const device = type === 'AM' ? 'radio' : 'antenna';
  if (Math.abs(turnDeg) <= MAX_NEGLIGIBLE_TURN_DEG) return `Keep the ${device} facing the same way`;
  return `Turn the ${device} ${Math.abs(turnDeg)}° to the ${turnDeg < 0 ? 'left' : 'right'}`;
}

function describeRodChange(currentMounting: Mounting, nextMounting: Mounting): string {
  const isUnchanged = currentMounting === nextMounting;
  if (nextMounting === 'H') return isUnchanged ? 'Rods stay flat' : 'Lay the rods flat';
  if (nextMounting === 'V') return isUnchanged ? 'Rods stay upright' : 'Stand the rods upright';
  return nextMounting === 'M' ? 'Rods can be flat or upright' : 'Try the rods flat, then upright';
}

/** "Rods stay flat, but it needs a VHF antenna" */
export function describeSetupChange(currentSetup: AntennaSetup, nextSetup: AntennaSetup): string {
  const rodChange = describeRodChange(currentSetup.mounting, nextSetup.mounting);
  if (nextSetup.bands.every((band) => currentSetup.bands.includes(band))) return rodChange;
  const conjunction = currentSetup.mounting === nextSetup.mounting ? 'but' : 'and';
  return `${rodChange}, ${conjunction} it needs a ${nextSetup.bands.join(' + ')} antenna`;
}
