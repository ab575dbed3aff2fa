import { Component, type ReactNode } from "react";

interface SceneErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Removes the GL canvas when it throws, so that the rest of the Editor keeps working. */
export class SceneErrorBoundary extends Component<SceneErrorBoundaryProps, { hasFailed: boolean }> {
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
