import { Component, type PropsWithChildren, type ReactNode } from "react";
import { messageOf } from "@/bytes/errors";
import { EmptyState } from "@/ui/EmptyState";

interface Props extends PropsWithChildren {
  /** What stands in for the children, in place of the plain message. */
  fallback?: (failure: string, retry: () => void) => ReactNode;
}

interface State {
  failure?: string;
}

/** Keeps a fault in one screen from taking the chart down with it. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { failure: messageOf(error) };
  }

  private retry = () => this.setState({ failure: undefined });

  override render() {
    const { children, fallback } = this.props;
    const { failure } = this.state;
    if (failure === undefined) return children;
    if (fallback) return fallback(failure, this.retry);
    return <NotShown failure={failure} retry={this.retry} />;
  }
}

export function NotShown({ failure, retry }: { failure: string; retry: () => void }) {
  return (
    <EmptyState
      icon="warning"
      title="This could not be shown"
      message={failure}
      action={{ title: "Try again", onPress: retry }}
    />
  );
}
