import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatDay, parseAccraTime } from '../../lib/dates';
import { formatAmount } from '../../lib/money';
import { colors } from '../../theme';
import {
  Badge,
  Column,
  Header,
  HeroCard,
  Icon,
  ListGroup,
  ListRow,
  OfflineBadge,
  QueryState,
  Row,
  Screen,
  SectionLabel,
  Text,
  useLastUpdatedLabel,
} from '../../ui';
import { HeroSkeleton } from './HeroSkeleton';
import { formatJobCount } from './jobText';
import { useEarningsQuery } from './queries';
import { earningsColors, WeekChart } from './WeekChart';

function LegendItem({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name="ellipse" size={10} color={color} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

function DayBreakdown({ day }: { day: Schemas['EarningsTotal'] }): ReactElement {
  const renderAmount = (amountGhs: string): ReactElement => (
    <Text variant="bodyStrong">{formatAmount(amountGhs)}</Text>
  );
  return (
    <>
      <SectionLabel>
        {`${formatDay(parseAccraTime(day.date))} · ${formatJobCount(day.jobCount)} · ${formatAmount(day.totalGhs)}`}
      </SectionLabel>
      <ListGroup>
        <ListRow
          icon="wallet"
          iconColor={colors.accentText}
          title="Prepaid"
          subtitle="Paid through Soako"
          trailing={renderAmount(day.prepaidGhs)}
        />
        <ListRow
          icon="cash"
          iconColor={earningsColors.cash}
          title="Cash"
          subtitle="Collected by you"
          trailing={renderAmount(day.cashGhs)}
        />
      </ListGroup>
    </>
  );
}

function WeekEarnings({ earnings }: { earnings: Schemas['Earnings'] }): ReactElement {
  const { today, week, days } = earnings;
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = days.find((day) => day.date === selectedDate) ?? today;
  return (
    <>
      <HeroCard>
        <Column gap="none">
          <Row justify="space-between">
            <SectionLabel>This week</SectionLabel>
            <Badge label={formatJobCount(week.jobCount)} tone="accent" />
          </Row>
          <Text variant="figure">{formatAmount(week.totalGhs)}</Text>
        </Column>
        <WeekChart days={days} selectedDate={selectedDay.date} onSelect={setSelectedDate} />
        <Row wrap justify="space-between" gap="xs">
          <LegendItem
            label={`Prepaid ${formatAmount(week.prepaidGhs)}`}
            color={earningsColors.prepaid}
          />
          <LegendItem label={`Cash ${formatAmount(week.cashGhs)}`} color={earningsColors.cash} />
        </Row>
      </HeroCard>
      <DayBreakdown day={selectedDay} />
    </>
  );
}

export function EarningsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useEarningsQuery();
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header
          navigationButton="menu"
          title="Earnings"
          subtitle={useLastUpdatedLabel(query)}
          trailing={<OfflineBadge />}
        />
      }
    >
      <QueryState query={query} skeleton={<HeroSkeleton height={290} />}>
        {(earnings) => <WeekEarnings earnings={earnings} />}
      </QueryState>
      <ListGroup>
        <ListRow
          icon="time"
          iconColor={colors.info}
          title="Job history"
          subtitle="Every job you have taken"
          onPress={() => navigation.navigate('JobHistory')}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        These are job totals. Payouts happen outside the app.
      </Text>
    </Screen>
  );
}
