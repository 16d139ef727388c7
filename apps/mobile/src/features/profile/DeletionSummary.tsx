import type { ReactElement } from 'react';
import { formatAmount, parsePesewas } from '../../lib/money';
import { useUser } from '../../stores/session';
import { colors } from '../../theme';
import {
  Column,
  copyReference,
  DetailRow,
  Divider,
  HeroCard,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Text,
} from '../../ui';
import type { DeletionPreview } from './deletion';

function RemainingMoneyCard({ preview }: { preview: DeletionPreview }): ReactElement | null {
  const { balanceGhs, unconfirmedPaymentsGhs, claimReference } = preview;
  const hasUnconfirmedPayments = parsePesewas(unconfirmedPaymentsGhs) > 0;
  if (parsePesewas(balanceGhs) === 0 && !hasUnconfirmedPayments) return null;
  return (
    <HeroCard>
      <Column gap="none">
        <Text variant="captionStrong" color="textSecondary">
          Still in your wallet
        </Text>
        <Text variant="figure" color="accentText">
          {formatAmount(balanceGhs)}
        </Text>
      </Column>
      {hasUnconfirmedPayments && (
        <DetailRow label="May still arrive" value={formatAmount(unconfirmedPaymentsGhs)} />
      )}
      <Divider />
      <Row>
        <Column fill gap="xs">
          <Text variant="caption" color="textSecondary">
            Keep this reference to claim your money from support. You won’t see it again.
          </Text>
          <Text variant="cardTitle" selectable>
            {claimReference}
          </Text>
        </Column>
        <IconButton
          icon="copy-outline"
          label="Copy reference"
          onPress={() => copyReference(claimReference)}
        />
      </Row>
    </HeroCard>
  );
}

const ERASED_DATA = {
  customer: 'Your name, e-mail, phone, places, photos, messages, cards and subscriptions',
  driver: 'Your name, e-mail, phone, vehicle details, photos and messages',
};

export function DeletionSummary({ preview }: { preview: DeletionPreview }): ReactElement {
  const { role } = useUser();
  return (
    <>
      <RemainingMoneyCard preview={preview} />
      <ListGroup>
        <ListRow
          icon="trash"
          iconColor={colors.error}
          title="Erased for good"
          subtitle={ERASED_DATA[role]}
        />
        <ListRow
          icon="receipt"
          iconColor={colors.info}
          title="Kept for our accounts"
          subtitle="Payment records and amounts, without your name"
        />
      </ListGroup>
    </>
  );
}
