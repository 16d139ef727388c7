import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getAdapters } from '../../adapters';
import { colors, radii, spacing } from '../../theme';
import { Banner } from '../Banner';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { usePermission } from '../usePermission';
import { CameraModal } from './CameraModal';

export const PHOTO_TILE_SIZE = 80;

function SourceTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} color={colors.textSecondary} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

interface PhotoPickerProps {
  /** Receives the photo's local URI. */
  onPick: (uri: string) => void;
  /** Tiles that precede Camera and Gallery. */
  children?: ReactNode;
  hideSources?: boolean;
}

/** Camera and Gallery tiles. Without the camera permission it offers the gallery only. */
export function PhotoPicker({ onPick, children, hideSources }: PhotoPickerProps): ReactElement {
  const { camera, photos, system } = getAdapters();
  const { permission, requestPermission } = usePermission(camera);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isCameraDenied = permission === 'denied' || permission === 'blocked';
  const gallery = useMutation({
    mutationFn: () => photos.pickFromGallery(),
    onSuccess: (uri) => {
      if (uri) onPick(uri);
    },
  });
  const openCamera = async (): Promise<void> =>
    setIsCameraOpen((await requestPermission()) === 'granted');

  return (
    <Column>
      <Row wrap>
        {children}
        {!hideSources && !isCameraDenied && (
          <SourceTile icon="camera-outline" label="Camera" onPress={openCamera} />
        )}
        {!hideSources && (
          <SourceTile icon="images-outline" label="Gallery" onPress={() => gallery.mutate()} />
        )}
      </Row>
      {!hideSources && isCameraDenied && (
        <Banner
          icon="camera"
          message="Camera access is off. Choose a photo from your gallery."
          action={
            permission === 'blocked'
              ? { label: 'Settings', onPress: system.openSettings }
              : { label: 'Allow', onPress: openCamera }
          }
        />
      )}
      {gallery.isError && (
        <Banner tone="error" message="We couldn’t open that photo. Choose another one." />
      )}
      {isCameraOpen && (
        <CameraModal
          onClose={() => setIsCameraOpen(false)}
          onCapture={(uri) => {
            setIsCameraOpen(false);
            onPick(uri);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    padding: spacing.sm,
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
