import { fileStore } from "@/platform/files";
import { shareFile } from "@/platform/share";
import { type GpxContent, writeGpx } from "@/routes/gpx/write";
import { pointsOf, type Route, type Waypoint } from "@/routes/store";

/** Kept until the next export, since the other app may still be reading it. */
const EXPORT_PATH = "exports/shared.gpx";

export function shareGpx(
  routes: readonly Route[],
  waypoints: readonly Waypoint[] = [],
): Promise<void> {
  const lines = routes.map((route) => ({ name: route.name, points: pointsOf(route) }));
  const all = [...routes, ...waypoints];
  const name = all.length === 1 ? all[0].name.slice(0, 60) : "Fairlead";
  return shareGpxFile(name, { waypoints, routes: lines });
}

export async function shareGpxFile(name: string, content: GpxContent): Promise<void> {
  const writer = await fileStore.create(EXPORT_PATH);
  try {
    await writer.write(new TextEncoder().encode(writeGpx(content)));
  } finally {
    await writer.close();
  }
  await shareFile(EXPORT_PATH, `${name}.gpx`, "application/gpx+xml");
}
