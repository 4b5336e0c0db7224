import { useLocalSearchParams } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CustomSiteActions } from './custom-site-actions';
import { NeighbouringMasts } from './neighbouring-masts';
import { TransmitterSections } from './transmitter-sections';
import { TvReceptionCard } from './tv-reception-card';
import { formatCoordinates } from '../../domain/format';
import { LocationNotice } from '../location/location-notice';
import { BearingReadout } from '../sites/bearing-readout';
import { FavouriteButton } from '../sites/favourite-button';
import { LicenceWarning } from '../sites/licence-warning';
import { MissingSiteScreen } from '../sites/missing-site-screen';
import { describeSiteArea } from '../sites/site-labels';
import { openArrow, showSiteOnMap } from '../sites/site-routes';
import { useSite } from '../sites/sites-provider';
import { SiteTitle } from '../sites/type-badges';
import { Button, ButtonRow } from '../ui/button';
import { RowCard } from '../ui/card';
import { StackHeader } from '../ui/headers';
import { ScrollScreen } from '../ui/screen';
import { Text } from '../ui/text';
import { ValueRow } from '../ui/value-row';

export function SiteDetailScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; type?: string }>();
  const site = useSite(params.id);
  if (!site) return <MissingSiteScreen />;
  const requestedType = site.types.find((type) => type === params.type);
  return (
    <ScrollScreen header={<StackHeader action={<FavouriteButton site={site} />} />}>
      <View accessible role="heading" style={styles.title}>
        <SiteTitle site={site} variant="largeTitle" />
        {site.officialName !== null && <Text color="textSecondary">{site.officialName}</Text>}
        <LicenceWarning transmitters={site.transmitters} />
      </View>
      <LocationNotice />
      <BearingReadout destination={site} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={MapIcon}
          label="Show on map"
          onPress={() => showSiteOnMap(site.id)}
        />
        <Button
          icon={Navigation}
          label="Point to site"
          onPress={() => openArrow(site.id, requestedType)}
        />
      </ButtonRow>
      {site.source === 'custom' && <CustomSiteActions site={site} />}
      <RowCard>
        {site.source === 'official' && <ValueRow label="Serves" value={describeSiteArea(site)} />}
        <ValueRow label="Coordinates" value={formatCoordinates(site)} />
      </RowCard>
      <TvReceptionCard site={site} />
      <TransmitterSections site={site} firstType={requestedType} />
      <NeighbouringMasts site={site} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ title: { gap: 4 } });
