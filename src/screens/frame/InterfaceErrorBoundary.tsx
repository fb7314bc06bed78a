import { Component, type ReactNode } from 'react';

import type { Services } from '@/src/services/Services';
import { ServicesContext } from '@/src/services/ServicesContext';

import { InterfaceErrorScreen } from './InterfaceErrorScreen';

interface InterfaceErrorBoundaryProps {
  services: Services;
  /** Includes `InstrumentProviders`, so that a reload also discards the state that caused the error. */
  children: ReactNode;
}

/** Replaces `children` with a recoverable message after a render error. It never calls the engine. */
export class InterfaceErrorBoundary extends Component<InterfaceErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ServicesContext value={this.props.services}>
        <InterfaceErrorScreen onReload={() => this.setState({ hasError: false })} />
      </ServicesContext>
    );
  }
}
