import { Component, type ReactNode } from "react";

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Renders nothing once a child has thrown. To retry, the parent mounts it again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
