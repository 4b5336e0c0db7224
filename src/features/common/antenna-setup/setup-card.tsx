import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Coordinates } from '@/domain/geo/geodesy';
import { useTvReception } from '@/features/common/reception/use-tv-reception';
import { Card } from '@/features/common/ui/layout/card';

import { RadioSetup, type RadioSetupProps } from './radio-setup';
import { TvSetup } from './tv-setup';

interface SetupCardProps extends RadioSetupProps {
  /** Decides which masts one TV antenna receives together. */
  origin: Coordinates | null;
}

/** How to mount an antenna for the `type` services of `site`, and what to tune to. */
export function SetupCard({
  site,
  type,
  transmitterId,
  origin,
  onSelectStation,
}: SetupCardProps): ReactNode {
  const tvReception = useTvReception(site, type === 'DTV' ? origin : null);
  return (
    <Card style={styles.card}>
      {type === 'DTV' && tvReception ? (
        <TvSetup
          siteId={site.id}
          transmitters={tvReception.transmitters}
          transmitterId={transmitterId}
        />
      ) : (
        <RadioSetup
          key={type}
          site={site}
          type={type}
          transmitterId={transmitterId}
          onSelectStation={onSelectStation}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, padding: 12 } });
