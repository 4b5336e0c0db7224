import { usePreventRemove } from 'expo-router/react-navigation';
import Check from 'lucide-react-native/icons/check';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Coordinates } from '@/domain/geo/geodesy';
import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { ArrowGlyph, BearingRotation } from '@/features/common/heading/bearing-arrow';
import { formatOffset } from '@/features/common/sites/site-labels';
import { IconButton } from '@/features/common/ui/controls/icon-button';
import { Icon } from '@/features/common/ui/icon';
import { Screen, ScrollContent } from '@/features/common/ui/layout/screen';
import { Text } from '@/features/common/ui/text';

import { BearingSummary } from './bearing-summary';
import { AlignmentMark } from './dial/alignment-mark';
import { GuidanceHeadline } from './guidance-headline';
import { GuidanceLine } from './guidance-line';
import { getArrowColor, hasArrow, type Guidance } from './use-guidance';

const ALIGNMENT_MARK_SIZE = 24;
/** When the text leaves less room than this, the screen scrolls. */
const MIN_ARROW_SIZE = 96;

/** The largest arrow that fits the space that the text leaves. */
function FittedArrow({ guidance }: { guidance: Guidance }): ReactNode {
  const [size, setSize] = useState(0);

  function measureArea({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.min(layout.width, layout.height - ALIGNMENT_MARK_SIZE));
  }

  return (
    <View onLayout={measureArea} style={styles.arrowArea}>
      <View style={styles.arrow}>
        <AlignmentMark size={ALIGNMENT_MARK_SIZE} />
        <BearingRotation testID="guidance-arrow" bearingDeg={guidance.bearingDeg}>
          <ArrowGlyph size={size} color={getArrowColor(guidance)} />
        </BearingRotation>
      </View>
    </View>
  );
}

interface ExpandedArrowProps {
  guidance: Guidance;
  origin: Origin | null;
  destination: Coordinates;
  onCollapse: () => void;
}

export function ExpandedArrow({
  guidance,
  origin,
  destination,
  onCollapse,
}: ExpandedArrowProps): ReactNode {
  // Android back and the iOS back gesture collapse the arrow rather than leave the screen.
  usePreventRemove(true, onCollapse);

  return (
    <Screen>
      <IconButton
        icon={Minimize2}
        label="Exit full screen"
        onPress={onCollapse}
        style={styles.collapseButton}
      />
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View>
          <GuidanceHeadline guidance={guidance} isTurnTextHidden />
          <GuidanceLine guidance={guidance} isHintHidden />
        </View>
        {origin && !hasArrow(guidance) && (
          <BearingSummary origin={origin} destination={destination} />
        )}
        {origin && hasArrow(guidance) && (
          <>
            <FittedArrow guidance={guidance} />
            <View style={styles.distance}>
              {guidance.isOnTarget && (
                <View accessible role="img" aria-label="On target">
                  <Icon icon={Check} size={48} color="success" />
                </View>
              )}
              <Text variant={guidance.problem ? 'largeTitle' : 'display'} isCentred>
                {formatOffset(origin, destination).distance}
              </Text>
            </View>
          </>
        )}
        {isChosenOrigin(origin) && (
          <Text color="textSecondary" isCentred>
            from {origin.name}
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  collapseButton: { alignSelf: 'flex-end', margin: 4 },
  content: { flexGrow: 1, justifyContent: 'center' },
  arrowArea: { flexGrow: 1, minHeight: MIN_ARROW_SIZE + ALIGNMENT_MARK_SIZE, overflow: 'hidden' },
  // Absolute, so that the arrow's size does not affect the measured area.
  arrow: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  distance: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
