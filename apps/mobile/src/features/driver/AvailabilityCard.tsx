import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { useIsOnline } from '../../stores/connection';
import { colors, sizes } from '../../theme';
import { Column, ConfirmDialog, HeroCard, Row, SwitchTrack, Text, Touchable } from '../../ui';
import { Figure } from './Figure';
import { useEarningsQuery } from './queries';
import { useAvailability } from './useAvailability';
import { useLocationConsent } from './useLocationConsent';

interface AvailabilityCardProps {
  driver: Schemas['Driver'];
  hasLiveJob: boolean;
}

function getHint(isAvailable: boolean, hasConnection: boolean): string {
  if (!hasConnection) return 'No connection, so no new offers';
  return isAvailable ? 'Customers within 15 km can book you' : 'Go online to get jobs near you';
}

export function AvailabilityCard({ driver, hasLiveJob }: AvailabilityCardProps): ReactElement {
  const today = useEarningsQuery().data?.today;
  const hasConnection = useIsOnline();
  const availability = useAvailability();
  const [isConfirming, setIsConfirming] = useState(false);
  const { requestConsent, consentDialog } = useLocationConsent(() => availability.mutate(true));
  const isAvailable = availability.isPending ? availability.variables : driver.online;

  const goOffline = (): void => {
    setIsConfirming(false);
    availability.mutate(false);
  };
  const toggleAvailability = (): void => {
    if (!isAvailable) requestConsent();
    else if (hasLiveJob) setIsConfirming(true);
    else goOffline();
  };

  return (
    <HeroCard>
      <Touchable
        role="switch"
        aria-label="Online"
        aria-checked={isAvailable}
        disabled={availability.isPending}
        onPress={toggleAvailability}
      >
        <Row style={styles.switchRow}>
          <Column fill gap="none">
            <Text variant="header">{isAvailable ? 'You’re online' : 'You’re offline'}</Text>
            <Text
              variant="caption"
              color={hasConnection ? 'textSecondary' : 'warning'}
              maxFontSizeMultiplier={1.3}
            >
              {getHint(isAvailable, hasConnection)}
            </Text>
          </Column>
          <SwitchTrack value={isAvailable} />
        </Row>
      </Touchable>
      <Row wrap gap="xl" style={styles.figures}>
        <Figure isPrimary label="Today" value={today ? formatAmount(today.totalGhs) : '–'} />
        <Figure label="Jobs" value={today ? String(today.jobCount) : '–'} />
        <Figure
          label="Rating"
          value={driver.ratingCount > 0 ? driver.ratingAvg.toFixed(1) : 'New'}
        />
      </Row>
      {consentDialog}
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title="Go offline during a job?"
        message="Your customer will stop seeing where you are. If you’re on the way, the job ends after 60 minutes without your location."
        confirmLabel="Go offline"
        cancelLabel="Stay online"
        onConfirm={goOffline}
        onCancel={() => setIsConfirming(false)}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: sizes.touchTarget },
  figures: { paddingTop: 14, borderTopWidth: 1, borderTopColor: colors.cardBorder },
});
