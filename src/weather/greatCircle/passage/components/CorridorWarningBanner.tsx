import { router } from "expo-router";

import { Banner } from "@/ui/Banner";
import { type CorridorWarning, widerRequestLink } from "@/weather/greatCircle/passage/routeWarning";

export function CorridorWarningBanner({ warning }: { warning: CorridorWarning }) {
  return (
    <Banner
      tone="warning"
      message={warning.message}
      action={{ title: "Ask wider", onPress: () => router.push(widerRequestLink(warning)) }}
    />
  );
}
