import { renderAsync, screen } from '@testing-library/react-native';
import { Scanner } from '@turnout/mobile/src/native/scanner/Scanner';
import { Camera, getDefaultCamera } from './support/camera';
import { nativeModules } from './support/native-modules';

async function renderScanner(cameraPositions: string[]) {
  getDefaultCamera.mockImplementation(position =>
    cameraPositions.includes(position) ? { position } : undefined,
  );
  const props = { onCode: jest.fn(), onUnavailable: jest.fn() };
  await renderAsync(<Scanner {...props} />);
  return props;
}

const getCameraProps = () => screen.UNSAFE_getByType(Camera).props;

test('reports a scanned code', async () => {
  const { onCode } = await renderScanner(['back']);
  getCameraProps().outputs[0].scan('turnout://join/ABC234');
  expect(onCode).toHaveBeenCalledWith('turnout://join/ABC234');
});

test('ignores a code with no text', async () => {
  const { onCode } = await renderScanner(['back']);
  getCameraProps().outputs[0].scan(undefined);
  expect(onCode).not.toHaveBeenCalled();
});

test('falls back to the front camera', async () => {
  await renderScanner(['front']);
  expect(getCameraProps().device).toEqual({ position: 'front' });
});

test('reports a device with no camera', async () => {
  const { onUnavailable } = await renderScanner([]);
  expect(onUnavailable).toHaveBeenCalledWith('no_camera');
});

test('reports a blocked camera permission', async () => {
  nativeModules.RNPermissions.request.mockResolvedValue('blocked');
  const { onUnavailable } = await renderScanner(['back']);
  expect(onUnavailable).toHaveBeenCalledWith('denied');
});
