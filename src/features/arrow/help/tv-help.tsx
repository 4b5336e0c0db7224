import Cable from 'lucide-react-native/icons/cable';
import House from 'lucide-react-native/icons/house';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import type { ReactNode } from 'react';

import { isInAustralianTerritory } from '@/domain/geo/australia-bounds';
import type { Origin } from '@/domain/geo/origin';
import { createAntennaSetup, type AntennaSetup } from '@/domain/reception/antenna-setup';
import { listMissingNetworks } from '@/domain/reception/tv-networks';
import type { IndexedSite } from '@/domain/sites/site-index';
import { formatTuning } from '@/features/common/antenna-setup/setup-text';
import { NetworkTicks } from '@/features/common/reception/network-ticks';
import { getTvAreaName } from '@/features/common/reception/tv-advice';
import { useTvReception } from '@/features/common/reception/use-tv-reception';
import { useTvRecommendations } from '@/features/common/reception/use-tv-recommendations';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Section } from '@/features/common/ui/layout/section';

import { listOtherTvChoices } from '../other-tv-choices';
import { CheckList, type Check } from './check-list';
import { ChoiceCard } from './choice-card';
import { describeSetupChange } from './help-text';

const EQUIPMENT_CHECKS: Check[] = [
  { icon: PlugZap, title: 'Switch on the booster', message: 'Most caravan antennas need power.' },
  { icon: Cable, title: 'Check the cable', message: 'Look for a loose or corroded plug.' },
];

const INTERFERENCE_CHECKS: Check[] = [
  {
    icon: House,
    title: 'Look at the neighbours’ antennas',
    message: 'If they’re higher, or all point another way, copy them. They show what works here.',
  },
  {
    icon: RadioTower,
    title: 'Look for a mobile tower',
    message: 'One close by can overload a booster. Turn the booster down, or fit a 4G/5G filter.',
  },
  {
    icon: ThermometerSun,
    title: 'Wait out hot or humid weather',
    message: 'It can carry in distant signals that drown out yours. Leave the antenna as it is.',
  },
];

/** Names a channel that the advised mounting receives. */
function createRescanCheck({ mainChannels, mismatchedChannels }: AntennaSetup): Check {
  const channel = mainChannels.find((mainChannel) => !mismatchedChannels.includes(mainChannel));
  const tuning = channel ? formatTuning(channel.strongestTransmitter) : 'a channel';
  return {
    icon: RefreshCw,
    title: 'Rescan the TV',
    message: `Or tune ${tuning} by hand, and turn the antenna slowly while you watch the TV’s signal meter.`,
  };
}

export function TvHelp({ site, origin }: { site: IndexedSite; origin: Origin | null }): ReactNode {
  const setup = createAntennaSetup(useTvReception(site, origin)?.transmitters ?? [], site.id);
  const recommendations = useTvRecommendations(origin);
  const otherChoices = listOtherTvChoices(recommendations, site.id, origin);
  return (
    <>
      <CheckList
        title="Check these first"
        checks={[createRescanCheck(setup), ...EQUIPMENT_CHECKS]}
      />
      {origin && otherChoices.length > 0 && (
        <Section title="Then try another transmitter">
          {otherChoices.map(({ recommendation, number }) => {
            const { transmitters } = recommendation;
            const areaName = getTvAreaName(recommendation);
            const otherSetup = createAntennaSetup(transmitters, recommendation.site.id);
            return (
              <ChoiceCard
                key={recommendation.site.id}
                site={recommendation.site}
                type="DTV"
                number={number}
                origin={origin}
                currentSite={site}
                detail={areaName && `Serves ${areaName}`}
                signalGrade={recommendation.signalGrade}
                signalPath={recommendation.signalPath}
                setupChange={describeSetupChange(setup, otherSetup)}
              >
                {listMissingNetworks(transmitters).length > 0 && (
                  <NetworkTicks transmitters={transmitters} />
                )}
              </ChoiceCard>
            );
          })}
        </Section>
      )}
      {recommendations && otherChoices.length === 0 && (
        <Hint icon={RadioTower}>No other TV transmitter is likely to reach you here.</Hint>
      )}
      {isInAustralianTerritory(origin ?? site) && (
        <Hint icon={SatelliteDish}>
          If nothing works here, VAST satellite TV carries the free-to-air channels.
        </Hint>
      )}
      <CheckList title="If the picture breaks up" checks={INTERFERENCE_CHECKS} />
    </>
  );
}
