import type { ReactElement } from 'react';
import { toAccraTime } from '../../lib/dates';
import { DateTimeField, ListGroup, SectionLabel, SegmentedControl } from '../../ui';
import { parseTimeOfDay } from './schedule';
import type { SubscriptionForm } from './useSubscriptionForm';
import { WeekdayPicker } from './WeekdayPicker';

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
      <WeekdayPicker value={values.weekday} onChange={(weekday) => setValue('weekday', weekday)} />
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
