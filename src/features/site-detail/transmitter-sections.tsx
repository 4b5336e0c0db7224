import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listNetworks, TV_NETWORKS } from '@/domain/reception/tv-networks';
import { isInBandLink } from '@/domain/reception/tv-signal';
import { describeLicencePurpose } from '@/domain/sites/regulator-codes';
import type { Transmitter, TransmitterType } from '@/domain/sites/site';
import { getTransmittersOfType, type IndexedSite } from '@/domain/sites/site-index';
import { openTransmitterDetail } from '@/features/common/routes/routes';
import { Badge } from '@/features/common/sites/badge';
import { LicenceWarning, useLicenceWarning } from '@/features/common/sites/licence-warning';
import {
  findServiceName,
  formatChannel,
  getTransmitterName,
  POLARISATION_LABELS,
} from '@/features/common/sites/site-labels';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { formatFrequency, formatPower, joinDetails } from '@/features/common/text/format';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Icon } from '@/features/common/ui/icon';
import { RowCard } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';
import { Text } from '@/features/common/ui/text';

const SELECTED_LABEL = 'Selected';

function describeTransmitter(transmitter: Transmitter): string {
  const { callSign, polarisation, powerWatts, licencePurpose, hoursOfOperation } = transmitter;
  const hasPublicName = findServiceName(transmitter) !== callSign;
  return joinDetails(
    isInBandLink(transmitter) && 'Relay link',
    formatChannel(transmitter),
    hasPublicName ? callSign : licencePurpose && describeLicencePurpose(licencePurpose),
    polarisation && POLARISATION_LABELS[polarisation],
    formatPower(powerWatts),
    hoursOfOperation,
  );
}

/** TV by network, and otherwise the lowest frequency first. */
function compareTransmitters(first: Transmitter, second: Transmitter): number {
  const getNetworkIndex = (transmitter: Transmitter): number => {
    const [network] = listNetworks([transmitter]);
    return network ? TV_NETWORKS.indexOf(network) : TV_NETWORKS.length;
  };
  return (
    getNetworkIndex(first) - getNetworkIndex(second) || first.frequencyValue - second.frequencyValue
  );
}

interface TransmitterRowProps {
  transmitter: Transmitter;
  isSelected: boolean;
}

function TransmitterRow({ transmitter, isSelected }: TransmitterRowProps): ReactNode {
  const licenceWarning = useLicenceWarning([transmitter]);
  const title = joinDetails(getTransmitterName(transmitter), formatFrequency(transmitter));
  const description = describeTransmitter(transmitter);
  return (
    <Touchable
      label={joinDetails(title, description, licenceWarning, isSelected && SELECTED_LABEL)}
      onPress={() => openTransmitterDetail(transmitter)}
      style={styles.row}
    >
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
            {title}
          </Text>
          {isSelected && <Badge label={SELECTED_LABEL} color="accent" />}
        </View>
        {description !== '' && (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        )}
        <LicenceWarning transmitters={[transmitter]} />
      </View>
      <Icon icon={ChevronRight} size={20} color="textSecondary" />
    </Touchable>
  );
}

interface TransmitterSectionsProps {
  site: IndexedSite;
  /** One of `site.types`, to list ahead of the others. */
  firstType: TransmitterType;
  selectedTransmitterId: string | undefined;
}

/** The site's transmitters by type. */
export function TransmitterSections({
  site,
  firstType,
  selectedTransmitterId,
}: TransmitterSectionsProps): ReactNode {
  return [...new Set([firstType, ...site.types])].map((type) => (
    <Section key={type} title={TYPE_LABELS[type]}>
      <RowCard>
        {getTransmittersOfType(site, type)
          .sort(compareTransmitters)
          .map((transmitter) => (
            <TransmitterRow
              key={transmitter.id}
              transmitter={transmitter}
              isSelected={transmitter.id === selectedTransmitterId}
            />
          ))}
      </RowCard>
    </Section>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
