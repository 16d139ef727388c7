import { useState, type ReactElement } from 'react';
import { formatDateTime, getNow, toAccraTime } from '../../lib/dates';
import { useNow } from '../../lib/useNow';
import { updateDraft } from '../../stores/bookingDraft';
import { Banner, BottomSheet, Button, DateTimeField, ListGroup, Text } from '../../ui';
import { getScheduleError, MAX_LEAD_DAYS, suggestScheduleTime } from './schedule';

interface ScheduleSheetProps {
  scheduledFor: string | undefined;
  onClose: () => void;
}

/** Sets the draft's time. Mount it to open it. */
export function ScheduleSheet({ scheduledFor, onClose }: ScheduleSheetProps): ReactElement {
  const now = useNow(5000);
  const [time, setTime] = useState(() =>
    scheduledFor && !getScheduleError(scheduledFor, getNow())
      ? new Date(scheduledFor)
      : suggestScheduleTime(getNow()),
  );
  const error = getScheduleError(time, now);
  const changeTime = (value: Date): void => setTime(toAccraTime(value).startOf('minute').toDate());
  const saveTime = (): void => {
    updateDraft({ scheduledFor: time.toISOString() });
    onClose();
  };
  return (
    <BottomSheet
      visible
      title="Choose a date and time"
      onClose={onClose}
      footer={<Button label="Set time" disabled={error !== undefined} onPress={saveTime} />}
    >
      <Text color="textSecondary">
        Book from 1 hour to 30 days ahead.{'\n'}Drivers come 6 am to 7 pm, Ghana time.
      </Text>
      <ListGroup>
        <DateTimeField
          mode="date"
          label="Date"
          value={time}
          minimumDate={toAccraTime(now).startOf('day').toDate()}
          maximumDate={toAccraTime(now).add(MAX_LEAD_DAYS, 'day').endOf('day').toDate()}
          onChange={changeTime}
        />
        <DateTimeField mode="time" label="Time" value={time} onChange={changeTime} />
      </ListGroup>
      {error ? (
        <Banner tone="error" message={error} />
      ) : (
        <Banner tone="success" message={`Your driver comes: ${formatDateTime(time)}`} />
      )}
    </BottomSheet>
  );
}
