import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Avatar, Card, Row, Text } from '../../ui';
import { mobileNetworks } from './mobileNetworks';

export function ApprovalHelp({ network }: { network: Schemas['MobileNetwork'] }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        No prompt?
      </Text>
      {mobileNetworks[network].approvalSteps.map((step, index) => (
        <Row key={step}>
          <Avatar name={String(index + 1)} size={34} />
          <Text>{step}</Text>
        </Row>
      ))}
    </Card>
  );
}
