import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface CrashBoundaryProps {
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Catches render errors. Restart remounts `children`, which read the store again. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (this.state.hasCrashed) {
      return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
