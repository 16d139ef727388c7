import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { usePricesQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/dates';
import { formatAmount } from '../../lib/money';
import { useNow } from '../../lib/useNow';
import { useIsOnline } from '../../stores/connection';
import { colors, serviceTints } from '../../theme';
import {
  DiscardGuard,
  FieldError,
  Icon,
  ListGroup,
  ListRow,
  OfflineBanner,
  RadioRow,
  Screen,
  SectionLabel,
  SubmitButton,
  SwitchRow,
  Text,
} from '../../ui';
import { VariantPicker } from '../booking/VariantPicker';
import { getPlaceIcon } from '../places/placeIcon';
import { findPriceRule, rubbishSizes } from '../services';
import { getFirstPickupTime, isChargedAtOnce } from './schedule';
import { ScheduleFields } from './ScheduleFields';
import { useSubscriptionForm } from './useSubscriptionForm';

const BIN = <Icon name="trash" size={24} color={serviceTints.rubbish} />;

interface SubscriptionEditorProps {
  header: ReactNode;
  /** Undefined for a new subscription. */
  subscription: Schemas['Subscription'] | undefined;
  places: Schemas['Place'][];
  defaultPlaceId: string;
}

export function SubscriptionEditor({
  header,
  subscription,
  places,
  defaultPlaceId,
}: SubscriptionEditorProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useNow(60_000);
  const form = useSubscriptionForm(subscription, defaultPlaceId, navigation.goBack);
  const { values, setValue, timeError } = form;
  const service = values.contactless ? 'contactless' : 'rubbish';
  const rule = findPriceRule(usePricesQuery().data, service, values.size);
  const price = rule ? formatAmount(rule.baseGhs) : 'Its price';
  const firstPickupTime = getFirstPickupTime(values, now);
  const summary = subscription
    ? 'Changes apply to pickups that aren’t booked yet.'
    : `First pickup: ${formatDateTime(firstPickupTime)}.\n${price} leaves your wallet ${isChargedAtOnce(firstPickupTime, now) ? 'now' : '24 hours before'}.`;

  return (
    <Screen
      header={header}
      footer={
        <>
          {timeError ? (
            <FieldError message={timeError} />
          ) : (
            <Text variant="caption" color="textSecondary" align="center">
              {summary}
            </Text>
          )}
          <OfflineBanner message="You need a connection to save this subscription." />
          <SubmitButton
            label={subscription ? 'Save changes' : 'Start subscription'}
            submission={form.submission}
            disabled={!isOnline}
          />
        </>
      }
    >
      <VariantPicker
        label="How much?"
        variants={rubbishSizes}
        renderGraphic={(size) => (
          <>
            {BIN}
            {size === 'large' && BIN}
          </>
        )}
        service={service}
        value={values.size}
        onChange={(size) => setValue('size', size)}
      />
      <ScheduleFields form={form} />
      <SectionLabel>Where?</SectionLabel>
      <ListGroup>
        {places.map((place) => (
          <RadioRow
            key={place.id}
            icon={getPlaceIcon(place.label)}
            title={place.label}
            subtitle={place.addressText}
            selected={place.id === values.placeId}
            onPress={() => setValue('placeId', place.id)}
          />
        ))}
        <ListRow
          icon="add"
          iconColor={colors.link}
          title="Add a place"
          onPress={() => navigation.navigate('PlaceForm')}
        />
      </ListGroup>
      <ListGroup>
        <SwitchRow
          icon="hand-left"
          iconColor={colors.info}
          title="Contactless"
          subtitle="Leave your bins outside"
          value={values.contactless}
          onValueChange={(contactless) => setValue('contactless', contactless)}
        />
      </ListGroup>
      <DiscardGuard enabled={form.hasUnsavedChanges} />
    </Screen>
  );
}
