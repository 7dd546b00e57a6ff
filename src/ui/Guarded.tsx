import { Children, type ReactNode, useEffect, useId } from "react";
import { proxy, useSnapshot } from "valtio";

import { ErrorBoundary } from "@/ui/ErrorBoundary";
import { Notice } from "@/ui/Notice";

interface Fault {
  text: string;
  retry: () => void;
}

const faults = proxy<Record<string, Fault>>({});

/** Lets each child fail alone. One that throws is left out, and `GuardedFaults` says so. */
export function Guarded({ name, children }: { name: string; children: ReactNode }) {
  const report = (failure: string, retry: () => void) => (
    <Reported text={`${name} could not be shown. Tap to try again. ${failure}`} retry={retry} />
  );
  return Children.map(children, (child) => (
    <ErrorBoundary fallback={report}>{child}</ErrorBoundary>
  ));
}

function Reported({ text, retry }: Fault) {
  const id = useId();
  useEffect(() => {
    faults[id] = { text, retry };
    return () => void delete faults[id];
  }, [id, text, retry]);
  return null;
}

/** One at a time, since a single cause can break many parts. */
export function GuardedFaults() {
  const all = Object.values(useSnapshot(faults));
  if (all.length === 0) return null;
  const retryAll = () => all.forEach(({ retry }) => retry());
  return <Notice tone="danger" text={all[0].text} onPress={retryAll} />;
}
