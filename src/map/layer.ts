import type { SkCanvas } from "@shopify/react-native-skia";

import type { Job } from "@/jobs/job";
import type { Projection } from "@/map/camera";
import type { Graphics } from "@/map/graphics";
import type { ThemeName } from "@/ui/themeName";

/** One view of the world to draw. In the app it is a little larger than the screen. */
export interface Scene {
  graphics: Graphics;
  projection: Projection;
  /** Pixels to a point, for layers that make images. */
  pixelRatio: number;
  theme: ThemeName;
  /** The time slider's time. */
  timeMs: number;
}

export interface Preparation {
  /** Draws the layer again now, for instance after each tile. */
  show(): void;
  /** True once a newer scene is waiting. Stop at the next convenient place. */
  readonly superseded: boolean;
}

export interface MapLayer {
  /** Names the layer when it fails. */
  title: string;
  /** Whether the layer must be prepared and drawn again when only the time changes. */
  followsTime?: boolean;
  /** Whether it reads `chartText`, and so must be drawn again after the charts. */
  followsChartText?: boolean;
  /** The slow part: reads, decodes and rasterises what the scene needs. Never runs twice at once. */
  prepare?(scene: Scene, preparation: Preparation): Job<void>;
  /** The quick part: draws whatever is ready, in screen points. It can come before `prepare`. */
  draw(canvas: SkCanvas, scene: Scene): void;
  /** Calls back whenever the layer's own content changes. Returns the way to stop. */
  watch?(changed: () => void): () => void;
}
