import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getAdapters, type CameraHandle } from '../../adapters';
import { spacing } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Column } from '../Stack';
import { FullScreenModal } from './FullScreenModal';

interface CameraModalProps {
  onCapture: (uri: string) => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps): ReactElement {
  const { CameraView } = getAdapters().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const capture = useMutation({
    mutationFn: (camera: CameraHandle) => camera.takePhoto(),
    onSuccess: (uri) => onCapture(uri),
  });
  return (
    <FullScreenModal label="Camera" onClose={onClose}>
      <CameraView ref={cameraRef} onReady={() => setIsReady(true)} />
      <Column style={styles.controls}>
        {capture.isError && (
          <Banner tone="error" message="The camera couldn’t take the photo. Try again." />
        )}
        <Button
          label="Take photo"
          icon="camera"
          disabled={!isReady}
          loading={capture.isPending}
          onPress={() => cameraRef.current && capture.mutate(cameraRef.current)}
        />
      </Column>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ controls: { padding: spacing.lg } });
