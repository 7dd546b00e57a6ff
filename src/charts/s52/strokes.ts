import type { LineStyle } from "@/charts/s52/lines";
import type { ColourToken } from "@/charts/s52/palette";
import type { Pattern } from "@/charts/s52/patterns";
import type { TileEdges } from "@/charts/s52/tileEdges";
import { type Commands, traceLine, traceRing } from "@/charts/s52/trace";
import type { EdgeUse } from "@/charts/s57/cell";

export type Ink =
  | { kind: "fill" | "tint"; colour: ColourToken }
  | { kind: "pattern"; pattern: Pattern }
  | { kind: "line"; style: LineStyle };

/** One path for Skia. */
export interface Batch {
  ink: Ink;
  order: number;
  commands: Commands;
}

/** Keeps each call to Skia short. */
const BATCH_COMMANDS = 1500;
const KIND_ORDER = { fill: 0, tint: 1, pattern: 2, line: 3 };
const ACCURATE = [0, 1, 10, 11];

/** Gathers what a tile shows into few paths, in the order of drawing. */
export class TileStrokes {
  private readonly batches: Batch[] = [];
  private readonly open = new Map<string, Batch>();
  private readonly stroked = new Map<LineStyle, Uint8Array>();

  constructor(
    private readonly edges: TileEdges,
    private readonly shore: Uint8Array,
  ) {}

  addArea(rings: EdgeUse[][], priority: number, ink: Ink): void {
    const { commands } = this.batchOf(priority, ink);
    rings.forEach((ring, i) => traceRing(ring, i > 0, this.edges, commands));
  }

  /** A magenta limit that follows the shore would only bury the coastline and its piers. */
  addOutline(rings: EdgeUse[][], priority: number, style: LineStyle): void {
    const stopsAtShore = style.colour === "CHMGD" || style.colour === "CHMGF";
    for (const ring of rings) {
      const atSea = stopsAtShore ? ring.filter(({ edge }) => !this.shore[edge.index]) : ring;
      this.addLine(atSea.length > 0 ? atSea : ring, priority, style);
    }
  }

  addLine(uses: EdgeUse[], priority: number, style: LineStyle): void {
    const { edges } = this;
    let done = this.stroked.get(style);
    if (!done) this.stroked.set(style, (done = new Uint8Array(this.shore.length)));
    let along = 0;
    // A doubtful edge keeps its colour and width, and so its path.
    let batch: Batch | undefined;
    for (const { edge, reversed, hidden } of uses) {
      // Two areas' dashes on one edge would fill each other's gaps.
      if (!hidden && !done[edge.index] && edges.isNear(edge)) {
        done[edge.index] = 1;
        const drawn = style.doubtful && !ACCURATE.includes(edge.quality) ? style.doubtful : style;
        if (!batch || batch.commands.length > BATCH_COMMANDS) {
          batch = this.batchOf(priority, { kind: "line", style });
        }
        traceLine(edges.pointsOf(edge), reversed, along, drawn, batch.commands);
      }
      if (style.repeat || style.doubtful) along += edges.lengthOf(edge);
    }
  }

  /** Ties go by name, so that every tile stacks two styles the same way. */
  inOrder(): Batch[] {
    const drawn = this.batches.filter(({ commands }) => commands.length > 0);
    return drawn.sort((a, b) => {
      if (a.order !== b.order) return a.order - b.order;
      const [first, second] = [nameOf(a.ink), nameOf(b.ink)];
      return first === second ? 0 : first < second ? 1 : -1;
    });
  }

  private batchOf(priority: number, ink: Ink): Batch {
    const key = `${priority} ${ink.kind} ${nameOf(ink)}`;
    let batch = this.open.get(key);
    if (!batch || batch.commands.length > BATCH_COMMANDS) {
      batch = { ink, order: priority * 4 + KIND_ORDER[ink.kind], commands: [] };
      this.open.set(key, batch);
      this.batches.push(batch);
    }
    return batch;
  }
}

/** Lines of one colour and width share a path, since their dashes are already cut. */
function nameOf(ink: Ink): string {
  if (ink.kind === "line") return ink.style.colour + ink.style.width;
  return ink.kind === "pattern" ? ink.pattern.motif.join() : ink.colour;
}
