import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DistanceRow } from './distance-row';
import { LicenceWarning, useLicenceWarning } from './licence-warning';
import { SignalGradeLabel } from './signal-grade-label';
import { describeOffset, getTransmitterName, summariseSetup } from './site-labels';
import { createAntennaSetup } from '../../domain/antenna-setup';
import { joinDetails } from '../../domain/format';
import type { Coordinates } from '../../domain/geodesy';
import type { TvRecommendation } from '../../domain/tv-recommendation';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface TvChoiceRowProps {
  recommendation: TvRecommendation;
  origin: Coordinates;
  onPress: () => void;
}

export function TvChoiceRow({ recommendation, origin, onPress }: TvChoiceRowProps): ReactNode {
  const { site, signalGrade, transmitters } = recommendation;
  const setup = createAntennaSetup(transmitters, site.id);
  const networks = setup.mainChannels
    .map((channel) => getTransmitterName(channel.strongestTransmitter))
    .join(', ');
  const description = `${site.name}, ${describeOffset(origin, site)}, ${signalGrade} estimate, ${networks}`;
  const licenceWarning = useLicenceWarning(transmitters);
  return (
    <Touchable
      label={joinDetails(description, licenceWarning)}
      onPress={onPress}
      style={styles.row}
    >
      <DistanceRow origin={origin} destination={site}>
        <Text variant="bodyStrong">{site.name}</Text>
        <Text variant="detail">{networks}</Text>
        <Text variant="detail" color="textSecondary">
          {summariseSetup(setup)}
        </Text>
        <LicenceWarning transmitters={transmitters} />
        <View style={styles.grade}>
          <SignalGradeLabel signalGrade={signalGrade} />
        </View>
      </DistanceRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 16, paddingVertical: 12 },
  grade: { paddingTop: 4 },
});
