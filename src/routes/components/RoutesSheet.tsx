import { router } from "expo-router";

import { ImportBanner } from "@/files/components/ImportBanner";
import { GpxActions } from "@/routes/components/GpxActions";
import { routeLink } from "@/routes/components/links";
import { routeSummary } from "@/routes/components/routeSummary";
import { shareGpx } from "@/routes/gpx/share";
import { useLibrary } from "@/routes/hooks/useRouteFocus";
import { pointsOf } from "@/routes/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { usePages } from "@/ui/usePages";

export function RoutesSheet() {
  const format = useFormat();
  const { routes, loaded } = useLibrary();
  const { first, end, pager } = usePages(routes.length, "Routes");
  return (
    <Sheet
      title="Routes"
      footer={<Button title="New route" icon="add" onPress={() => router.push("/routes/edit")} />}
    >
      <ImportBanner />
      {pager}
      {routes.length === 0 ? (
        loaded && (
          <EmptyState
            icon="route"
            title="No routes yet"
            message="Tap one out on the chart, import one, or save a routing."
          />
        )
      ) : (
        <Section>
          {routes.slice(first, end).map((route) => (
            <Row
              key={route.id}
              title={route.name}
              subtitle={routeSummary(pointsOf(route), format)}
              value={route.activeLeg != null ? "Following" : undefined}
              chevron
              onPress={() => router.push(routeLink(route.id))}
            />
          ))}
        </Section>
      )}
      <GpxActions onExport={routes.length > 0 ? () => shareGpx(routes, []) : undefined} />
    </Sheet>
  );
}
