import { Component, type PropsWithChildren, type ReactNode } from "react";

import { FullScreenMessage } from "./FullScreenMessage";

type Props = PropsWithChildren<{ logError: (message: string, error: unknown) => void }>;
type State = { hasError: boolean };

export class RenderErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.logError("A screen failed to render.", error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FullScreenMessage
        illustration="problem"
        title="Something went wrong"
        message="Everything you saved is safe."
        action={{ label: "Reopen Offhand", onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
