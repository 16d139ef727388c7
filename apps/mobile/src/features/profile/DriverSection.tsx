import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDriverQuery } from '../../api/queries';
import { colors } from '../../theme';
import {
  Badge,
  Card,
  Column,
  Divider,
  ErrorBanner,
  ListRow,
  Row,
  SectionLabel,
  SkeletonList,
  Text,
  VehicleTile,
} from '../../ui';
import { DriverRating, serviceLabels } from '../services';

export function DriverSection(): ReactElement {
  const navigation = useNavigation();
  const { data: driver, error, isLoading, refetch } = useDriverQuery();
  if (isLoading) return <SkeletonList rowCount={1} />;
  if (!driver) return <ErrorBanner error={error} onRetry={() => refetch()} />;
  return (
    <>
      <SectionLabel>Driving</SectionLabel>
      <Card style={{ paddingBottom: 2 }}>
        <Row>
          <VehicleTile kind={driver.services[0] ?? 'cargo'} />
          <Column fill gap="none">
            <Text variant="bodyStrong">
              {[driver.vehicle, driver.numberPlate].filter(Boolean).join(' · ')}
            </Text>
            <DriverRating driver={driver} />
          </Column>
        </Row>
        <Row gap="sm" wrap>
          {driver.verified ? (
            <Badge label="Verified" tone="success" icon="shield-checkmark" />
          ) : (
            <Badge label="Awaiting verification" tone="warning" icon="time" />
          )}
          {driver.services.map((service) => (
            <Badge key={service} label={serviceLabels[service].name} />
          ))}
        </Row>
        <Column gap="none">
          <Divider />
          <ListRow
            icon="time"
            iconColor={colors.info}
            title="Job history"
            onPress={() => navigation.navigate('JobHistory')}
          />
        </Column>
      </Card>
    </>
  );
}
