import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPower } from './transmitter-fields';
import { formatFrequency, joinDetails } from '../../domain/format';
import { describeLicencePurpose } from '../../domain/regulator-codes';
import type { Transmitter, TransmitterType } from '../../domain/site';
import { getTransmittersOfType, type IndexedSite } from '../../domain/site-index';
import { isInBandLink } from '../../domain/tv-recommendation';
import { LicenceWarning, useLicenceWarning } from '../sites/licence-warning';
import { formatChannel, getTransmitterName, POLARISATION_LABELS } from '../sites/site-labels';
import { openTransmitterDetail } from '../sites/site-routes';
import { TYPE_LABELS } from '../sites/type-labels';
import { RowCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

function describeTransmitter(transmitter: Transmitter): string {
  const { polarisation, powerWatts, licencePurpose, tvNetwork, hoursOfOperation } = transmitter;
  return joinDetails(
    isInBandLink(transmitter) && 'Relay link',
    formatChannel(transmitter),
    tvNetwork === null && licencePurpose && describeLicencePurpose(licencePurpose),
    polarisation && POLARISATION_LABELS[polarisation],
    formatPower(powerWatts),
    hoursOfOperation,
  );
}

function TransmitterRow({ transmitter }: { transmitter: Transmitter }): ReactNode {
  const licenceWarning = useLicenceWarning([transmitter]);
  const title = joinDetails(getTransmitterName(transmitter), formatFrequency(transmitter));
  const description = describeTransmitter(transmitter);
  return (
    <Touchable
      label={joinDetails(title, description, licenceWarning)}
      onPress={() => openTransmitterDetail(transmitter)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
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
  firstType?: TransmitterType;
}

/** The site's transmitters by type, lowest frequency first. */
export function TransmitterSections({ site, firstType }: TransmitterSectionsProps): ReactNode {
  const types = firstType ? [...new Set([firstType, ...site.types])] : site.types;
  return types.map((type) => (
    <Section key={type} title={TYPE_LABELS[type]}>
      <RowCard>
        {getTransmittersOfType(site, type)
          .sort((first, second) => first.frequencyValue - second.frequencyValue)
          .map((transmitter) => (
            <TransmitterRow key={transmitter.id} transmitter={transmitter} />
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
});
