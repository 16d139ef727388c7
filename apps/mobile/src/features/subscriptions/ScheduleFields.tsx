import type { ReactElement } from 'react';
import { toAccraTime } from '../../lib/dates';
import { Chip, DateTimeField, ListGroup, Row, SectionLabel, SegmentedControl } from '../../ui';
import { parseTimeOfDay, WEEKDAY_NAMES } from './schedule';
import type { SubscriptionForm } from './useSubscriptionForm';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;
const FREQUENCIES = [
  { value: 'weekly', label: 'Every week' },
  { value: 'fortnightly', label: 'Every 2 weeks' },
] as const;

export function ScheduleFields({ form }: { form: SubscriptionForm }): ReactElement {
  const { values, setValue } = form;
  return (
    <>
      <SectionLabel>When?</SectionLabel>
      <SegmentedControl
        label="How often"
        options={FREQUENCIES}
        value={values.frequency}
        onChange={(frequency) => setValue('frequency', frequency)}
      />
      <Row role="radiogroup" aria-label="Pickup day" gap="none" wrap style={{ columnGap: 8 }}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Chip
            key={weekday}
            label={WEEKDAY_NAMES[weekday].slice(0, 3)}
            aria-label={WEEKDAY_NAMES[weekday]}
            selected={values.weekday === weekday}
            onPress={() => setValue('weekday', weekday)}
          />
        ))}
      </Row>
      <ListGroup>
        <DateTimeField
          mode="time"
          label="Time"
          value={parseTimeOfDay(values.timeOfDay)}
          onChange={(time) => setValue('timeOfDay', toAccraTime(time).format('HH:mm'))}
        />
      </ListGroup>
    </>
  );
}
