import { Component, type ErrorInfo, type ReactNode } from 'react';
import type { Runtime } from '../services/runtime';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

interface ErrorBoundaryProps {
  readonly runtime: Runtime;
  readonly children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error, { componentStack }: ErrorInfo): void {
    const { writeQueue, player, settings, services } = this.props.runtime;
    void writeQueue.flush();
    player.stop();
    if (!settings.store.getState().crashReportsEnabled) return;
    services.crashSink?.sendReport({
      appVersion: services.appVersion,
      errorName: error.name,
      componentStack: componentStack ?? '',
    });
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This screen had to close. Your latest edits were kept."
        >
          <Button
            label="Back to the library"
            isProminent
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
