import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { Column, Row, Text, Vehicle } from '../../ui';
import { describeBooking, getVehicleKind } from '../services';
import { isCashJob } from './job';
import { summarizeOffer } from './jobText';

/** What a driver needs to decide on an offer. */
export function OfferSummary({ offer }: { offer: Schemas['Booking'] }): ReactElement {
  const isCash = isCashJob(offer);
  return (
    <Row gap="sm">
      <Vehicle kind={getVehicleKind(offer)} width={56} />
      <Column fill gap="none">
        <Row gap="sm" align="flex-start">
          <Text variant="bodyStrong">{describeBooking(offer)}</Text>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.trailing}>
            {formatAmount(offer.totalGhs)}
          </Text>
        </Row>
        <Row gap="sm" align="flex-start">
          <Text variant="caption" color="textSecondary">
            {summarizeOffer(offer)}
          </Text>
          <Text variant="caption" color={isCash ? 'warning' : 'success'} style={styles.trailing}>
            {isCash ? 'Cash' : 'Prepaid'}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ trailing: { flexShrink: 0, marginLeft: 'auto' } });
