import { InputError } from "@/bytes/errors";
import { memorySource } from "@/bytes/source";
import type { IncomingRun } from "@/server/forecasts/ingest/incoming";
import { joinSpans, type Span } from "@/server/forecasts/ingest/inventory";
import type { Layout, StepFile } from "@/server/forecasts/ingest/layouts";
import { AbsentError, type Mirror } from "@/server/forecasts/ingest/mirror";
import { indexWhole, naming, timeWords } from "@/server/forecasts/ingest/verify";
import { HOUR_MS } from "@/units/measures";
import type { GribIndex } from "@/weather/grib/field";
import { seriesOf } from "@/weather/grib/series";
import type { NamedQuantity } from "@/weather/quantities";

const CYCLE_MS = 6 * HOUR_MS;
const CYCLES_TRIED = 9;
const FILES_AT_ONCE = 4;

/** Without these a file is of no use. A centre may withdraw any other layer. */
const ESSENTIAL: readonly NamedQuantity[] = ["wind", "pressure", "waves"];

export interface RunSearch {
  /** How far ahead the run must reach. */
  hours: number;
  /** This run alone, in place of the newest. */
  runTimeMs?: number;
  nowMs: number;
  /** Whether the store has the run already, so that its indexes need not be read. */
  isHeld(runTimeMs: number): boolean;
  say(line: string): void;
}

/** A file of a run, with what its index offers. */
interface Order extends StepFile {
  hour: number;
  layers: NamedQuantity[];
  spans: Span[];
}

/** The newest run for which the mirror has the index of every step. */
export async function runOnMirror(
  mirror: Mirror,
  layout: Layout,
  search: RunSearch,
): Promise<IncomingRun> {
  const newestMs = Math.floor(search.nowMs / CYCLE_MS) * CYCLE_MS;
  const recent = Array.from({ length: CYCLES_TRIED }, (_, i) => newestMs - i * CYCLE_MS);
  let cause = `${layout.title} does not reach ${search.hours} hours.`;
  for (const runTimeMs of search.runTimeMs === undefined ? recent : [search.runTimeMs]) {
    const all = layout.hours(new Date(runTimeMs).getUTCHours());
    const hours = all.slice(0, all.findIndex((hour) => hour >= search.hours) + 1);
    if (hours.length === 0) continue;
    const endMs = runTimeMs + hours[hours.length - 1] * HOUR_MS;
    try {
      const read = () => readOrders(mirror, layout, runTimeMs, hours);
      const orders = search.isHeld(runTimeMs) ? undefined : await read();
      const deliver: IncomingRun["deliver"] = async (take) => {
        const wanted = orders ?? (await read());
        reportGaps(wanted, search.say);
        await inParallel(wanted, (order) =>
          naming(order.path, async () => take(await fetchOrder(mirror, order, runTimeMs))),
        );
      };
      return { title: layout.title, runTimeMs, endMs, deliver };
    } catch (error) {
      if (!(error instanceof AbsentError)) throw error;
      cause = error.message;
    }
  }
  throw new InputError(`The mirror has no complete ${layout.title} run. ${cause}`);
}

async function readOrders(mirror: Mirror, layout: Layout, runTimeMs: number, hours: number[]) {
  const stamp = new Date(runTimeMs).toISOString().replace(/\D/g, "");
  const files = hours.flatMap((hour) =>
    layout.files(stamp.slice(0, 8), stamp.slice(8, 10), hour).map((file) => ({ ...file, hour })),
  );
  const orders: Order[] = [];
  const read = (file: (typeof files)[number]) =>
    naming(file.indexPath, async () => {
      const listings = layout.readInventory(await mirror.text(file.indexPath));
      const order: Order = { ...file, layers: [], spans: [] };
      for (const layer of Object.keys(file.wanted) as NamedQuantity[]) {
        const found = listings.filter(({ name }) => file.wanted[layer]?.includes(name));
        if (found.length > 0) order.layers.push(layer);
        else if (ESSENTIAL.includes(layer)) throw new AbsentError(`It lists no ${layer}.`);
        order.spans.push(...found);
      }
      orders.push(order);
    });
  // Steps are published in order, so the last tells in one request that a run is unfinished.
  await read(files[files.length - 1]);
  await inParallel(files.slice(0, -1), read);
  return orders.sort((a, b) => a.hour - b.hour);
}

/** The analysis is not counted, since maxima and totals begin after it. */
function reportGaps(orders: readonly Order[], say: RunSearch["say"]): void {
  const gaps = new Map<string, number>();
  for (const { wanted, layers, hour } of orders) {
    for (const layer of Object.keys(wanted) as NamedQuantity[]) {
      if (hour > 0 && !layers.includes(layer)) gaps.set(layer, (gaps.get(layer) ?? 0) + 1);
    }
  }
  for (const [layer, count] of gaps) say(`The mirror lists no ${layer} at ${count} of the steps.`);
}

async function fetchOrder(mirror: Mirror, order: Order, runTimeMs: number): Promise<GribIndex> {
  const index = await indexWhole(
    memorySource(await mirror.spans(order.path, joinSpans(order.spans))),
  );
  const validTimeMs = runTimeMs + order.hour * HOUR_MS;
  const stranger = index.fields.find(
    (field) => field.runTimeMs !== runTimeMs || field.product.validTimeMs !== validTimeMs,
  );
  if (stranger) {
    const [run, step] = [stranger.runTimeMs, stranger.product.validTimeMs].map(timeWords);
    throw new InputError(`It holds another step: ${step} of the run of ${run}.`);
  }
  // A total over no time at all is listed in the analysis, and makes no layer.
  const expected = order.layers.filter((layer) => order.hour > 0 || ESSENTIAL.includes(layer));
  const lost = expected.filter((layer) => seriesOf(index, layer).length === 0);
  if (lost.length > 0) throw new InputError(`It has no ${lost.join(", ")} where its index says.`);
  return index;
}

/** On a failure, starts no more and waits for the rest, so that nothing is written after it. */
async function inParallel<T>(items: readonly T[], work: (item: T) => Promise<void>): Promise<void> {
  const left = [...items];
  const failures: unknown[] = [];
  const worker = async () => {
    while (left.length > 0 && failures.length === 0) {
      await work(left.shift() as T).catch((error) => failures.push(error));
    }
  };
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, worker));
  if (failures.length > 0) throw failures[0];
}
