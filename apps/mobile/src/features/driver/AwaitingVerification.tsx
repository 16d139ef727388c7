import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { openDrawerScreen } from '../../navigation/routes';
import { colors } from '../../theme';
import { Badge, Button, Column, HeroCard, ListGroup, ListRow, Text, Vehicle } from '../../ui';

export function AwaitingVerification({ driver }: { driver: Schemas['Driver'] }): ReactElement {
  return (
    <>
      <HeroCard>
        <Column align="center" gap="sm">
          <Vehicle kind={driver.services[0] ?? 'rubbish'} width={150} />
          <Badge label="In review" tone="warning" icon="hourglass" />
          <Text role="heading" variant="title" align="center">
            Awaiting verification
          </Text>
          <Text color="textSecondary" align="center">
            You can go online as soon as the Soako team has verified you.
          </Text>
        </Column>
      </HeroCard>
      <ListGroup>
        <ListRow
          icon="checkmark-circle"
          iconColor={colors.success}
          title="Driver mode is on"
          subtitle="You keep the same account"
        />
        <ListRow
          icon="shield-checkmark"
          iconColor={colors.warning}
          title="We verify you and your vehicle"
          subtitle="This screen updates by itself"
        />
        <ListRow
          icon="briefcase"
          iconColor={colors.textSecondary}
          title="You go online"
          subtitle="Customers near you can then book you"
        />
      </ListGroup>
      <Button
        variant="outline"
        icon="help-buoy-outline"
        label="Get help"
        onPress={() => openDrawerScreen('Help')}
      />
    </>
  );
}
