import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/domain/geo/geodesy';
import { createAntennaSetup } from '@/domain/reception/antenna-setup';
import { listNetworks } from '@/domain/reception/tv-networks';
import type { TvRecommendation } from '@/domain/reception/tv-recommendation';
import { DistanceRow } from '@/features/common/sites/distance-row';
import { LicenceWarning, useLicenceWarning } from '@/features/common/sites/licence-warning';
import { describeOffset, summariseSetup } from '@/features/common/sites/site-labels';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Text } from '@/features/common/ui/text';

import { ChoiceNumber } from './choice-number';
import { SignalGradeLabel } from './signal-grade-label';
import { getTvAreaName } from './tv-advice';

interface TvChoiceRowProps {
  recommendation: TvRecommendation;
  /** The rank of `recommendation`, from 1. */
  number: number;
  origin: Coordinates;
  onPress: () => void;
}

export function TvChoiceRow({
  recommendation,
  number,
  origin,
  onPress,
}: TvChoiceRowProps): ReactNode {
  const { site, signalGrade, signalPath, transmitters } = recommendation;
  const licenceWarning = useLicenceWarning(transmitters);
  const areaName = getTvAreaName(recommendation);
  const area = areaName && `Serves ${areaName}`;
  const networks = listNetworks(transmitters).join(', ') || 'Networks not listed';
  const setup = summariseSetup(createAntennaSetup(transmitters, site.id));
  const labelParts = [
    site.name,
    `choice ${number}`,
    describeOffset(origin, site),
    signalGrade && `${signalGrade} estimate`,
    area,
    networks,
    setup,
    licenceWarning,
  ];
  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <ChoiceNumber number={number} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <DistanceRow origin={origin} destination={site}>
            <Text variant="bodyStrong">{site.name}</Text>
            <Text variant="detail" color="textSecondary">
              {area}
            </Text>
          </DistanceRow>
        </View>
        <Text variant="detail">{networks}</Text>
        <Text variant="detail">{setup}</Text>
        <LicenceWarning transmitters={transmitters} />
        {signalGrade && (
          <SignalGradeLabel signalGrade={signalGrade} obstruction={signalPath?.obstruction} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  details: { flex: 1, gap: 4 },
  heading: { flexDirection: 'row' },
});
