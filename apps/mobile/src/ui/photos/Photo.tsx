import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getPhotoSource } from '../../api/media';
import { colors, radii } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FullScreenModal } from './FullScreenModal';

interface PhotoProps {
  url: string;
  label: string;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** The thumbnail of a private photo. A press opens the full photo. */
export function Photo({ url, label, style }: PhotoProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const sources = useMemo(
    () => ({ thumbnail: getPhotoSource(url, 'thumbnail'), full: getPhotoSource(url, 'full') }),
    [url],
  );
  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint="Opens the full photo"
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, style]}
      >
        <Icon name="image-outline" color={colors.outline} />
        <Image
          source={sources.thumbnail}
          recyclingKey={url}
          accessibilityLabel={label}
          accessible={false}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isViewerOpen && (
        <FullScreenModal label={label} onClose={() => setIsViewerOpen(false)}>
          <Image
            source={sources.full}
            accessibilityLabel={label}
            contentFit="contain"
            style={styles.full}
          />
        </FullScreenModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  full: { flex: 1 },
});
