import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Column, Row } from './Stack';
import { Text } from './Text';

function RadioMark({ selected }: { selected: boolean }): ReactElement {
  return (
    <View style={[styles.mark, selected && styles.markSelected]}>
      {selected && <Icon name="checkmark" size={15} color={colors.onAccent} />}
    </View>
  );
}

export function RadioRow({
  selected,
  ...props
}: ListRowProps & { selected: boolean; onPress: () => void }): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      trailing={<RadioMark selected={selected} />}
      {...props}
    />
  );
}

interface OptionCardProps {
  title: string;
  subtitle?: string;
  detail?: string;
  graphic?: ReactNode;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One of several choices that share a Row. */
export function OptionCard({
  title,
  subtitle,
  detail,
  graphic,
  ...props
}: OptionCardProps): ReactElement {
  return (
    <Card role="radio" aria-checked={props.selected} style={styles.option} {...props}>
      <Row justify="space-between" align="flex-start" gap="none">
        <Row gap="none">{graphic}</Row>
        <RadioMark selected={props.selected} />
      </Row>
      <Column gap="none">
        <Text variant="cardTitle">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  markSelected: { backgroundColor: colors.accent, borderColor: colors.accent },
  option: { flex: 1, gap: 8 },
});
