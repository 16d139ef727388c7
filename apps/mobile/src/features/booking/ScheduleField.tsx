import { useState, type ReactElement } from 'react';
import { formatDateTime } from '../../lib/dates';
import { useNow } from '../../lib/useNow';
import { updateDraft } from '../../stores/bookingDraft';
import { colors } from '../../theme';
import { FieldError, ListGroup, SectionLabel, SegmentedControl } from '../../ui';
import { ChangeRow } from './ChangeRow';
import { getScheduleError } from './schedule';
import { ScheduleSheet } from './ScheduleSheet';

const OPTIONS = [
  { value: 'now', label: 'Now', icon: 'flash' },
  { value: 'later', label: 'Schedule', icon: 'calendar-outline' },
] as const;

export function ScheduleField({
  scheduledFor,
}: {
  scheduledFor: string | undefined;
}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const now = useNow(30_000);
  return (
    <>
      <SectionLabel>When?</SectionLabel>
      <SegmentedControl
        label="When"
        options={OPTIONS}
        value={scheduledFor ? 'later' : 'now'}
        onChange={(value) =>
          value === 'later' ? setIsEditing(true) : updateDraft({ scheduledFor: undefined })
        }
      />
      {scheduledFor ? (
        <>
          <ListGroup>
            <ChangeRow
              title={formatDateTime(scheduledFor)}
              subtitle="Ghana time"
              icon="calendar"
              iconColor={colors.info}
              onPress={() => setIsEditing(true)}
            />
          </ListGroup>
          <FieldError message={getScheduleError(scheduledFor, now)} />
        </>
      ) : null}
      {isEditing && (
        <ScheduleSheet scheduledFor={scheduledFor} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
