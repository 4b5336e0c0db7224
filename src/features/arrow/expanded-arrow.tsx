import { usePreventRemove } from 'expo-router/react-navigation';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Dial } from './dial';
import { GuidanceHeadline } from './guidance-headline';
import { OnTargetSwitch } from './on-target-switch';
import type { Guidance } from './use-guidance';
import { useWakeLock } from './use-wake-lock';
import { formatDistance, joinDetails } from '../../domain/format';
import { ArrowGlyph, BearingRotation } from '../heading/bearing-arrow';
import { CalibrationNotice } from '../heading/calibration-notice';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { SCREEN_PADDING } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const WAKE_LOCK_TIMEOUT_MS = 2 * 60_000;

interface ExpandedArrowProps {
  guidance: Guidance;
  isOnTarget: SharedValue<boolean>;
  onCollapse: () => void;
}

export function ExpandedArrow({ guidance, isOnTarget, onCollapse }: ExpandedArrowProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * SCREEN_PADDING, height / 2);
  const restartWakeLock = useWakeLock(WAKE_LOCK_TIMEOUT_MS);
  // Android back and the iOS back gesture collapse the arrow rather than leave the screen.
  usePreventRemove(true, onCollapse);
  const distanceText = guidance.mode === 'no-position' ? null : formatDistance(guidance.distanceKm);

  return (
    <Screen>
      <IconButton
        icon={Minimize2}
        label="Exit full screen"
        onPress={onCollapse}
        style={styles.collapseButton}
      />
      <Touchable
        label={joinDetails(distanceText, 'Keep the screen on')}
        onPress={restartWakeLock}
        style={styles.content}
      >
        <GuidanceHeadline guidance={guidance} isOnTarget={isOnTarget} isTurnTextHidden />
        {guidance.mode === 'live' ? (
          <BearingRotation
            testID="guidance-arrow"
            bearingDeg={guidance.bearingDeg}
            style={[styles.arrow, { width: size, height: size }]}
          >
            <OnTargetSwitch
              isOnTarget={isOnTarget}
              offTargetContent={<ArrowGlyph size={size} color="accent" />}
              onTargetContent={<ArrowGlyph size={size} color="success" />}
            />
          </BearingRotation>
        ) : (
          <Dial guidance={guidance} isOnTarget={isOnTarget} />
        )}
        {distanceText !== null && (
          <Text variant="display" isCentred>
            {distanceText}
          </Text>
        )}
        <CalibrationNotice />
      </Touchable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  collapseButton: { alignSelf: 'flex-end', margin: 4 },
  content: {
    flex: 1,
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 32,
    overflow: 'hidden',
  },
  arrow: { alignSelf: 'center' },
});
