import Antenna from 'lucide-react-native/icons/antenna';
import MoveUp from 'lucide-react-native/icons/move-up';
import Radio from 'lucide-react-native/icons/radio';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Origin } from '@/domain/geo/origin';
import { createAntennaSetup, findSelectedChannel } from '@/domain/reception/antenna-setup';
import { listSameStationTransmitters } from '@/domain/search/station-search';
import type { Transmitter, TransmitterType } from '@/domain/sites/site';
import { getTransmittersOfType, type IndexedSite } from '@/domain/sites/site-index';
import { ChannelTiles } from '@/features/common/antenna-setup/channel-list';
import { formatTuning } from '@/features/common/antenna-setup/setup-text';
import { useStationChoices } from '@/features/common/reception/use-station-choices';
import { getTransmitterName } from '@/features/common/sites/site-labels';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Card } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';

import { selectStation, type ArrowTarget } from '../use-arrow-target';
import { CheckList, type Check } from './check-list';
import { ChoiceCard } from './choice-card';
import { describeSetupChange } from './help-text';

type RadioType = Exclude<TransmitterType, 'DTV'>;

const MAX_CHOICE_COUNT = 3;

const ANTENNA_CHECK: Check = {
  icon: Antenna,
  title: 'Extend and raise the antenna',
  message: 'Outside, or by a window that faces the transmitter, is best.',
};

const NOISE_CHECK: Check = {
  icon: ZapOff,
  title: 'Switch off nearby electronics',
  message: 'Inverters, chargers and LED lights can drown out a station.',
};

const RADIO_CHECKS: Record<RadioType, Check[]> = {
  FM: [
    ANTENNA_CHECK,
    { icon: Radio, title: 'Switch to mono', message: 'Stereo needs a much stronger signal.' },
    NOISE_CHECK,
  ],
  DAB: [
    {
      icon: RefreshCw,
      title: 'Rescan the radio',
      message: 'It only lists the stations from its last scan.',
    },
    ANTENNA_CHECK,
    NOISE_CHECK,
  ],
  AM: [
    {
      icon: RotateCw,
      title: 'Turn the whole radio slowly',
      message: 'Its AM antenna is inside the case. The whip is only for FM.',
    },
    { icon: MoveUp, title: 'Take it outside', message: 'A van’s walls or a steel roof block AM.' },
    NOISE_CHECK,
  ],
};

interface OtherTransmittersProps {
  site: IndexedSite;
  station: Transmitter;
  origin: Origin;
}

function OtherTransmitters({ site, station, origin }: OtherTransmittersProps): ReactNode {
  const siteIndex = useSiteIndex();
  const choices = useStationChoices(listSameStationTransmitters(siteIndex, station), origin);
  if (choices === null) return null;
  const stationName = getTransmitterName(station);
  const otherChoices = choices
    .filter((choice) => choice.site.id !== site.id)
    .slice(0, MAX_CHOICE_COUNT);
  if (otherChoices.length === 0) {
    return (
      <Hint icon={RadioTower}>
        No other transmitter of this station is likely to reach you here.
      </Hint>
    );
  }
  return (
    <Section title={`Then try another transmitter for ${stationName}`}>
      {otherChoices.map(({ site: otherSite, transmitter, signalPath }) => (
        <ChoiceCard
          key={otherSite.id}
          site={otherSite}
          type={transmitter.type}
          transmitterId={transmitter.id}
          origin={origin}
          currentSite={site}
          detail={`Tune to ${formatTuning(transmitter)}`}
          signalPath={signalPath}
          setupChange={
            transmitter.type === 'AM'
              ? null
              : describeSetupChange(
                  createAntennaSetup([station]),
                  createAntennaSetup([transmitter]),
                )
          }
        />
      ))}
    </Section>
  );
}

interface RadioHelpProps extends ArrowTarget {
  type: RadioType;
  origin: Origin | null;
}

export function RadioHelp({ site, type, transmitterId, origin }: RadioHelpProps): ReactNode {
  const { channels } = createAntennaSetup(getTransmittersOfType(site, type));
  const station = findSelectedChannel(channels, transmitterId)?.strongestTransmitter;
  return (
    <>
      <CheckList title="Check these first" checks={RADIO_CHECKS[type]} />
      {origin && station && <OtherTransmitters site={site} station={station} origin={origin} />}
      {origin && !station && (
        <Section title="Then choose a station to see its other transmitters">
          <Card style={styles.stations}>
            <ChannelTiles channels={channels} onSelect={selectStation} />
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ stations: { padding: 12 } });
