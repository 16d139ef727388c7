import type { ReactElement } from 'react';
import { ListRow, Text, type ListRowProps } from '../../ui';

interface ChangeRowProps extends ListRowProps {
  actionLabel?: string;
}

/** A choice that is made on another screen or in a sheet. */
export function ChangeRow({ actionLabel = 'Change', ...props }: ChangeRowProps): ReactElement {
  return (
    <ListRow
      trailing={
        <Text variant="bodyStrong" color="link">
          {actionLabel}
        </Text>
      }
      {...props}
    />
  );
}
