import type { DateTimeInputProps } from '@soako/mobile/src/adapters';
import { parseAccraTime, toAccraTime } from '@soako/mobile/src/lib/dates';
import { sizes } from '@soako/mobile/src/theme';
import type { ReactElement } from 'react';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A transparent browser input over the text that a phone shows. */
export function BrowserDateTimeInput({
  mode,
  label,
  value,
  children,
  onChange,
}: DateTimeInputProps): ReactElement {
  const parts = {
    date: toAccraTime(value).format(FORMATS.date),
    time: toAccraTime(value).format(FORMATS.time),
  };
  const changePart = (text: string): void => {
    const changed = { ...parts, [mode]: text };
    if (text) onChange(parseAccraTime(`${changed.date} ${changed.time}`).toDate());
  };
  return (
    <div
      style={{
        position: 'relative',
        display: 'flex',
        alignItems: 'center',
        minHeight: sizes.touchTarget,
      }}
    >
      {children}
      <input
        type={mode}
        aria-label={label}
        value={parts[mode]}
        onChange={(event) => changePart(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, colorScheme: 'dark' }}
      />
    </div>
  );
}
