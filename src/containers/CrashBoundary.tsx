import { Component, type ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';
import { ErrorState } from '../components/states/ErrorState';
import { i18n } from '../i18n/i18n';

export interface CrashBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<
  CrashBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          message={i18n.t('navigation.crashed')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
