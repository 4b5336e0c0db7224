import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { createAntennaSetup } from '@/domain/reception/antenna-setup';
import type { TvRecommendation } from '@/domain/reception/tv-recommendation';
import { NetworkTicks } from '@/features/common/reception/network-ticks';
import { SignalGradeLabel } from '@/features/common/reception/signal-grade-label';
import { TerrainProfile } from '@/features/common/reception/terrain-profile';
import { describeTvArea, listTvAdvice } from '@/features/common/reception/tv-advice';
import { TvChoicesSheet } from '@/features/common/reception/tv-choices-sheet';
import { useTvRecommendations } from '@/features/common/reception/use-tv-recommendations';
import { openBestTvArrow, openSiteDetail } from '@/features/common/routes/routes';
import { BEST_FOR_TV_LABEL, MOUNTING_LABELS } from '@/features/common/sites/site-labels';
import { formatCount } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Text } from '@/features/common/ui/text';

import { BrandPanel, PanelMessage, TerrainProgress } from './brand-panel';
import { openTarget } from './open-target';
import { SiteHeadline } from './site-headline';

// The height of a recommendation without advice. Every state of the panel has at least this height,
// so that the list does not move when the terrain has loaded.
const TEXT_HEIGHT = 102;
const NON_TEXT_HEIGHT = 90;

const OVERSEAS_ADVICE = 'Cooee covers Australia. Search for a town to measure from there.';

interface BestTvPanelProps {
  origin: Origin;
  radiusKm: number | null;
}

interface RecommendationPanelProps extends BestTvPanelProps {
  firstChoice: TvRecommendation;
  recommendations: readonly TvRecommendation[];
  minHeight: number;
}

/** It owns the sheet's state, so a sheet that closes with the last choice does not reopen. */
function RecommendationPanel({
  firstChoice,
  recommendations,
  origin,
  radiusKm,
  minHeight,
}: RecommendationPanelProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { site, transmitters, signalGrade, signalPath } = firstChoice;

  function openFirstChoice(): void {
    if (isChosenOrigin(origin)) openSiteDetail({ siteId: site.id, type: 'DTV' });
    else openBestTvArrow(site.id);
  }

  return (
    <>
      <BrandPanel style={{ minHeight }}>
        <SiteHeadline
          caption={BEST_FOR_TV_LABEL}
          area={describeTvArea(firstChoice)}
          site={site}
          transmitters={transmitters}
          detail={MOUNTING_LABELS[createAntennaSetup(transmitters, site.id).mounting]}
          origin={origin}
          radiusKm={radiusKm}
          onPress={openFirstChoice}
        />
        {signalPath && <TerrainProfile signalPath={signalPath} siteName={site.name} size="small" />}
        <View style={styles.gradeRow}>
          <View accessible style={styles.grade}>
            {signalGrade ? (
              <SignalGradeLabel signalGrade={signalGrade} obstruction={signalPath?.obstruction} />
            ) : (
              <Text variant="detail" color="textSecondary">
                Couldn’t check for hills, so there’s no signal estimate
              </Text>
            )}
          </View>
          {recommendations.length > 1 && (
            <Button
              variant="link"
              label={formatCount(recommendations.length - 1, 'other choice')}
              onPress={() => setIsSheetOpen(true)}
              style={styles.choicesLink}
            />
          )}
        </View>
        <NetworkTicks transmitters={transmitters} />
        {listTvAdvice(recommendations, origin).map((advice) => (
          <Hint key={advice} color="warning" style={styles.advice}>
            {advice}
          </Hint>
        ))}
      </BrandPanel>
      {isSheetOpen && (
        <TvChoicesSheet
          recommendations={recommendations}
          title="TV choices, best first"
          origin={origin}
          onSelect={(choice) => openTarget(origin, { siteId: choice.site.id, type: 'DTV' })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function BestTvPanel({ origin, radiusKm }: BestTvPanelProps): ReactNode {
  const recommendations = useTvRecommendations(origin);
  const minHeight = NON_TEXT_HEIGHT + TEXT_HEIGHT * useWindowDimensions().fontScale;
  if (!recommendations?.[0]) {
    return (
      <BrandPanel style={{ minHeight }}>
        {recommendations ? (
          <PanelMessage
            icon={SatelliteDish}
            title="No TV transmitter in range"
            message={listTvAdvice(recommendations, origin).join(' ') || OVERSEAS_ADVICE}
          />
        ) : (
          <TerrainProgress />
        )}
      </BrandPanel>
    );
  }
  return (
    <RecommendationPanel
      firstChoice={recommendations[0]}
      recommendations={recommendations}
      origin={origin}
      radiusKm={radiusKm}
      minHeight={minHeight}
    />
  );
}

const styles = StyleSheet.create({
  gradeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    minHeight: 28,
    zIndex: 1,
  },
  grade: { flexGrow: 1, flexBasis: 140 },
  // The touch target extends over the profile and the ticks, which have no action.
  choicesLink: { marginVertical: -10, paddingVertical: 10 },
  advice: { paddingTop: 4 },
});
