import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getPlaceIcon } from '../places/placeIcon';
import { hasDropPoint } from '../services';
import type { BookingPlan } from './bookingPlan';
import { ChangeRow } from './ChangeRow';
import { tripPoints, type LocationTarget } from './tripPoints';

export function LocationRow({
  plan,
  target,
}: {
  plan: BookingPlan;
  target: LocationTarget;
}): ReactElement {
  const navigation = useNavigation();
  const location = plan[target];
  const { label, icon, color } = tripPoints[target];
  const isTrip = hasDropPoint(plan.service);
  const placeTitle = location?.label ?? 'Location';
  return (
    <ChangeRow
      title={isTrip ? label : placeTitle}
      subtitle={location?.addressText ?? 'Search, or pick on the map'}
      icon={isTrip ? icon : getPlaceIcon(placeTitle)}
      iconColor={color}
      actionLabel={location ? 'Change' : 'Choose'}
      onPress={() => navigation.navigate('LocationPicker', { target })}
    />
  );
}
