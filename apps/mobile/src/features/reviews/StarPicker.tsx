import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getAdapters } from '../../adapters';
import { colors, sizes } from '../../theme';
import { Column, FieldError, Icon, Row, Text, Touchable } from '../../ui';
import { STAR_LABELS } from './review';

interface StarPickerProps {
  /** 0 before the first choice. */
  value: number;
  error?: string;
  onChange: (stars: number) => void;
}

export function StarPicker({ value, error, onChange }: StarPickerProps): ReactElement {
  return (
    <Column gap="xs" align="center">
      <Row role="radiogroup" aria-label="Rating" gap="xs">
        {STAR_LABELS.map((label, index) => {
          const stars = index + 1;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={`${stars} ${stars === 1 ? 'star' : 'stars'}, ${label}`}
              aria-checked={stars === value}
              onPress={() => {
                getAdapters().system.playHaptic('selection');
                onChange(stars);
              }}
              style={styles.star}
            >
              <Icon
                name={stars <= value ? 'star' : 'star-outline'}
                size={42}
                color={stars <= value ? colors.warning : colors.outline}
              />
            </Touchable>
          );
        })}
      </Row>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="bodyStrong" color={value ? 'warning' : 'textSecondary'}>
          {STAR_LABELS[value - 1] ?? 'Tap a star'}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
