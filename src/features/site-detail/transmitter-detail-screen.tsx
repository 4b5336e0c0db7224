import { useLocalSearchParams } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listLicenceFields, listSignalFields, type TransmitterField } from './transmitter-fields';
import { formatFrequency } from '../../domain/format';
import { LicenceWarning } from '../sites/licence-warning';
import { MissingSiteScreen } from '../sites/missing-site-screen';
import { getTransmitterName } from '../sites/site-labels';
import { openArrow } from '../sites/site-routes';
import { useSite } from '../sites/sites-provider';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { StackHeader } from '../ui/headers';
import { Hint } from '../ui/hint';
import { ScrollScreen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { ValueRow } from '../ui/value-row';

function FieldSection({ title, fields }: { title: string; fields: TransmitterField[] }): ReactNode {
  return (
    <Section title={title}>
      <RowCard>
        {fields.map((field) => (
          <ValueRow key={field.label} {...field} />
        ))}
      </RowCard>
    </Section>
  );
}

export function TransmitterDetailScreen(): ReactNode {
  const { id, siteId } = useLocalSearchParams<{ id: string; siteId?: string }>();
  const site = useSite(siteId);
  const transmitter = site?.transmitters.find((candidate) => candidate.id === id);
  if (!site || !transmitter) return <MissingSiteScreen />;
  return (
    <ScrollScreen header={<StackHeader />}>
      <View>
        <Text role="heading" variant="largeTitle">
          {getTransmitterName(transmitter)}
        </Text>
        <Text color="textSecondary">
          {formatFrequency(transmitter)} from {site.name}
        </Text>
        <LicenceWarning transmitters={[transmitter]} />
      </View>
      <Button
        icon={Navigation}
        label="Point to site"
        onPress={() => openArrow(site.id, transmitter.type)}
      />
      <FieldSection title="Signal" fields={listSignalFields(transmitter)} />
      {site.source === 'official' && (
        <>
          <FieldSection title="Licence" fields={listLicenceFields(transmitter)} />
          <Hint>A licence does not prove that a service is on air.</Hint>
        </>
      )}
    </ScrollScreen>
  );
}
