import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { TurnFeedback } from './turn-feedback';
import type { Guidance } from './use-guidance';
import { formatDirection } from '../../domain/format';
import { Text } from '../ui/text';
import { TEXT_VARIANTS } from '../ui/typography';

const STATIC_HEADLINES = {
  'no-position': 'No direction yet',
  'too-close': 'Too close to aim',
  'starting-compass': 'Finding north…',
  'unusable-pose': 'Hold the phone level',
};

interface GuidanceHeadlineProps {
  guidance: Guidance;
  isOnTarget: SharedValue<boolean>;
  isTurnTextHidden?: boolean;
}

export function GuidanceHeadline({
  guidance,
  isOnTarget,
  isTurnTextHidden,
}: GuidanceHeadlineProps): ReactNode {
  return (
    <View style={styles.headline}>
      {guidance.mode === 'live' ? (
        <TurnFeedback
          bearingDeg={guidance.bearingDeg}
          isOnTarget={isOnTarget}
          isTextHidden={isTurnTextHidden}
        />
      ) : (
        <Text variant="title" isCentred>
          {guidance.mode === 'no-compass'
            ? `Aim ${formatDirection(guidance.bearingDeg)}`
            : STATIC_HEADLINES[guidance.mode]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TEXT_VARIANTS.largeTitle.lineHeight,
  },
});
