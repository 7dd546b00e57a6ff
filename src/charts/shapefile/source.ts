import { LRUCache } from "lru-cache";

import type { Rows, Table } from "@/charts/shapefile/dbf";
import { depthInMetres, type DepthReading } from "@/charts/shapefile/depths";
import {
  type BlockContent,
  type LayerFiles,
  readBlock,
  type Shape,
} from "@/charts/shapefile/files";
import { type Block, type Extent, type ShapeLayer, turnsInto } from "@/charts/shapefile/layer";
import type { Job } from "@/jobs/job";

const MOST_HELD_BYTES = 24 * 1024 * 1024;
/** What a shape's objects take beside its vertices. */
const SHAPE_BYTES = 300;
const WORK_PER_STEP = 8192;

/** An area's two limits, a line's depth, or one for all the points or for each. NaN is unknown. */
export function depthsOf(shape: Shape, rows: Rows, table: Table | null, reading: DepthReading) {
  if (reading.fields.length === 0)
    return Array.from(shape.z ?? [], (z) => depthInMetres(z, reading));
  return reading.fields.map((name) =>
    depthInMetres(rows.value(shape.row, fieldNamed(table, name)), reading),
  );
}

const fieldNamed = (table: Table | null, name: string | null) =>
  table?.fields.find((field) => field.name === name);

/** A layer's shapes by place. It reads only the blocks in view, and holds the latest. */
export class ShapeSource {
  readonly bytes: number;
  private readonly held: LRUCache<Block, BlockContent>;
  private readonly depthsByShape = new WeakMap<Shape, number[]>();

  constructor(
    readonly name: string,
    readonly layer: ShapeLayer,
    private readonly files: LayerFiles,
  ) {
    const perRecord = SHAPE_BYTES + (files.table?.rowBytes ?? 0);
    const sizeOf = ([, count, , length]: Block) => length + count * perRecord;
    const all = layer.blocks.reduce((sum, block) => sum + sizeOf(block), 1);
    this.bytes = Math.min(all, MOST_HELD_BYTES);
    this.held = new LRUCache({ maxSize: this.bytes, sizeCalculation: (_, key) => sizeOf(key) });
  }

  /** `turns` are those of `turnsInto`. */
  *each(view: Extent, visit: (shape: Shape, rows: Rows, turns: number[]) => void): Job<void> {
    let work = 0;
    for (const block of this.layer.blocks) {
      if (turnsInto(block[4], view).length === 0) continue;
      let content = this.held.get(block);
      if (!content) this.held.set(block, (content = yield* readBlock(this.files, block)));
      for (const shape of content.shapes) {
        const turns = turnsInto(shape.extent, view);
        if (turns.length > 0) visit(shape, content.rows, turns);
        if ((work += turns.length > 0 ? shape.xy.length + 32 : 1) < WORK_PER_STEP) continue;
        work = 0;
        yield;
      }
    }
  }

  /** As `depthsOf`, with an area's shoaler limit first. Empty in a layer without depths. */
  depths(shape: Shape, rows: Rows): number[] {
    const reading = this.layer.look.depths;
    if (!reading) return [];
    let depths = this.depthsByShape.get(shape);
    if (depths) return depths;
    depths = depthsOf(shape, rows, this.files.table, reading);
    if (this.layer.kind === "area" && depths[1] < depths[0]) depths.reverse();
    this.depthsByShape.set(shape, depths);
    return depths;
  }

  /** Of a line, or of one vertex of a set of points. NaN where there is none. */
  depthAt(shape: Shape, rows: Rows, vertex = 0): number {
    const depths = this.depths(shape, rows);
    return depths[depths.length > 1 ? vertex : 0] ?? NaN;
  }

  label(shape: Shape, rows: Rows): string {
    const field = fieldNamed(this.files.table, this.layer.look.labelField);
    return String(rows.value(shape.row, field) ?? "");
  }
}
