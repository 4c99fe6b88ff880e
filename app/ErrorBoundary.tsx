import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState errorCode="UNEXPECTED" onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
