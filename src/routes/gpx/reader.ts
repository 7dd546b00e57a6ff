import { InputError } from "@/bytes/errors";
import { baseName } from "@/bytes/names";
import { MB } from "@/bytes/sizes";
import { fileText } from "@/bytes/text";
import type { FileReader } from "@/files/reader";
import { type Job, stage } from "@/jobs/job";
import { filtered, visitAll } from "@/jobs/lists";
import { newId } from "@/platform/ids";
import { type GpxFile, readGpx } from "@/routes/gpx/read";
import { simplified, stretchesOf } from "@/routes/gpx/track";
import type { GpxLine, GpxPoint } from "@/routes/gpx/write";
import { showAdded } from "@/routes/library";
import {
  NO_RECORDS,
  type Records,
  type Route,
  routeTables,
  saveRecords,
  type Waypoint,
} from "@/routes/tables";

const MAX_GPX_MB = 64;
const GARBLED =
  "Some letters in its names are lost, since the file is not in the encoding that it states. " +
  "Save it as UTF-8 to keep them.";

type TrackRoute = GpxLine & { offM: number };

const isGpx = (head: Uint8Array) =>
  // An early "<" rules out most other files before any text is made.
  head.lastIndexOf(0x3c, 70) >= 0 &&
  /^[^<]{0,70}(<(\?|!doctype)[^>]*>\s*)*<(\w+:)?gpx[\s>]/i.test(
    fileText(head).replace(/<!--[^]*?-->\s*/g, ""),
  );

function checkLength(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_MB * MB) {
    throw new InputError(`The GPX file is over the limit of ${MAX_GPX_MB} MB.`);
  }
}

export const gpxReader: FileReader = {
  kind: "gpx",
  tables: routeTables,
  *claim(files) {
    return (yield* filtered(files, ({ head }) => isGpx(head))).map((file) => [file]);
  },
  isNamedLike: (name) => /\.gpx$/i.test(name),
  checkSize(head, sizeBytes) {
    if (isGpx(head)) checkLength(sizeBytes);
  },
  *read(set) {
    const file = set.find(({ name }) => gpxReader.isNamedLike(name)) ?? set[0];
    const { source } = yield* file.extract();
    checkLength(source.size);
    const content = yield* stage(0, 0.8, readGpx(source));
    const fileName = baseName(file.name).replace(/\.gpx$/i, "");
    const tracks = yield* routesOfTracks(content, fileName);
    const added = yield* recordsOf(content.waypoints, [...content.routes, ...tracks], fileName);
    const entryIds = [...added.routes, ...added.waypoints].map(({ id }) => id);
    if (entryIds.length === 0) {
      throw new InputError("The GPX file holds no waypoints, routes or tracks.");
    }
    const isGarbled = [added.waypoints, added.routePoints, added.routes].some((list) =>
      list.some(({ name }) => name.includes("\ufffd")),
    );
    const notes = [tracks.length > 0 && tracksNote(tracks), isGarbled && GARBLED];
    return {
      save: (tx) => saveRecords(tx, NO_RECORDS, added),
      publish: () => showAdded(added),
      entryIds,
      features: added.routes.length > 0 ? ["routes"] : [],
      problems: notes.flatMap((message) =>
        message ? [{ name: file.name, message, tone: "warning" }] : [],
      ),
    };
  },
};

/** Each stretch of a track becomes a route, and a lone point a waypoint. */
function* routesOfTracks(content: GpxFile, fileName: string): Job<TrackRoute[]> {
  const routes: TrackRoute[] = [];
  for (const track of content.tracks) {
    const stretches = yield* stretchesOf(track.segments);
    for (const [i, stretch] of stretches.entries()) {
      const part = stretches.length > 1 ? ` ${i + 1}` : "";
      const name = `${track.name || fileName} (track${part})`;
      if (stretch.length === 1) content.waypoints.push({ ...stretch[0], name });
      else routes.push({ name, ...(yield* simplified(stretch)) });
    }
  }
  return routes;
}

function tracksNote(routes: readonly TrackRoute[]): string {
  const offM = Math.ceil(routes.reduce((most, route) => Math.max(most, route.offM), 1));
  const made = routes.length === 1 ? "a route" : `${routes.length} routes`;
  return (
    `Its track points were simplified into ${made}, up to ${offM} m off the recorded line. ` +
    "Check each leg on the chart before you follow it."
  );
}

/** A route's point with the name and place of one of the file's waypoints is that waypoint. */
function* recordsOf(
  points: readonly GpxPoint[],
  lines: readonly GpxLine[],
  fileName: string,
): Job<Records> {
  const keyOf = ({ name, lat, lon }: GpxPoint) => `${lat} ${lon} ${name}`;
  const waypoints: Waypoint[] = [];
  const routePoints: Waypoint[] = [];
  const store = (list: Waypoint[], { name, lat, lon }: GpxPoint, standIn: string) => {
    list.push({ id: newId(), name: name || standIn, lat, lon });
    return list[list.length - 1].id;
  };
  const listed = new Map<string, string>();
  yield* visitAll(points, (point) => {
    const name = point.name || `${fileName} ${waypoints.length + 1}`;
    listed.set(keyOf({ ...point, name }), store(waypoints, point, name));
  });
  const routes: Route[] = [];
  for (const line of lines) {
    if (line.points.length === 0) continue;
    const ids: string[] = [];
    yield* visitAll(line.points, (point) =>
      ids.push(listed.get(keyOf(point)) ?? store(routePoints, point, `Point ${ids.length + 1}`)),
    );
    const name = line.name || fileName;
    routes.push({ id: newId(), name, waypointIds: ids, activeLeg: null, origin: "manual" });
  }
  return { waypoints, routePoints, routes };
}
