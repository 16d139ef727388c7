import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { uploadPhoto } from '../../api/media';
import { queryKeys } from '../../api/queryKeys';
import { colors, radii } from '../../theme';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { Column } from '../Stack';
import { FocusedFieldContext } from '../useFieldReveal';
import { Photo } from './Photo';
import { PHOTO_TILE_SIZE, PhotoPicker } from './PhotoPicker';

interface PhotoFieldProps {
  label: string;
  urls: string[];
  onChange: (urls: string[]) => void;
  maxCount?: number;
}

/** Uploads each photo as it is picked. A photo that fails stays on screen, with Retry. */
export function PhotoField({ label, urls, onChange, maxCount = 1 }: PhotoFieldProps): ReactElement {
  const upload = useMutation({
    mutationKey: queryKeys.photoUpload,
    mutationFn: uploadPhoto,
    onSuccess: (url) => onChange([...urls, url]),
  });
  const setFocusedField = useContext(FocusedFieldContext);
  const unsentUri = upload.isPending || upload.isError ? upload.variables : undefined;
  return (
    <Column>
      <PhotoPicker
        onPick={upload.mutate}
        hideSources={urls.length >= maxCount || unsentUri !== undefined}
      >
        {urls.map((url, index) => (
          <View key={url} style={styles.item}>
            <Photo url={url} label={`${label} ${index + 1}`} style={styles.photo} />
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={`Remove ${label} ${index + 1}`}
              onPress={() => onChange(urls.filter((other) => other !== url))}
            />
          </View>
        ))}
        {unsentUri ? (
          <View style={styles.item}>
            <Image
              source={unsentUri}
              accessibilityLabel="Unsent photo"
              style={[styles.photo, styles.unsent]}
            />
            {upload.isPending ? (
              <ActivityIndicator
                aria-label="Uploading photo"
                color={colors.accent}
                style={styles.spinner}
              />
            ) : (
              <IconButton
                variant="plain"
                icon="trash-outline"
                label="Remove unsent photo"
                onPress={upload.reset}
              />
            )}
          </View>
        ) : null}
      </PhotoPicker>
      {upload.isError && (
        <View ref={setFocusedField}>
          <Banner
            tone="error"
            message={`The photo wasn’t sent. ${getErrorMessage(upload.error)}`}
            action={{ label: 'Retry', onPress: () => upload.mutate(upload.variables) }}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  photo: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, borderRadius: radii.control },
  unsent: { opacity: 0.5 },
  spinner: { width: 48 },
});
