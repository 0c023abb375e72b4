import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../../services/crashReporter';
import { CrashScreen } from './CrashScreen';

interface Props {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<Props, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onContinue={() => this.setState({ hasCrashed: false })} />;
  }
}
