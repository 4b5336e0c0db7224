import type { ReactNode } from 'react';

import { getCombinedLicenceState, type LicenceState } from '../../domain/licence-state';
import type { Transmitter } from '../../domain/site';
import { useDependencies } from '../dependencies/dependencies-context';
import { Text } from '../ui/text';

const LICENCE_WARNINGS: Record<LicenceState, string | null> = {
  current: null,
  'not-started': 'Licence not started',
  ended: 'Licence ended',
};

/** A short warning when none of `transmitters` has a current licence today, otherwise `null`. */
export function useLicenceWarning(transmitters: readonly Transmitter[]): string | null {
  const { clock } = useDependencies();
  return LICENCE_WARNINGS[getCombinedLicenceState(transmitters, clock.getCurrentDate())];
}

export function LicenceWarning({
  transmitters,
}: {
  transmitters: readonly Transmitter[];
}): ReactNode {
  const licenceWarning = useLicenceWarning(transmitters);
  if (licenceWarning === null) return null;
  return (
    <Text variant="caption" color="warning">
      {licenceWarning}
    </Text>
  );
}
