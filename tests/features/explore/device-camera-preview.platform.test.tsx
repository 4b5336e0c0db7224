import { render, screen } from '@testing-library/react-native';

import { DeviceCameraPreview } from '@/features/explore/device-camera-preview';

/** Returns the props that reach the native view. */
function renderPreview(onError = jest.fn()) {
  render(<DeviceCameraPreview width={390} height={520} onError={onError} />);
  return screen.root.props;
}

test("requests the rear camera's 4:3 frame", () => {
  expect(renderPreview()).toMatchObject({
    facing: 'back',
    mode: 'picture',
    ratio: '4:3',
    style: { width: 390, height: 520 },
  });
});

test('does not scan for barcodes', () => {
  expect(renderPreview().barcodeScannerEnabled).toBe(false);
});

test('reports a camera that cannot start', () => {
  const onError = jest.fn();
  renderPreview(onError).onMountError({ nativeEvent: { message: 'Camera could not be started' } });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('ignores a reset from which the camera recovers', () => {
  const onError = jest.fn();
  renderPreview(onError).onMountError({ nativeEvent: { message: 'Camera session was reset' } });
  expect(onError).not.toHaveBeenCalled();
});
