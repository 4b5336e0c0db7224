import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { formatBearing, formatDistance, joinDetails } from '../../domain/format';
import { calculateBearingDeg, calculateDistanceKm } from '../../domain/geodesy';
import type { IndexedSite } from '../../domain/site-index';
import { usePosition } from '../location/location-provider';
import { FavouriteButton } from '../sites/favourite-button';
import { LicenceWarning } from '../sites/licence-warning';
import { describeSiteArea } from '../sites/site-labels';
import { openArrow, openSiteDetail } from '../sites/site-routes';
import { SiteTitle } from '../sites/type-badges';
import { Button, ButtonRow } from '../ui/button';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

interface SiteCalloutProps {
  site: IndexedSite;
  onClose: () => void;
}

export function SiteCallout({ site, onClose }: SiteCalloutProps): ReactNode {
  const position = usePosition();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${site.name} selected`);
  }, [site.id, site.name]);

  const details = joinDetails(
    position && formatDistance(calculateDistanceKm(position, site)),
    position && formatBearing(calculateBearingDeg(position, site)),
    describeSiteArea(site),
  );
  return (
    <Card testID="site-callout" onAccessibilityEscape={onClose} style={styles.card}>
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.header}>
          <View style={styles.title}>
            <SiteTitle site={site} />
          </View>
          <FavouriteButton site={site} />
          <IconButton
            icon={X}
            size={20}
            color="textSecondary"
            label={`Close ${site.name}`}
            onPress={onClose}
          />
        </View>
        <View style={styles.details}>
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {details}
          </Text>
          <LicenceWarning transmitters={site.transmitters} />
        </View>
        <View style={styles.actions}>
          <ButtonRow>
            <Button variant="secondary" label="Details" onPress={() => openSiteDetail(site.id)} />
            <Button label="Point to site" onPress={() => openArrow(site.id)} />
          </ButtonRow>
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, paddingLeft: 16, paddingVertical: 12 },
  details: { marginTop: -12, paddingHorizontal: 16, pointerEvents: 'none' },
  actions: { padding: 12, paddingTop: 8 },
});
