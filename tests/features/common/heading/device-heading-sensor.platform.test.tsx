import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  IOSReferenceFrame,
  makeMutable,
  SensorType,
  useAnimatedSensor,
} from 'react-native-reanimated';

import { calculateMagneticHeadingDeg } from '@/domain/heading/attitude';
import { DeviceHeadingSensor } from '@/features/common/heading/device-heading-sensor';

import { vectors } from '../../../fixtures/attitude-vectors.json';

const NO_SAMPLE = { qx: 0, qy: 0, qz: 0, qw: 0 };
const NORTH_EAST_SAMPLE = vectors.find(({ id }) => id === 'topEdge_azimuth45_elevation0_roll0')[
  Platform.OS
];

function renderSensor(initialSample) {
  const sensor = makeMutable(initialSample);
  const attitude = makeMutable(null);
  useAnimatedSensor.mockReturnValue({ sensor });
  render(<DeviceHeadingSensor attitude={attitude} />);
  act(() => jest.advanceTimersByTime(50));
  return { sensor, attitude };
}

beforeEach(() => jest.useFakeTimers());

test('requests unadjusted rotation relative to magnetic north', () => {
  renderSensor(NO_SAMPLE);
  expect(useAnimatedSensor).toHaveBeenCalledWith(SensorType.ROTATION, {
    iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
    adjustToInterfaceOrientation: false,
  });
});

test("converts a sample with this platform's axes", () => {
  const { sensor, attitude } = renderSensor(NO_SAMPLE);
  sensor.set(NORTH_EAST_SAMPLE);
  act(() => jest.advanceTimersByTime(50));
  expect(calculateMagneticHeadingDeg(attitude.get(), 'forward')).toBeCloseTo(45, 2);
});

test('ignores the sample left by a previous mount', () => {
  expect(renderSensor(NORTH_EAST_SAMPLE).attitude.get()).toBeNull();
});
