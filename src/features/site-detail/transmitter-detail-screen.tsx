import { useLocalSearchParams } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createSiteTarget } from '@/domain/sites/site-target';
import { openArrow } from '@/features/common/routes/routes';
import { LicenceWarning } from '@/features/common/sites/licence-warning';
import { MissingSiteScreen } from '@/features/common/sites/missing-site-screen';
import { getTransmitterName } from '@/features/common/sites/site-labels';
import { useSite } from '@/features/common/sites-store/sites-provider';
import { formatFrequency } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';
import { Hint } from '@/features/common/ui/feedback/hint';
import { RowCard } from '@/features/common/ui/layout/card';
import { StackHeader } from '@/features/common/ui/layout/headers';
import { ScrollScreen } from '@/features/common/ui/layout/screen';
import { Section } from '@/features/common/ui/layout/section';
import { ValueRow } from '@/features/common/ui/layout/value-row';
import { Text } from '@/features/common/ui/text';

import { listLicenceFields, listSignalFields, type TransmitterField } from './transmitter-fields';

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
    <ScrollScreen
      header={<StackHeader />}
      footer={
        <Button
          icon={Navigation}
          label="Point to site"
          onPress={() => openArrow(createSiteTarget(site, [], transmitter))}
        />
      }
    >
      <View>
        <Text role="heading" variant="largeTitle">
          {getTransmitterName(transmitter)}
        </Text>
        <Text color="textSecondary">
          {formatFrequency(transmitter)} from {site.name}
        </Text>
        <LicenceWarning transmitters={[transmitter]} />
      </View>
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
