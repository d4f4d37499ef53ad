import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryView } from './RecoveryView';

interface ErrorBoundaryState {
  errorText: string | null;
}

/** Replaces a tree that failed to render with a way to mount it again. The store is untouched. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { errorText: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorText: String(error) };
  }

  override render(): ReactNode {
    const { errorText } = this.state;
    if (errorText === null) return this.props.children;
    return (
      <RecoveryView errorText={errorText} onRestart={() => this.setState({ errorText: null })} />
    );
  }
}
