import Antenna from 'lucide-react-native/icons/antenna';
import Mountain from 'lucide-react-native/icons/mountain';
import Redo from 'lucide-react-native/icons/redo';
import Undo from 'lucide-react-native/icons/undo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateBearingDeg, type Coordinates } from '@/domain/geo/geodesy';
import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { calculateTurnDeg } from '@/domain/heading/turn-instruction';
import type { SignalPath } from '@/domain/reception/signal-path';
import type { SignalGrade } from '@/domain/reception/tv-signal';
import { ChoiceNumber } from '@/features/common/reception/choice-number';
import { SignalGradeLabel } from '@/features/common/reception/signal-grade-label';
import { TerrainProfile } from '@/features/common/reception/terrain-profile';
import { describeObstruction } from '@/features/common/reception/tv-advice';
import { returnToArrow } from '@/features/common/routes/routes';
import { formatOffset } from '@/features/common/sites/site-labels';
import { joinDetails } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Card } from '@/features/common/ui/layout/card';
import { Text } from '@/features/common/ui/text';

import type { ArrowTarget } from '../use-arrow-target';
import { describeAntennaTurn } from './help-text';

interface ChoiceCardProps extends ArrowTarget {
  origin: Origin;
  /** Where the antenna is aimed now. */
  currentSite: Coordinates;
  /** The area served for TV, and the frequency for radio. */
  detail: string | null;
  signalPath: SignalPath | null;
  setupChange: string | null;
  number?: number;
  signalGrade?: SignalGrade | null;
  /** Rendered below the heading. */
  children?: ReactNode;
}

/** Another transmitter, and what to change to receive it. */
export function ChoiceCard({
  site,
  type,
  transmitterId,
  origin,
  currentSite,
  detail,
  signalPath,
  setupChange,
  number,
  signalGrade,
  children,
}: ChoiceCardProps): ReactNode {
  const { distance, bearing } = formatOffset(origin, site);
  const turnDeg = calculateTurnDeg(
    calculateBearingDeg(origin, currentSite),
    calculateBearingDeg(origin, site),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {number !== undefined && <ChoiceNumber number={number} />}
        <View style={styles.headingText}>
          <View style={styles.title}>
            <Text role="heading" variant="heading">
              {site.name}
            </Text>
            {signalGrade && <SignalGradeLabel signalGrade={signalGrade} />}
          </View>
          <Text variant="detail" color="textSecondary">
            {joinDetails(detail, distance, bearing)}
          </Text>
        </View>
      </View>
      {children}
      {signalPath && (
        <>
          <TerrainProfile
            signalPath={signalPath}
            siteName={site.name}
            originName={isChosenOrigin(origin) ? origin.name : undefined}
            size="medium"
          />
          <Hint icon={Mountain} color={signalPath.obstruction === 'none' ? 'success' : 'warning'}>
            {describeObstruction(signalPath.obstruction)}
          </Hint>
        </>
      )}
      <Hint icon={turnDeg < 0 ? Undo : Redo} color="text">
        {describeAntennaTurn(turnDeg, type)}
      </Hint>
      {setupChange !== null && (
        <Hint icon={Antenna} color="text">
          {setupChange}
        </Hint>
      )}
      <Button
        label={`Aim at ${site.name}`}
        onPress={() => returnToArrow({ siteId: site.id, type, transmitterId })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 16, paddingTop: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  headingText: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  button: { marginTop: 4 },
});
