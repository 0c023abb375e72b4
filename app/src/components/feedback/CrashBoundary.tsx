import { Component, type ReactNode } from 'react';
import { CrashScreen } from '../../screens/crash/CrashScreen';
import type { CrashReporter } from '../../services/crashReporter';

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
