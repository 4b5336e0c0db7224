import { Platform } from 'react-native';
import {
  IOSReferenceFrame,
  type SensorConfig,
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from 'react-native-reanimated';

import { calculateAttitude, type SensorPlatform } from '@/domain/heading/attitude';
import type { HeadingSensorProps } from '@/features/common/dependencies/heading-sensor-props';

const SENSOR_PLATFORM: SensorPlatform = Platform.OS === 'ios' ? 'ios' : 'android';

// `calculateAttitude` requires both options, and the app's portrait lock.
const SENSOR_CONFIG: Partial<SensorConfig> = {
  iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
  adjustToInterfaceOrientation: false,
};

export function DeviceHeadingSensor({ attitude }: HeadingSensorProps): null {
  const { sensor } = useAnimatedSensor(SensorType.ROTATION, SENSOR_CONFIG);

  useAnimatedReaction(
    () => sensor.get(),
    (sample, previousSample) => {
      // Reanimated reuses the shared value, so on mount it holds the previous mount's last sample.
      if (previousSample === null || sample === previousSample) return;
      attitude.set(calculateAttitude(sample, SENSOR_PLATFORM));
    },
  );

  return null;
}
