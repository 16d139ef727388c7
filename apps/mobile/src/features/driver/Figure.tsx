import type { ReactElement } from 'react';
import { Column, Text } from '../../ui';

interface FigureProps {
  label: string;
  value: string;
  isPrimary?: boolean;
}

export function Figure({ label, value, isPrimary }: FigureProps): ReactElement {
  return (
    <Column accessible gap="xs" style={isPrimary && { flexGrow: 1 }}>
      <Text
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={{ textTransform: 'uppercase' }}
      >
        {label}
      </Text>
      <Text variant="title" color={isPrimary ? 'accentText' : 'text'}>
        {value}
      </Text>
    </Column>
  );
}
