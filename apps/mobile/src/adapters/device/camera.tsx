import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { CameraAdapter, CameraViewProps } from '../types';
import { createPermissionAdapter } from './permissions';

function DeviceCameraView({ ref, onReady }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called without a mounted camera');
      return (await cameraRef.current.takePictureAsync({ quality: 0.8 })).uri;
    },
  }));
  return <CameraView ref={cameraRef} onCameraReady={onReady} style={{ flex: 1 }} />;
}

export const camera: CameraAdapter = {
  ...createPermissionAdapter(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  CameraView: DeviceCameraView,
};
