import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mountain from 'lucide-react-native/icons/mountain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import type { SignalPath } from '@/domain/reception/signal-path';
import type { SignalGrade } from '@/domain/reception/tv-signal';
import type { TransmitterType } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { SignalBars, SignalGradeLabel } from '@/features/common/reception/signal-grade-label';
import { TerrainProfile } from '@/features/common/reception/terrain-profile';
import { describeObstruction, GRADE_ADVICE } from '@/features/common/reception/tv-advice';
import { useSignalPath } from '@/features/common/reception/use-signal-path';
import { useTvReception } from '@/features/common/reception/use-tv-reception';
import { joinDetails } from '@/features/common/text/format';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { Icon } from '@/features/common/ui/icon';
import { Card } from '@/features/common/ui/layout/card';
import { ScrollContent } from '@/features/common/ui/layout/screen';
import { Text } from '@/features/common/ui/text';

interface SignalDetailsProps {
  signalGrade: SignalGrade | null;
  signalPath: SignalPath | null;
  siteName: string;
  originName?: string;
}

/** The grade and its advice or, for a service with no grade, the obstruction. */
function SignalDetails({ signalGrade, signalPath, ...names }: SignalDetailsProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = signalGrade ?? (signalPath && describeObstruction(signalPath.obstruction));
  const detail = signalGrade ? ` estimate · ${GRADE_ADVICE[signalGrade]}` : '';
  return (
    <>
      <Card>
        <Touchable
          label={joinDetails(title + detail, 'Show the signal path')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.row}
        >
          {signalGrade ? (
            <SignalBars signalGrade={signalGrade} />
          ) : (
            <Icon icon={Mountain} size={18} color="textSecondary" />
          )}
          <Text variant="labelStrong" style={styles.text}>
            {title}
            <Text variant="detail" color="textSecondary">
              {detail}
            </Text>
          </Text>
          <Icon icon={ChevronRight} size={16} color="textSecondary" />
        </Touchable>
      </Card>
      {isSheetOpen && (
        <Sheet title={`Signal from ${names.siteName}`} onClose={() => setIsSheetOpen(false)}>
          <ScrollContent>
            {signalGrade && (
              <Card style={styles.card}>
                <SignalGradeLabel signalGrade={signalGrade} />
                <Text>{GRADE_ADVICE[signalGrade]}</Text>
              </Card>
            )}
            {signalPath && (
              <Card style={styles.card}>
                <Text variant="bodyStrong">{describeObstruction(signalPath.obstruction)}</Text>
                <TerrainProfile signalPath={signalPath} size="full" {...names} />
              </Card>
            )}
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

interface SignalRowProps {
  site: IndexedSite;
  type: TransmitterType;
  origin: Origin;
}

/** The signal estimate, which opens the terrain profile. Empty with neither a grade nor a path. */
export function SignalRow({ site, type, origin }: SignalRowProps): ReactNode {
  const signalGrade = useTvReception(site, type === 'DTV' ? origin : null)?.signalGrade ?? null;
  const signalPath = useSignalPath(site, type, origin);
  if (signalGrade === null && signalPath === null) return null;
  return (
    <SignalDetails
      signalGrade={signalGrade}
      signalPath={signalPath}
      siteName={site.name}
      originName={isChosenOrigin(origin) ? origin.name : undefined}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 4,
  },
  text: { flex: 1, marginLeft: 8 },
  card: { gap: 8, padding: 16 },
});
