import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { getNow } from '../../lib/dates';
import type { ScreenProps } from '../../navigation/routes';
import { getFormService, updateDraft } from '../../stores/bookingDraft';
import { colors } from '../../theme';
import {
  Header,
  ListGroup,
  PhotoField,
  Screen,
  SectionLabel,
  showToast,
  SwitchRow,
  TextField,
  Vehicle,
} from '../../ui';
import { getVehicleKind, hasDropPoint, serviceLabels } from '../services';
import { useBookingPlan } from './bookingPlan';
import { descriptionFields, MAX_DESCRIPTION_LENGTH } from './description';
import { LocationRow } from './LocationRow';
import { useQuoteQuery } from './queries';
import { RoutePreview } from './RoutePreview';
import { getScheduleError } from './schedule';
import { ScheduleField } from './ScheduleField';
import { ServiceFormFooter } from './ServiceFormFooter';
import { VariantFields } from './VariantFields';

const MAX_PHOTO_COUNT = 5;

export function ServiceFormScreen({ navigation }: ScreenProps<'ServiceForm'>): ReactElement {
  const plan = useBookingPlan();
  const { service, details, pickup, drop, scheduledFor, photos = [] } = plan;
  const quoteQuery = useQuoteQuery(plan);
  const isTrip = hasDropPoint(service);

  const descriptionInput = useRef<TextInput>(null);
  const [isDescriptionChecked, setIsDescriptionChecked] = useState(false);
  const description = descriptionFields[service];
  const isDescriptionMissing = description !== undefined && !details[description.name]?.trim();

  const continueBooking = (): void => {
    const scheduleError = scheduledFor && getScheduleError(scheduledFor, getNow());
    if (!pickup) navigation.navigate('LocationPicker', { target: 'pickup' });
    else if (isTrip && !drop) navigation.navigate('LocationPicker', { target: 'drop' });
    else if (isDescriptionMissing) {
      setIsDescriptionChecked(true);
      descriptionInput.current?.focus();
    } else if (scheduleError) showToast(scheduleError, 'error');
    else navigation.navigate('DriverSelect');
  };

  return (
    <Screen
      header={
        <Header
          title={serviceLabels[getFormService(service)].title}
          subtitle="Step 1 of 3 · Details"
          trailing={<Vehicle kind={getVehicleKind(plan)} width={72} />}
          progress={{ step: 1, stepCount: 3 }}
        />
      }
      footer={<ServiceFormFooter quoteQuery={quoteQuery} onContinue={continueBooking} />}
    >
      <VariantFields service={service} details={details} />
      {isTrip && <SectionLabel>From where to where?</SectionLabel>}
      <ListGroup>
        {getFormService(service) === 'rubbish' && (
          <SwitchRow
            title="Contactless"
            subtitle="Pay now, leave bins outside"
            icon="hand-left"
            iconColor={colors.info}
            value={service === 'contactless'}
            onValueChange={(isContactless) => updateDraft({ isContactless })}
          />
        )}
        <LocationRow plan={plan} target="pickup" />
        {isTrip && <LocationRow plan={plan} target="drop" />}
      </ListGroup>
      {isTrip && <RoutePreview plan={plan} route={quoteQuery.data?.route} />}
      {description && (
        <TextField
          ref={descriptionInput}
          label={description.label}
          placeholder={description.placeholder}
          multiline
          maxLength={MAX_DESCRIPTION_LENGTH}
          value={details[description.name] ?? ''}
          onChangeText={(text) => updateDraft({ details: { [description.name]: text } })}
          error={
            isDescriptionChecked && isDescriptionMissing ? description.emptyMessage : undefined
          }
        />
      )}
      <ScheduleField scheduledFor={scheduledFor} />
      <SectionLabel>Photos (optional)</SectionLabel>
      <PhotoField
        label="photo"
        urls={photos}
        maxCount={MAX_PHOTO_COUNT}
        onChange={(urls) => updateDraft({ photos: urls })}
      />
    </Screen>
  );
}
