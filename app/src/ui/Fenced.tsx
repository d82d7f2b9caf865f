import { Component, type ContextType, type ReactNode } from 'react';
import { carriedContext } from '../state/carried';
import { Failure } from './EmptyState';

export const DrawingFaultContext = carriedContext<((error: unknown) => void) | null>(null);

interface FencedProps {
  children: ReactNode;
  fallback?(retry: () => void): ReactNode;
}

/** Keeps a fault in one gauge or screen from taking down the rest. */
export class Fenced extends Component<FencedProps, { error?: unknown }> {
  static override contextType = DrawingFaultContext;
  override state: { error?: unknown } = {};

  static getDerivedStateFromError = (error: unknown) => ({ error });

  override componentDidCatch(error: unknown) {
    (this.context as ContextType<typeof DrawingFaultContext>)?.(error);
  }

  override render() {
    const { children, fallback } = this.props;
    if (!this.state.error) return children;
    const retry = () => this.setState({ error: undefined });
    if (fallback) return fallback(retry);
    return <Failure title="This screen failed" error="Recording and timing are still running." onRetry={retry} />;
  }
}
