import type { ReactElement } from 'react';
import { getAdapters, type DateTimeInputProps } from '../adapters';
import { formatDay, formatTime } from '../lib/dates';
import { colors } from '../theme';
import { ListRow } from './ListRow';
import { Text } from './Text';

/** A row for a ListGroup that opens the phone's date or time picker, in Accra time. */
export function DateTimeField(props: Omit<DateTimeInputProps, 'children'>): ReactElement {
  const { DateTimeInput } = getAdapters();
  const isDate = props.mode === 'date';
  return (
    <ListRow
      title={props.label}
      icon={isDate ? 'calendar' : 'time'}
      iconColor={colors.info}
      trailing={
        <DateTimeInput {...props}>
          <Text variant="bodyStrong" color="link">
            {isDate ? formatDay(props.value) : formatTime(props.value)}
          </Text>
        </DateTimeInput>
      }
    />
  );
}
