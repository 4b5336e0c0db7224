import { useMemo } from 'react';

import { calculateDeclinationDeg } from '../../domain/declination';
import { useDependencies } from '../dependencies/dependencies-context';
import { usePosition } from '../location/location-provider';

/** Today's magnetic declination at the user's position, or `null` without a position. */
export function useDeclinationDeg(): number | null {
  const { clock } = useDependencies();
  const position = usePosition();
  return useMemo(
    () => (position ? calculateDeclinationDeg(position, clock.getCurrentDate()) : null),
    [position, clock],
  );
}
