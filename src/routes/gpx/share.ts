import { fileStore } from "@/platform/files";
import { shareFile } from "@/platform/share";
import { type GpxContent, writeGpx } from "@/routes/gpx/write";
import { pointsOf } from "@/routes/store";
import type { Route, Waypoint } from "@/routes/tables";

/** Kept until the next export, since the other app may still be reading it. */
const EXPORT_PATH = "exports/shared.gpx";

export function shareGpx(
  routes: readonly Route[],
  waypoints: readonly Waypoint[] = [],
): Promise<void> {
  const lines = routes.map((route) => ({ name: route.name, points: pointsOf(route) }));
  const all = [...routes, ...waypoints];
  const name = all.length === 1 ? all[0].name : "Fairlead";
  return shareGpxFile(name, { waypoints, routes: lines });
}

/** A name that every file system takes, cut between whole characters. */
export function fileStem(name: string): string {
  const plain = name.replace(/[\0-\x1f\x7f/\\:*?"<>|\u202a-\u202e\u2066-\u2069]/g, "-");
  const stem = [...plain].slice(0, 60).join("");
  return stem.replace(/^[.\s]+|[.\s]+$/g, "") || "Fairlead";
}

export async function shareGpxFile(name: string, content: GpxContent): Promise<void> {
  const writer = await fileStore.create(EXPORT_PATH);
  try {
    await writer.write(new TextEncoder().encode(writeGpx(content)));
  } finally {
    await writer.close();
  }
  await shareFile(EXPORT_PATH, `${fileStem(name)}.gpx`, "application/gpx+xml");
}
