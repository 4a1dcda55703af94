import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from '../empty-state/empty-state';

interface CrashGuardState {
  crashed: boolean;
}

export class CrashGuard extends Component<PropsWithChildren, CrashGuardState> {
  state: CrashGuardState = { crashed: false };

  static getDerivedStateFromError(): CrashGuardState {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="bandage-outline"
        title="Something went wrong"
        help="This screen stopped working. Your scripts and values are untouched."
        action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}
