import { router } from "expo-router";
import { useSnapshot } from "valtio";

import { harbourCatalogue } from "@/charts/harbour/catalogue";
import { EmptyState } from "@/ui/EmptyState";

interface Props {
  lacks?: string;
  pending: boolean;
  error?: string;
}

export function NoHarbours({ lacks, pending, error }: Props) {
  const { count, loaded, checking, checkedAtMs } = useSnapshot(harbourCatalogue);
  if (count === 0) {
    if (!loaded || checking) return <EmptyState icon="chart" title="Fetching the list…" />;
    const message = checkedAtMs
      ? "The server lists none yet. Look again later."
      : "Connect once to fetch the list. After that you can browse it with no signal.";
    return <EmptyState icon="chart" title="No harbour charts" message={message} />;
  }
  if (lacks === "boat") {
    const action = { title: "Choose a position source", onPress: () => router.push("/position") };
    return <EmptyState icon="boat" title="The boat has no position" action={action} />;
  }
  if (lacks === "route") {
    const action = { title: "Make a route", onPress: () => router.push("/routes") };
    return <EmptyState icon="route" title="No route to look along" action={action} />;
  }
  if (pending) return null;
  if (error) return <EmptyState title="The search failed" message={error} />;
  return <EmptyState title="No chart matches" message="Try fewer letters or a wider area." />;
}
