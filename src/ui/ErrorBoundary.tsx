import { Component, type PropsWithChildren } from "react";
import { EmptyState } from "@/ui/EmptyState";

interface State {
  failure?: string;
}

/** Keeps a fault in one screen from taking the chart down with it. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { failure: error instanceof Error ? error.message : String(error) };
  }

  override render() {
    if (this.state.failure === undefined) return this.props.children;
    return (
      <EmptyState
        icon="warning"
        title="This could not be shown"
        message={this.state.failure}
        action={{ title: "Try again", onPress: () => this.setState({ failure: undefined }) }}
      />
    );
  }
}
