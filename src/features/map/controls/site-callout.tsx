import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { createAntennaSetup } from '@/domain/reception/antenna-setup';
import { getTransmittersOfType, type IndexedSite } from '@/domain/sites/site-index';
import type { SiteTarget } from '@/domain/sites/site-target';
import { SignalGradeLabel } from '@/features/common/reception/signal-grade-label';
import { useTvReception } from '@/features/common/reception/use-tv-reception';
import { openArrow, openSiteDetail } from '@/features/common/routes/routes';
import { FavouriteButton } from '@/features/common/sites/favourite-button';
import { LicenceWarning } from '@/features/common/sites/licence-warning';
import {
  formatOffset,
  getTransmitterName,
  summariseSetup,
} from '@/features/common/sites/site-labels';
import { SiteTitle } from '@/features/common/sites/site-title';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { formatFrequency, joinDetails } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';
import { IconButton } from '@/features/common/ui/controls/icon-button';
import { useAnnouncement } from '@/features/common/ui/feedback/use-announcement';
import { Card } from '@/features/common/ui/layout/card';
import { Text } from '@/features/common/ui/text';

interface CalloutContent {
  site: IndexedSite;
  target: SiteTarget;
  origin: Origin | null;
}

/** "18.5 km from Halls Gap · 159° SSE" */
function describeOffsetFromOrigin(origin: Origin, site: IndexedSite): string {
  const { distance, bearing } = formatOffset(origin, site);
  return joinDetails(`${distance} from ${isChosenOrigin(origin) ? origin.name : 'you'}`, bearing);
}

/** The mounting for the selected type or station, and the grade if that is TV. */
function ReceptionSummary({ site, target, origin }: CalloutContent): ReactNode {
  // An edit or a data update may have removed `target.type` from the site.
  const type = site.types.find((siteType) => siteType === target.type) ?? site.types[0] ?? 'DTV';
  const siteTvReception = useTvReception(site, origin);
  const tvReception = type === 'DTV' ? siteTvReception : null;
  const station = site.transmitters.find(({ id }) => id === target.transmitterId);
  const transmitters =
    tvReception?.transmitters ?? (station ? [station] : getTransmittersOfType(site, type));
  const serviceName = station
    ? `${getTransmitterName(station)} ${formatFrequency(station)}`
    : `${TYPE_LABELS[type]} radio`;
  const mounting = summariseSetup(createAntennaSetup(transmitters, site.id));
  return (
    <View style={styles.reception}>
      <Text variant="label">
        {joinDetails(type !== 'DTV' && serviceName, type !== 'AM' && mounting)}
      </Text>
      {tvReception?.signalGrade && <SignalGradeLabel signalGrade={tvReception.signalGrade} />}
    </View>
  );
}

interface SiteCalloutProps extends CalloutContent {
  maxHeight: number;
  onClose: () => void;
}

/** When it does not fit, its text scrolls and its two buttons stay in view. */
export function SiteCallout({
  site,
  target,
  origin,
  maxHeight,
  onClose,
}: SiteCalloutProps): ReactNode {
  useAnnouncement(`${site.name} selected`);
  return (
    <Card
      testID="site-callout"
      onAccessibilityEscape={onClose}
      style={[styles.card, { maxHeight }]}
    >
      <ScrollView alwaysBounceVertical={false} persistentScrollbar>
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
          {origin && (
            <Text variant="detail" color="textSecondary">
              {describeOffsetFromOrigin(origin, site)}
            </Text>
          )}
          <ReceptionSummary site={site} target={target} origin={origin} />
          <LicenceWarning transmitters={site.transmitters} />
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label="Details"
          onPress={() => openSiteDetail(target)}
          style={styles.action}
        />
        <Button
          label="Point to site"
          onPress={() => openArrow(target)}
          style={[styles.action, styles.mainAction]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, paddingLeft: 16, paddingVertical: 12 },
  details: { gap: 4, marginTop: -10, paddingHorizontal: 16, pointerEvents: 'none' },
  reception: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  actions: { flexDirection: 'row', gap: 8, padding: 12 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
  mainAction: { flexShrink: 1 },
});
