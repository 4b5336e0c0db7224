import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useIsScreenActive } from '@/features/common/dependencies/use-is-screen-active';
import { BRAND_GREEN, CARD_RADIUS } from '@/features/common/ui/theme';

import { CameraPrompt } from './camera-prompt';
import { fitFrame, type FrameSize } from './layout/frame-metrics';
import { useCameraAccess } from './use-camera-access';

interface CameraFrameProps {
  renderOverlay: (frame: FrameSize) => ReactNode;
}

/** The camera's uncropped picture with an overlay, or the reason why there is no picture. */
export function CameraFrame({ renderOverlay }: CameraFrameProps): ReactNode {
  const { CameraPreview } = useDependencies();
  const access = useCameraAccess();
  const isScreenActive = useIsScreenActive();
  const { width: screenWidth, height: screenHeight } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(screenHeight);
  const frame = fitFrame(screenWidth, availableHeight);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab has no height.
    if (layout.height > 0) setAvailableHeight(layout.height);
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View
        testID="camera-frame"
        style={[styles.frame, frame, frame.width < screenWidth && styles.inset]}
      >
        {access.status === 'granted' ? (
          <>
            {isScreenActive && <CameraPreview {...frame} onError={access.reportError} />}
            <View style={StyleSheet.absoluteFill}>{renderOverlay(frame)}</View>
          </>
        ) : (
          <CameraPrompt access={access} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { overflow: 'hidden', backgroundColor: BRAND_GREEN },
  inset: { borderRadius: CARD_RADIUS },
});
