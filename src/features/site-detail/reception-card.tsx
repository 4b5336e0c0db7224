import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import type { TransmitterType } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { SignalGradeLabel } from '@/features/common/reception/signal-grade-label';
import { TerrainProfile } from '@/features/common/reception/terrain-profile';
import { describeObstruction, GRADE_ADVICE } from '@/features/common/reception/tv-advice';
import { useSignalPath } from '@/features/common/reception/use-signal-path';
import { useTvReception } from '@/features/common/reception/use-tv-reception';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { Card } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';
import { Text } from '@/features/common/ui/text';

interface ReceptionCardProps {
  site: IndexedSite;
  type: TransmitterType;
  origin: Origin;
}

/** The terrain profile and, for TV, the grade. Empty when there is neither. */
export function ReceptionCard({ site, type, origin }: ReceptionCardProps): ReactNode {
  const tvReception = useTvReception(site, origin);
  const signalPath = useSignalPath(site, type, origin);
  const signalGrade = type === 'DTV' ? tvReception?.signalGrade : null;
  if (!signalGrade && !signalPath) return null;
  const originName = isChosenOrigin(origin) ? origin.name : undefined;
  const originText = originName ? `at ${originName}` : 'where you are';
  return (
    <Section title={`${TYPE_LABELS[type]} signal ${originText}`}>
      <Card style={styles.card}>
        {signalGrade && (
          <View accessible style={styles.grade}>
            <SignalGradeLabel signalGrade={signalGrade} obstruction={signalPath?.obstruction} />
            <Text variant="detail" color="textSecondary">
              {GRADE_ADVICE[signalGrade]}
            </Text>
          </View>
        )}
        {!signalGrade && signalPath && (
          <Text variant="labelStrong">{describeObstruction(signalPath.obstruction)}</Text>
        )}
        {signalPath && (
          <TerrainProfile
            signalPath={signalPath}
            siteName={site.name}
            originName={originName}
            size="full"
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 16 }, grade: { gap: 4 } });
