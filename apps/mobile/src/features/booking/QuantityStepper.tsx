import type { ReactElement } from 'react';
import { IconButton, ListGroup, ListRow, Row, Text, useAnnouncement } from '../../ui';

const MAX_QUANTITY = 10;

interface QuantityStepperProps {
  quantity: number;
  /** The quantity with its unit. */
  description: string;
  onChange: (quantity: number) => void;
}

export function QuantityStepper({
  quantity,
  description,
  onChange,
}: QuantityStepperProps): ReactElement {
  useAnnouncement(description);
  return (
    <ListGroup>
      <ListRow
        title="Quantity"
        subtitle={description}
        trailing={
          <Row gap="xs">
            <IconButton
              icon="remove"
              label="Less"
              disabled={quantity <= 1}
              onPress={() => onChange(quantity - 1)}
            />
            <Text aria-hidden variant="header" align="center" style={{ minWidth: 32 }}>
              {quantity}
            </Text>
            <IconButton
              icon="add"
              label="More"
              variant="accent"
              disabled={quantity >= MAX_QUANTITY}
              onPress={() => onChange(quantity + 1)}
            />
          </Row>
        }
      />
    </ListGroup>
  );
}
