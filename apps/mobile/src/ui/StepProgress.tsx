import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface StepProgressProps {
  /** The number of filled segments. */
  step: number;
  stepCount: number;
  labels?: readonly string[];
}

export function StepProgress({ step, stepCount, labels }: StepProgressProps): ReactElement {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={labels?.[step - 1] ?? `Step ${step} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      gap="xs"
      align="flex-start"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <Column key={index} fill gap="sm">
          <View style={[styles.segment, index < step && styles.filled]} />
          {labels && (
            <Text
              variant={index === step - 1 ? 'label' : 'caption'}
              color={index === step - 1 ? 'accentText' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {labels[index]}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { height: 4, borderRadius: 2, backgroundColor: colors.track },
  filled: { backgroundColor: colors.accent },
  label: { fontSize: 12, lineHeight: 16, marginHorizontal: -2 },
});
