import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, PermissionStatus } from 'expo-camera';
import { createRef } from 'react';
import type { CameraHandle } from '../types';
import { camera } from './camera';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function renderCamera() {
  const ref = createRef<CameraHandle>();
  const onReady = jest.fn();
  render(<camera.CameraView ref={ref} onReady={onReady} />);
  return { handle: ref.current!, onReady };
}

function buildPermission(status: PermissionStatus, canAskAgain: boolean) {
  return { status, canAskAgain, granted: status === 'granted', expires: 'never' as const };
}

test('reports a permanent refusal as blocked', async () => {
  jest
    .mocked(Camera.getCameraPermissionsAsync)
    .mockResolvedValue(buildPermission(PermissionStatus.DENIED, false));
  expect(await camera.getPermission()).toBe('blocked');
});

test('reports the answer to the prompt', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue(buildPermission(PermissionStatus.GRANTED, true));
  expect(await camera.requestPermission()).toBe('granted');
});

test('reports when the camera is ready', () => {
  const { onReady } = renderCamera();
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  expect(onReady).toHaveBeenCalled();
});

test('resolves to the file of a photo', async () => {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///photo.jpg', width: 4000, height: 3000, format: 'jpg' });
  expect(await renderCamera().handle.takePhoto()).toBe('file:///photo.jpg');
});

test('rejects a photo after the camera has closed', async () => {
  const { handle } = renderCamera();
  screen.unmount();
  await expect(handle.takePhoto()).rejects.toThrow('without a mounted camera');
});
