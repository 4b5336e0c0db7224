import { router, useLocalSearchParams } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TRANSMITTER_TYPES, TYPE_OPTIONS, type TransmitterType } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { SetupCard } from '@/features/common/antenna-setup/setup-card';
import { useOrigin } from '@/features/common/location/location-provider';
import { OriginNotice } from '@/features/common/location/origin-notice';
import { openArrow, showSiteOnMap } from '@/features/common/routes/routes';
import { FavouriteButton } from '@/features/common/sites/favourite-button';
import {
  LicenceWarning,
  SiteLicenceWarningContext,
  useLicenceWarning,
} from '@/features/common/sites/licence-warning';
import { MissingSiteScreen } from '@/features/common/sites/missing-site-screen';
import { describeSiteArea } from '@/features/common/sites/site-labels';
import { SiteTitle } from '@/features/common/sites/site-title';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { useSite } from '@/features/common/sites-store/sites-provider';
import { formatCoordinates } from '@/features/common/text/format';
import { Button, ButtonRow } from '@/features/common/ui/controls/button';
import { SegmentedControl } from '@/features/common/ui/controls/segmented-control';
import { RowCard } from '@/features/common/ui/layout/card';
import { StackHeader } from '@/features/common/ui/layout/headers';
import { ScrollScreen } from '@/features/common/ui/layout/screen';
import { useIsWindowNarrow } from '@/features/common/ui/layout/use-is-window-narrow';
import { ValueRow } from '@/features/common/ui/layout/value-row';
import { Text } from '@/features/common/ui/text';

import { CustomSiteActions } from './custom-site-actions';
import { NeighbouringSites } from './neighbouring-sites';
import { OffsetReadout } from './offset-readout';
import { ReceptionCard } from './reception-card';
import { TransmitterSections } from './transmitter-sections';

interface SiteDetailProps {
  site: IndexedSite;
  /** The user's type, which `site` may lack. */
  requestedType: TransmitterType | undefined;
  requestedTransmitterId: string | undefined;
}

function SiteDetail({ site, requestedType, requestedTransmitterId }: SiteDetailProps): ReactNode {
  const origin = useOrigin();
  const isWindowNarrow = useIsWindowNarrow();
  const licenceWarning = useLicenceWarning(site.transmitters);
  const types = TYPE_OPTIONS.filter((type) => site.types.includes(type));
  const selectedType = site.types.find((type) => type === requestedType) ?? site.types[0];
  const transmitterId = site.transmitters.find(
    ({ id, type }) => id === requestedTransmitterId && type === selectedType,
  )?.id;
  // A narrow footer has room for one button.
  const mapButton = (
    <Button
      variant="secondary"
      icon={MapIcon}
      label="Show on map"
      onPress={() => showSiteOnMap({ siteId: site.id, type: selectedType, transmitterId })}
    />
  );
  return (
    <ScrollScreen
      header={<StackHeader action={<FavouriteButton site={site} />} />}
      footer={
        <ButtonRow>
          {!isWindowNarrow && mapButton}
          <Button
            icon={Navigation}
            label="Point to site"
            onPress={() => openArrow({ siteId: site.id, type: selectedType, transmitterId })}
          />
        </ButtonRow>
      }
    >
      <View accessible role="heading" style={styles.title}>
        <SiteTitle site={site} variant="largeTitle" maxLineCount={0} />
        {site.officialName !== null && <Text color="textSecondary">{site.officialName}</Text>}
        <LicenceWarning transmitters={site.transmitters} />
      </View>
      <OriginNotice origin={origin} />
      {origin && <OffsetReadout origin={origin} destination={site} />}
      {isWindowNarrow && mapButton}
      {site.source === 'custom' && <CustomSiteActions site={site} />}
      {selectedType && (
        <SiteLicenceWarningContext value={licenceWarning}>
          {types.length > 1 && (
            <SegmentedControl
              label="Type"
              values={types}
              selectedValue={selectedType}
              formatValue={(type) => TYPE_LABELS[type]}
              onSelect={(type) => router.setParams({ type })}
            />
          )}
          <SetupCard
            site={site}
            type={selectedType}
            origin={origin}
            transmitterId={transmitterId}
            onSelectStation={(id) => router.setParams({ transmitterId: id })}
          />
          {origin && <ReceptionCard site={site} type={selectedType} origin={origin} />}
          <RowCard>
            {site.source === 'official' && (
              <ValueRow label="Serves" value={describeSiteArea(site)} />
            )}
            <ValueRow label="Coordinates" value={formatCoordinates(site)} />
          </RowCard>
          <TransmitterSections
            site={site}
            firstType={selectedType}
            selectedTransmitterId={transmitterId}
          />
        </SiteLicenceWarningContext>
      )}
      <NeighbouringSites site={site} origin={origin} type={requestedType} />
    </ScrollScreen>
  );
}

export function SiteDetailScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; type?: string; transmitterId?: string }>();
  const site = useSite(params.id);
  if (!site) return <MissingSiteScreen />;
  return (
    <SiteDetail
      site={site}
      requestedType={TRANSMITTER_TYPES.find((type) => type === params.type)}
      requestedTransmitterId={params.transmitterId}
    />
  );
}

const styles = StyleSheet.create({ title: { gap: 4 } });
