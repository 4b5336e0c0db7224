import { createContext, use, type ReactNode } from 'react';

import { getCombinedLicenceState, type LicenceState } from '@/domain/sites/licence-state';
import type { Transmitter } from '@/domain/sites/site';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useSitesStore } from '@/features/common/sites-store/sites-provider';
import { Text } from '@/features/common/ui/text';

const LICENCE_WARNINGS: Record<LicenceState, string | null> = {
  current: null,
  'possibly-renewed': 'Licence date passed. May have been renewed',
  'not-started': 'Licence not started',
  ended: 'Licence ended',
};

/** A warning that the screen shows for a whole site, and that its parts therefore omit. */
export const SiteLicenceWarningContext = createContext<string | null>(null);

/** A short warning when none of `transmitters` has a current licence today, otherwise `null`. */
export function useLicenceWarning(transmitters: readonly Transmitter[]): string | null {
  const { clock } = useDependencies();
  const publishedAt = useSitesStore((state) => state.datasetMeta?.publishedAt ?? '');
  const siteWarning = use(SiteLicenceWarningContext);
  const dates = { publishedAt, currentDate: clock.getCurrentDate() };
  const warning = LICENCE_WARNINGS[getCombinedLicenceState(transmitters, dates)];
  return warning === siteWarning ? null : warning;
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
