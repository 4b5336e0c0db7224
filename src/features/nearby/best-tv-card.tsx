import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveArrow } from './live-arrow';
import { describeTvArea, listTvAdvice, SATELLITE_ADVICE } from './tv-advice';
import { TvChoicesSheet } from './tv-choices-sheet';
import { createAntennaSetup } from '../../domain/antenna-setup';
import { formatBearing, formatCount, formatDistance, joinDetails } from '../../domain/format';
import type { Position } from '../../domain/location';
import type { TvRecommendation } from '../../domain/tv-recommendation';
import { LicenceWarning, useLicenceWarning } from '../sites/licence-warning';
import { GradeFooter } from '../sites/signal-grade-label';
import { describeOffset, summariseSetup } from '../sites/site-labels';
import { openArrow } from '../sites/site-routes';
import { Button } from '../ui/button';
import { Card, Divider } from '../ui/card';
import { Hint } from '../ui/hint';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { BRAND_THEME, ThemeContext } from '../ui/theme';
import { Touchable } from '../ui/touchable';

interface FirstChoiceProps {
  recommendation: TvRecommendation;
  position: Position;
  isNearestSite: boolean;
}

function FirstChoice({ recommendation, position, isNearestSite }: FirstChoiceProps): ReactNode {
  const { site, distanceKm, bearingDeg, transmitters } = recommendation;
  const caption = joinDetails(isNearestSite && 'Nearest site', 'Best for TV');
  const setupSummary = summariseSetup(createAntennaSetup(transmitters, site.id));
  const description = `${caption}: ${site.name}, ${describeOffset(position, site)}, ${setupSummary}`;
  const licenceWarning = useLicenceWarning(transmitters);
  return (
    <Touchable
      label={joinDetails(description, licenceWarning)}
      onPress={() => openArrow(site.id, 'DTV')}
      style={styles.firstChoice}
    >
      <LiveArrow position={position} destination={site} size={48} />
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {joinDetails(caption, describeTvArea(recommendation))}
        </Text>
        <Text variant="title">{site.name}</Text>
        <Text variant="detail" color="textSecondary">
          {joinDetails(formatDistance(distanceKm), formatBearing(bearingDeg), setupSummary)}
        </Text>
        <LicenceWarning transmitters={transmitters} />
      </View>
    </Touchable>
  );
}

interface BestTvCardProps {
  recommendations: readonly TvRecommendation[];
  position: Position;
  /** Adds the nearest card's label, which this card then replaces. */
  isNearestSite: boolean;
}

export function BestTvCard({
  recommendations,
  position,
  isNearestSite,
}: BestTvCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstChoice, ...otherChoices] = recommendations;
  if (!firstChoice) {
    return (
      <ThemeContext value={BRAND_THEME}>
        <Notice
          graphic={<Icon icon={SatelliteDish} size={36} color="accent" />}
          title="No TV transmitter in range"
          message={SATELLITE_ADVICE}
        />
      </ThemeContext>
    );
  }
  return (
    <>
      <ThemeContext value={BRAND_THEME}>
        <Card>
          <FirstChoice
            recommendation={firstChoice}
            position={position}
            isNearestSite={isNearestSite}
          />
          {listTvAdvice(recommendations).map((advice) => (
            <Hint key={advice} color="warning" style={styles.advice}>
              {advice}
            </Hint>
          ))}
          <Divider />
          <GradeFooter signalGrade={firstChoice.signalGrade}>
            {otherChoices.length > 0 && (
              <Button
                variant="link"
                label={formatCount(otherChoices.length, 'other choice')}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
          </GradeFooter>
        </Card>
      </ThemeContext>
      {isSheetOpen && (
        <TvChoicesSheet
          recommendations={recommendations}
          position={position}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  firstChoice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1 },
  advice: { paddingHorizontal: 16, paddingBottom: 12 },
});
