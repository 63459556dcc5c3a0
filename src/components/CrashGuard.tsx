import { Component, type ReactNode } from 'react';
import { messageOf } from '../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

interface CrashGuardProps {
  onCrash: (error: unknown) => void;
  onBack?: () => void;
  children: ReactNode;
}

export class CrashGuard extends Component<CrashGuardProps, { failure: string | null }> {
  override state = { failure: null };

  static getDerivedStateFromError(error: unknown) {
    return { failure: messageOf(error) };
  }

  override componentDidCatch(error: unknown) {
    this.props.onCrash(error);
  }

  override render() {
    if (this.state.failure === null) return this.props.children;
    return (
      <Page title="Sorry" onBack={this.props.onBack} fixed>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen could not be shown"
          text={`A running class plays on, and what you saved is safe. (${this.state.failure})`}
        >
          <Button label="Try again" kind="filled" onPress={() => this.setState({ failure: null })} />
        </EmptyState>
      </Page>
    );
  }
}
