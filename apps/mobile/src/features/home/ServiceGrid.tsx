import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePricesQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatShortAmount, parsePesewas } from '../../lib/money';
import { useIsOnline } from '../../stores/connection';
import { serviceTints } from '../../theme';
import { Card, Glow, Row, Text, Vehicle } from '../../ui';
import { startBooking } from '../booking/startBooking';
import { LISTED_SERVICES, serviceLabels } from '../services';

function getTagline(service: Schemas['Service'], rules: Schemas['PriceRule'][]): string {
  const [cheapestRule] = rules
    .filter((rule) => rule.service === service)
    .sort((first, second) => parsePesewas(first.baseGhs) - parsePesewas(second.baseGhs));
  return service === 'rubbish' && cheapestRule
    ? `From ${formatShortAmount(cheapestRule.baseGhs)}`
    : serviceLabels[service].tagline;
}

export function ServiceGrid(): ReactElement {
  const isOnline = useIsOnline();
  const { data: rules = [] } = usePricesQuery();
  return (
    <Row wrap align="stretch">
      {LISTED_SERVICES.map((service) => (
        <Card
          key={service}
          disabled={!isOnline}
          onPress={() => startBooking(service)}
          style={styles.tile}
        >
          <Glow color={serviceTints[service]} />
          <View style={styles.vehicle}>
            <Vehicle kind={service} width={94} />
          </View>
          <Text variant="cardTitle" maxFontSizeMultiplier={1.7}>
            {serviceLabels[service].name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {getTagline(service, rules)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: 0,
    paddingTop: 10,
    paddingBottom: 12,
    paddingRight: 8,
  },
  vehicle: { alignSelf: 'flex-end', marginRight: 4, marginBottom: -4 },
});
