import { boundedCache } from "@/bytes/cache";
import type { BlockStore } from "@/charts/raster/blockStore";
import type { RasterLevel } from "@/charts/raster/image";
import {
  averaged,
  blank,
  bytesOf,
  halve,
  paste,
  type Picture,
  pictureOf,
  sketched,
} from "@/charts/raster/reduce";
import { awaited, type Job, JobCancelled } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import type { Box } from "@/map/graphics";
import { log } from "@/platform/log";
import type { ThemeName } from "@/ui/themeName";

const [BLOCK_WIDTH, BLOCK_HEIGHT] = [512, 128];
/** Finer levels are quick to make from the file, and would take most of the space. */
export const FIRST_LEVEL = 2;

const recent = boundedCache<Picture>("rasterBlocks", ({ words }) => words.byteLength);
/** By chart and theme. It outlives an open chart, so that opening again starts no second build. */
const builds = new Map<string, Promise<void>>();

type Block = [level: number, column: number, row: number];

/** A picture halved again and again in one theme's colours. Level n has had n halvings. */
export class Overviews {
  private readonly key: string;
  private readonly top: number;
  private stored = new Set<string>();
  private isListed = false;
  private isBuilt = false;
  private building?: Promise<void>;

  constructor(
    private readonly image: RasterLevel,
    private readonly theme: ThemeName,
    chartId: string,
    private readonly store: BlockStore,
  ) {
    this.key = `${chartId} ${theme}`;
    const blocks = Math.max(image.width / BLOCK_WIDTH, image.height / BLOCK_HEIGHT);
    this.top = Math.max(FIRST_LEVEL, Math.ceil(Math.log2(blocks)));
  }

  /** Gives a sketch while the overviews are being built, and then calls `whenBetter`. */
  *read(level: number, box: Box, whenBetter: () => void): Job<Picture> {
    if (!this.isListed) yield* this.list();
    if (!this.isBuilt) {
      this.building ??= this.build().then(whenBetter);
      return yield* sketched(this.image, level, box, this.theme);
    }
    const whole = blank(box.width, box.height);
    const { x, y, width, height } = box;
    for (let row = Math.floor(y / BLOCK_HEIGHT); row * BLOCK_HEIGHT < y + height; row++) {
      for (let column = Math.floor(x / BLOCK_WIDTH); column * BLOCK_WIDTH < x + width; column++) {
        const block = yield* this.block([level, column, row]);
        paste(whole, block, column * BLOCK_WIDTH - x, row * BLOCK_HEIGHT - y);
      }
    }
    return whole;
  }

  private *list(): Job<void> {
    this.stored = new Set(yield* awaited(this.store.names().catch(() => [])));
    this.isListed = true;
    // A block is stored after those it is made of, so the top one vouches for all.
    this.isBuilt ||= this.stored.has(this.nameOf([this.top, 0, 0]));
  }

  private async build(): Promise<void> {
    const { signal } = this.store;
    const build =
      builds.get(this.key) ??
      runJob(this.buildRow(this.top, 0), { priority: "background", signal }).then(
        () => {},
        (error) => {
          if (!(error instanceof JobCancelled)) log.warn("Could not build overviews", error);
        },
      );
    builds.set(this.key, build);
    await build;
    builds.delete(this.key);
    // After a failure too: the next tile then meets the fault itself, and the sailor is told.
    [this.isBuilt, this.isListed] = [true, false];
  }

  /** Row by row, since a file's rows or strips are decoded across its whole width. */
  private *buildRow(level: number, row: number): Job<void> {
    if (row * BLOCK_HEIGHT * 2 ** level >= this.image.height) return;
    if (level > FIRST_LEVEL) {
      yield* this.buildRow(level - 1, 2 * row);
      yield* this.buildRow(level - 1, 2 * row + 1);
    }
    for (let column = 0; column * BLOCK_WIDTH * 2 ** level < this.image.width; column++) {
      const block: Block = [level, column, row];
      if (!this.stored.has(this.nameOf(block))) yield* this.block(block);
    }
  }

  private nameOf(block: Block): string {
    return `${this.theme}-${block.join("-")}`;
  }

  private *block(block: Block): Job<Picture> {
    const [level, column, row] = block;
    const [x, y] = [column * BLOCK_WIDTH, row * BLOCK_HEIGHT];
    const width = Math.min(BLOCK_WIDTH, Math.ceil(this.image.width / 2 ** level) - x);
    const height = Math.min(BLOCK_HEIGHT, Math.ceil(this.image.height / 2 ** level) - y);
    const name = this.nameOf(block);
    let picture = recent.get(`${this.key} ${name}`);
    if (picture) return picture;

    const isStored = this.stored.has(name);
    const bytes = isStored ? yield* awaited(this.store.read(name).catch(() => null)) : null;
    if (bytes?.length === width * height * 4) picture = pictureOf(bytes, width, height);
    else {
      picture =
        level <= FIRST_LEVEL
          ? yield* averaged(this.image, level, { x, y, width, height }, this.theme)
          : yield* this.fromFiner(block, blank(width, height));
      yield* awaited(this.save(name, picture));
    }
    recent.set(`${this.key} ${name}`, picture);
    return picture;
  }

  private *fromFiner([level, column, row]: Block, picture: Picture): Job<Picture> {
    for (const quarter of [0, 1, 2, 3]) {
      const [across, down] = [quarter & 1, quarter >> 1];
      const [x, y] = [(across * BLOCK_WIDTH) / 2, (down * BLOCK_HEIGHT) / 2];
      if (x >= picture.width || y >= picture.height) continue;
      const finer = yield* this.block([level - 1, column * 2 + across, row * 2 + down]);
      paste(picture, halve(finer), x, y);
      yield;
    }
    return picture;
  }

  /** With a full disk the chart still draws, only more slowly. */
  private async save(name: string, picture: Picture): Promise<void> {
    try {
      await this.store.write(name, bytesOf(picture));
      this.stored.add(name);
    } catch (error) {
      log.warn("Could not keep an overview", error);
    }
  }
}
