import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';

import type { Origin } from '@/domain/geo/origin';
import { isStationInRange } from '@/domain/reception/station-choices';
import { describeShortArea } from '@/domain/sites/regulator-codes';
import type { Transmitter } from '@/domain/sites/site';
import { createSiteTarget } from '@/domain/sites/site-target';
import { useStationChoices } from '@/features/common/reception/use-station-choices';
import { describeOffset, getTransmitterName } from '@/features/common/sites/site-labels';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { formatPower } from '@/features/common/text/format';

import { BrandPanel, PanelMessage, TerrainProgress } from './brand-panel';
import { openTarget } from './open-target';
import { SiteHeadline } from './site-headline';

/** As a radio shows it: "107.1 FM", "855 AM", "9A DAB+". */
function formatStationFrequency({ type, frequencyValue, channel }: Transmitter): string {
  const tuning = type === 'FM' ? frequencyValue.toFixed(1) : (channel ?? frequencyValue);
  return `${tuning} ${TYPE_LABELS[type]}`;
}

interface BestStationPanelProps {
  /** The transmitters of the station that a search matched. */
  transmitters: readonly Transmitter[];
  origin: Origin;
  radiusKm: number | null;
}

export function BestStationPanel({
  transmitters,
  origin,
  radiusKm,
}: BestStationPanelProps): ReactNode {
  const bestChoice = useStationChoices(transmitters, origin)?.[0];
  if (!bestChoice) {
    return (
      <BrandPanel>
        <TerrainProgress />
      </BrandPanel>
    );
  }
  const { site, transmitter } = bestChoice;
  if (!isStationInRange(bestChoice)) {
    return (
      <BrandPanel>
        <PanelMessage
          icon={RadioTower}
          title="No matching station in range"
          message={`The best match is at ${site.name}, ${describeOffset(origin, site)}. Some stations are listed only by call sign or frequency.`}
        />
      </BrandPanel>
    );
  }
  return (
    <BrandPanel>
      <SiteHeadline
        caption={`Best for ${getTransmitterName(transmitter)}`}
        area={
          transmitter.areaServed && `serves ${describeShortArea(site.name, transmitter.areaServed)}`
        }
        site={site}
        transmitters={[transmitter]}
        detail={formatPower(transmitter.powerWatts)}
        tuning={formatStationFrequency(transmitter)}
        origin={origin}
        radiusKm={radiusKm}
        onPress={() => openTarget(origin, createSiteTarget(site, [], transmitter))}
      />
    </BrandPanel>
  );
}
