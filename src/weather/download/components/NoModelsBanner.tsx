import { Banner } from "@/ui/Banner";

export function NoModelsBanner({ problem, onRetry }: { problem?: string; onRetry: () => void }) {
  if (!problem) return null;
  const action = { title: "Try again", onPress: onRetry };
  return (
    <Banner tone="warning" title="No forecasts to download" message={problem} action={action} />
  );
}
