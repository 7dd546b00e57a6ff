import { InputError } from "@/bytes/errors";
import type { FileReader } from "@/files/reader";
import { awaited } from "@/jobs/job";
import { filtered } from "@/jobs/lists";
import { newId } from "@/platform/ids";
import { readGpx } from "@/routes/gpx/read";
import type { GpxContent, GpxPoint } from "@/routes/gpx/write";
import { showAdded } from "@/routes/library";
import { NO_RECORDS, type Records, routeTables, saveRecords, type Waypoint } from "@/routes/tables";

const MAX_GPX_MB = 64;
const TRACKS_LEFT_OUT = "Its waypoints and routes were imported. Tracks are not read.";

const isGpx = (head: Uint8Array) =>
  // A "<" and an "x" rule out most other files before any text is made.
  head.lastIndexOf(0x3c, 70) >= 0 &&
  head.includes(0x78) &&
  /^[^<]{0,16}(<[?!][^>]*>\s*)*<(\w+:)?gpx[\s>]/.test(String.fromCharCode(...head.filter(Boolean)));

function checkLength(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_MB * 1024 * 1024) {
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
    const content = readGpx(yield* awaited(source.read(0, source.size)));
    const added = recordsOf(content, file.name.replace(/^.*\/|\.gpx$/gi, ""));
    const entryIds = [...added.routes, ...added.waypoints].map(({ id }) => id);
    const hasTracks = content.tracks.length > 0;
    if (entryIds.length === 0) {
      const note = hasTracks ? " Tracks are not read." : "";
      throw new InputError(`The GPX file holds no waypoints or routes.${note}`);
    }
    return {
      save: (tx) => saveRecords(tx, NO_RECORDS, added),
      publish: () => showAdded(added),
      entryIds,
      features: added.routes.length > 0 ? ["routes"] : [],
      problems: hasTracks ? [{ name: file.name, message: TRACKS_LEFT_OUT }] : [],
    };
  },
};

/** A route's point with the name and place of one of the file's waypoints is that waypoint. */
function recordsOf(content: Required<GpxContent>, fileName: string): Records {
  const keyOf = ({ name, lat, lon }: GpxPoint) => `${lat} ${lon} ${name}`;
  const stored = ({ name, lat, lon }: GpxPoint, standIn: string): Waypoint => ({
    id: newId(),
    name: name || standIn,
    lat,
    lon,
  });
  const waypoints = content.waypoints.map((point, i) => stored(point, `${fileName} ${i + 1}`));
  const listed = new Map(waypoints.map((one) => [keyOf(one), one.id]));
  const routePoints: Waypoint[] = [];
  const idOf = (point: GpxPoint, i: number) => {
    const id = listed.get(keyOf(point));
    if (id) return id;
    const own = stored(point, `Point ${i + 1}`);
    routePoints.push(own);
    return own.id;
  };
  const routes = content.routes
    .filter(({ points }) => points.length > 0)
    .map(({ name, points }) => ({
      id: newId(),
      name: name || fileName,
      waypointIds: points.map(idOf),
      activeLeg: null,
      origin: "manual" as const,
    }));
  return { waypoints, routePoints, routes };
}
