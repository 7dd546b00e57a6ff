import type { SkCanvas, SkImage, SkRect, SkSurface } from "@shopify/react-native-skia";

import { SHARE_BYTES } from "@/bytes/cache";
import { s52Colour } from "@/charts/s52/palette";
import type { ChartSymbol, ColourOf } from "@/charts/s52/symbol";
import { RADIANS } from "@/geo/position";
import type { Job } from "@/jobs/job";
import type { ScreenPoint } from "@/map/camera";
import type { Graphics } from "@/map/graphics";
import type { Scene } from "@/map/layer";
import { INTERSECT } from "@/map/skiaEnums";

const PAGE_PIXELS = 1024;
export const MAX_PAGES = SHARE_BYTES.symbols / (PAGE_PIXELS * PAGE_PIXELS * 4);
/** Larger symbols are mostly empty, such as a light's ring, and are painted in place. */
const MAX_SPRITE_POINTS = 96;
/** Shelves come in steps of this height, so that symbols of like size share one. */
const SHELF_STEP = 16;

export interface PlacedSymbol extends ScreenPoint {
  symbol: ChartSymbol;
}

interface Page {
  surface: SkSurface;
  /** Null until it is next needed after a symbol was added. */
  image: SkImage | null;
  usedHeight: number;
}

interface Sprite {
  page: Page;
  source: SkRect;
  halfWidth: number;
  halfHeight: number;
}

/** Symbols rasterised when first seen, so that hundreds cost a draw call or two. */
export class SymbolAtlas {
  readonly pages: Page[] = [];
  private readonly sprites = new Map<string, Sprite>();
  private readonly shelves = new Map<number, { page: Page; x: number; y: number }>();
  private look = "";
  private density = 2;
  private colour: ColourOf = (token) => token;

  constructor(private readonly graphics: Graphics) {}

  /** Rasterises the new ones between pauses, which a first view has hundreds of. */
  *prepare(scene: Scene, symbols: readonly ChartSymbol[]): Job<void> {
    this.adopt(scene);
    for (const symbol of symbols) {
      if (symbol.sizePoints > MAX_SPRITE_POINTS || this.sprites.has(symbol.key)) continue;
      if (this.pages.length >= MAX_PAGES) return;
      this.spriteOf(symbol);
      yield;
    }
  }

  /** Draws in the order given. Symbols that never overlap may go in any, which takes fewer calls. */
  draw(canvas: SkCanvas, scene: Scene, placed: readonly PlacedSymbol[], anyOrder = false): void {
    this.adopt(scene);
    const { upDeg } = scene.projection.camera;
    const batches: { page: Page | null; members: PlacedSymbol[] }[] = [];
    for (const member of placed) {
      const { symbol } = member;
      if (!scene.projection.holds(member, Math.max(symbol.sizePoints, symbol.heightPoints ?? 0)))
        continue;
      const page = symbol.sizePoints > MAX_SPRITE_POINTS ? null : this.spriteOf(symbol).page;
      const batch = anyOrder ? batches.find((each) => each.page === page) : batches.at(-1);
      if (batch?.page === page) batch.members.push(member);
      else batches.push({ page, members: [member] });
    }
    for (const { page, members } of batches) {
      if (page) this.drawSprites(canvas, page, members, upDeg);
      else for (const member of members) this.paintInPlace(canvas, member, upDeg);
    }
    if (this.pages.length > MAX_PAGES) this.clear();
  }

  private drawSprites(canvas: SkCanvas, page: Page, members: PlacedSymbol[], upDeg: number): void {
    const { graphics, density } = this;
    const sources: SkRect[] = [];
    const places = members.map(({ symbol, x, y }) => {
      const { source, halfWidth, halfHeight } = this.spriteOf(symbol);
      sources.push(source);
      const turn = screenTurnDeg(symbol, upDeg) * RADIANS;
      const cos = Math.cos(turn) / density;
      const sin = Math.sin(turn) / density;
      const left = x - halfWidth * cos + halfHeight * sin;
      return graphics.skia.RSXform(cos, sin, left, y - halfWidth * sin - halfHeight * cos);
    });
    page.image ??= page.surface.makeImageSnapshot();
    canvas.drawAtlas(page.image, sources, places, graphics.fill("#000"));
  }

  private paintInPlace(canvas: SkCanvas, { symbol, x, y }: PlacedSymbol, upDeg: number): void {
    const saved = canvas.save();
    canvas.translate(x, y);
    canvas.rotate(screenTurnDeg(symbol, upDeg), 0, 0);
    symbol.paint(canvas, this.graphics, this.colour);
    canvas.restoreToCount(saved);
  }

  private spriteOf(symbol: ChartSymbol): Sprite {
    const known = this.sprites.get(symbol.key);
    if (known) return known;
    const { graphics, density } = this;
    // The spare pixel on each side keeps neighbours from bleeding in.
    const halfWidth = Math.ceil((symbol.sizePoints * density) / 2) + 1;
    const halfHeight = Math.ceil(((symbol.heightPoints ?? symbol.sizePoints) * density) / 2) + 1;
    const { page, x, y } = this.allot(2 * halfWidth, 2 * halfHeight);
    const source = graphics.skia.XYWHRect(x, y, 2 * halfWidth, 2 * halfHeight);
    page.image?.dispose();
    page.image = null;
    const canvas = page.surface.getCanvas();
    const saved = canvas.save();
    canvas.clipRect(source, INTERSECT, false);
    canvas.translate(x + halfWidth, y + halfHeight);
    canvas.scale(density, density);
    symbol.paint(canvas, graphics, this.colour);
    canvas.restoreToCount(saved);
    const sprite = { page, source, halfWidth, halfHeight };
    this.sprites.set(symbol.key, sprite);
    return sprite;
  }

  private allot(width: number, height: number) {
    const shelfHeight = Math.ceil(height / SHELF_STEP) * SHELF_STEP;
    let shelf = this.shelves.get(shelfHeight);
    if (!shelf || shelf.x + width > PAGE_PIXELS) {
      const page =
        this.pages.find((each) => each.usedHeight + shelfHeight <= PAGE_PIXELS) ?? this.addPage();
      shelf = { page, x: 0, y: page.usedHeight };
      page.usedHeight += shelfHeight;
    }
    this.shelves.set(shelfHeight, { ...shelf, x: shelf.x + width });
    return shelf;
  }

  private addPage(): Page {
    const surface = this.graphics.skia.Surface.Make(PAGE_PIXELS, PAGE_PIXELS);
    if (!surface) throw new Error("No memory for the chart's symbols");
    surface.getCanvas().clear(this.graphics.skia.Color("transparent"));
    const page = { surface, image: null, usedHeight: 0 };
    this.pages.push(page);
    return page;
  }

  private adopt({ theme, pixelRatio }: Scene): void {
    const look = `${theme} ${pixelRatio}`;
    if (look === this.look) return;
    this.clear();
    this.look = look;
    // At least twice the points, so that a symbol between pixels stays sharp on a plain screen.
    this.density = Math.max(2, pixelRatio);
    this.colour = (token) => s52Colour(token, theme);
  }

  private clear(): void {
    for (const { image, surface } of this.pages.splice(0)) {
      image?.dispose();
      surface.dispose();
    }
    this.sprites.clear();
    this.shelves.clear();
  }
}

function screenTurnDeg({ turnDeg }: ChartSymbol, upDeg: number): number {
  return turnDeg === undefined ? 0 : turnDeg - upDeg;
}

const atlases = new WeakMap<Graphics, SymbolAtlas>();

/** The one atlas that every chart shares. */
export function symbolAtlas(graphics: Graphics): SymbolAtlas {
  let atlas = atlases.get(graphics);
  if (!atlas) atlases.set(graphics, (atlas = new SymbolAtlas(graphics)));
  return atlas;
}
