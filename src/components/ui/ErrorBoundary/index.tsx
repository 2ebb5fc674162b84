import { Component, type ReactNode } from "react";

interface ErrorBoundaryProps {
  renderFallback?: (retryRender: () => void) => ReactNode;
  onError?: (error: Error) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError?.(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback?.(() => this.setState({ hasError: false }));
  }
}
