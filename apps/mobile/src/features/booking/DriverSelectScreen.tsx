import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { formatDateTime } from '../../lib/dates';
import { getFirstName } from '../../lib/names';
import type { ScreenProps } from '../../navigation/routes';
import { updateDraft } from '../../stores/bookingDraft';
import { useIsOnline } from '../../stores/connection';
import { colors, serviceTints } from '../../theme';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  Footnote,
  Header,
  OfflineBanner,
  QueryState,
  Row,
  Screen,
} from '../../ui';
import { getVehicleKind } from '../services';
import { useBookingPlan } from './bookingPlan';
import { DriverOptionCard } from './DriverOptionCard';
import { DRIVER_ORDERS, type DriverOrder } from './driverOrder';
import { useDriversQuery } from './queries';
import { isScheduleError } from './schedule';
import { ScheduleSheet } from './ScheduleSheet';

const AVATAR_COLORS = [colors.accentText, colors.info, colors.success, serviceTints.cargo];

export function DriverSelectScreen({ navigation }: ScreenProps<'DriverSelect'>): ReactElement {
  const plan = useBookingPlan();
  const isOnline = useIsOnline();
  const driversQuery = useDriversQuery(plan);
  const [order, setOrder] = useState<DriverOrder>(DRIVER_ORDERS[0]);
  const [isScheduling, setIsScheduling] = useState(false);

  const isTimeRefused = isScheduleError(driversQuery.error);
  const drivers = (!isTimeRefused && driversQuery.data) || [];
  const sortedDrivers = [...drivers].sort(order.compare);
  const selectedDriver = drivers.find(({ id }) => id === plan.driverId) ?? sortedDrivers[0];

  const openSchedule = (): void => setIsScheduling(true);
  const emptyState = plan.scheduledFor ? (
    <EmptyState
      vehicle={getVehicleKind(plan)}
      title="No drivers serve this area yet."
      message={`We found nobody within 15 km for ${formatDateTime(plan.scheduledFor)}.`}
      action={{ label: 'Change details', onPress: () => navigation.popTo('ServiceForm') }}
    />
  ) : (
    <EmptyState
      vehicle={getVehicleKind(plan)}
      title="No drivers available now, try scheduling later."
      message="Pick a time to see every driver who works in your area."
      action={{ label: 'Schedule for later', onPress: openSchedule }}
    />
  );

  return (
    <Screen
      header={
        <Header
          title="Choose your driver"
          subtitle={`Step 2 of 3 · ${drivers.length > 0 ? `${drivers.length} within 15 km` : 'Driver'}`}
          progress={{ step: 2, stepCount: 3 }}
        />
      }
      onRefresh={driversQuery.refetch}
      footer={
        selectedDriver ? (
          <>
            <OfflineBanner message="You need a connection to book. Your details are kept." />
            <Button
              label={`Continue with ${getFirstName(selectedDriver.name)}`}
              disabled={!isOnline}
              onPress={() => {
                updateDraft({ driverId: selectedDriver.id });
                navigation.navigate('Checkout');
              }}
            />
          </>
        ) : (
          driversQuery.isSuccess && (
            <Button
              variant="outline"
              label="Check again"
              loading={driversQuery.isFetching}
              disabled={!isOnline}
              onPress={() => driversQuery.refetch()}
            />
          )
        )
      }
    >
      {isTimeRefused ? (
        <EmptyState
          icon="calendar"
          title="That time no longer works"
          message={getErrorMessage(driversQuery.error)}
          action={{ label: 'Change time', onPress: openSchedule }}
        />
      ) : (
        <QueryState query={driversQuery} empty={emptyState}>
          {() => (
            <>
              <Row role="radiogroup" aria-label="Sort drivers" gap="sm" wrap>
                {DRIVER_ORDERS.map((option) => (
                  <Chip
                    key={option.label}
                    label={option.label}
                    selected={option === order}
                    onPress={() => setOrder(option)}
                  />
                ))}
              </Row>
              <Column role="radiogroup" aria-label="Drivers">
                {sortedDrivers.map((driver) => (
                  <DriverOptionCard
                    key={driver.id}
                    driver={driver}
                    avatarColor={AVATAR_COLORS[drivers.indexOf(driver) % AVATAR_COLORS.length]}
                    selected={driver === selectedDriver}
                    onPress={() => updateDraft({ driverId: driver.id })}
                  />
                ))}
              </Column>
              <Footnote icon="shield-checkmark" iconColor={colors.success}>
                Every driver is verified
              </Footnote>
            </>
          )}
        </QueryState>
      )}
      {isScheduling && (
        <ScheduleSheet scheduledFor={plan.scheduledFor} onClose={() => setIsScheduling(false)} />
      )}
    </Screen>
  );
}
