import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { errorMessages } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { getFirstName } from '../../lib/names';
import { radii } from '../../theme';
import {
  Banner,
  BottomSheet,
  Button,
  FieldError,
  HeroCard,
  IconButton,
  PHOTO_TILE_SIZE,
  PhotoPicker,
  Row,
  SectionLabel,
} from '../../ui';
import { Figure } from './Figure';
import { isCashJob } from './job';

interface CompleteJobSheetProps {
  job: Schemas['Booking'];
  visible: boolean;
  onClose: () => void;
  /** The photo stays local, so that a job can be completed without a connection. */
  onComplete: (proofPhotoUri: string | undefined) => void;
}

export function CompleteJobSheet({
  job,
  visible,
  onClose,
  onComplete,
}: CompleteJobSheetProps): ReactElement {
  const [photoUri, setPhotoUri] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isPhotoRequired = job.service === 'contactless';
  const isPhotoMissing = isPhotoRequired && photoUri === undefined;
  const isCash = isCashJob(job);

  const submit = (): void => (isPhotoMissing ? setIsSubmitted(true) : onComplete(photoUri));

  return (
    <BottomSheet
      visible={visible}
      title="Complete this job"
      onClose={onClose}
      footer={
        <Button label={isCash ? 'Cash received, complete job' : 'Complete job'} onPress={submit} />
      }
    >
      {isCash ? (
        <HeroCard>
          <Figure
            isPrimary
            label={`Cash to collect from ${getFirstName(job.customer.name)}`}
            value={formatAmount(job.totalGhs)}
          />
        </HeroCard>
      ) : (
        <Banner tone="success" message="This job is paid for. Collect nothing." />
      )}
      <SectionLabel>{isPhotoRequired ? 'Proof photo' : 'Proof photo (optional)'}</SectionLabel>
      <PhotoPicker onPick={setPhotoUri} hideSources={photoUri !== undefined}>
        {photoUri ? (
          <Row gap="none">
            <Image source={photoUri} accessibilityLabel="Proof photo" style={styles.photo} />
            <IconButton
              variant="plain"
              icon="trash-outline"
              label="Remove proof photo"
              onPress={() => setPhotoUri(undefined)}
            />
          </Row>
        ) : null}
      </PhotoPicker>
      <FieldError
        message={isSubmitted && isPhotoMissing ? errorMessages.proof_photo_required : undefined}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, borderRadius: radii.control },
});
