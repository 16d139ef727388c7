import { Component, type ReactNode } from 'react';
import { colors } from '../theme';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="construct"
          iconColor={colors.warning}
          title="Something went wrong"
          message="Your bookings and your money are safe."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
