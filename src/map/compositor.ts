import type { SkCanvas, SkPicture } from "@shopify/react-native-skia";

import { messageOf } from "@/bytes/errors";
import { runJob } from "@/jobs/runner";
import type { Projection } from "@/map/camera";
import { chartText } from "@/map/chartText";
import type { MapLayer, Scene } from "@/map/layer";

/** Every layer drawn for one view. A gesture moves this picture until the next is ready. */
interface Frame {
  picture: SkPicture;
  projection: Projection;
}

export interface CompositorHost {
  /** Takes over the frame's picture, and disposes of it. */
  present(frame: Frame): void;
  /** The cause when a layer fails, and null when it works again. */
  report(layer: MapLayer, failure: string | null): void;
  nextFrame(then: () => void): void;
}

interface Slot {
  layer: MapLayer;
  picture?: SkPicture;
  needsDrawing: boolean;
  needsPreparing: boolean;
  preparing: boolean;
  failures: { draw?: string; prepare?: string };
  stopWatching?: () => void;
}

/** Keeps one recorded picture a layer, so that a moving boat does not redraw the chart under it. */
export class Compositor {
  private readonly slots: Slot[];
  private scene?: Scene;
  private framePending = false;

  constructor(
    layers: readonly MapLayer[],
    private readonly host: CompositorHost,
  ) {
    this.slots = layers.map((layer) => {
      const slot: Slot = {
        layer,
        needsDrawing: true,
        needsPreparing: true,
        preparing: false,
        failures: {},
      };
      slot.stopWatching = layer.watch?.(() => this.refresh(slot));
      return slot;
    });
  }

  /** True when everything that the scene needs has been drawn. */
  get settled(): boolean {
    return !this.framePending && this.slots.every((slot) => !slot.preparing);
  }

  show(scene: Scene): void {
    const before = this.scene;
    this.scene = scene;
    const sameView = before?.projection === scene.projection && before.theme === scene.theme;
    for (const slot of this.slots) {
      if (!sameView || (slot.layer.followsTime && before.timeMs !== scene.timeMs)) {
        // What is quick to prepare is then in the next frame, and is not recorded twice.
        this.refresh(slot, true);
      }
    }
  }

  close(): void {
    this.scene = undefined;
    for (const slot of this.slots) {
      slot.stopWatching?.();
      slot.picture?.dispose();
    }
  }

  private refresh(slot: Slot, atOnce = false): void {
    slot.needsPreparing = true;
    this.redraw(slot);
    if (!slot.preparing) void this.prepare(slot, atOnce);
  }

  private async prepare(slot: Slot, atOnce: boolean): Promise<void> {
    const { layer } = slot;
    const preparation = {
      show: () => this.redraw(slot),
      get superseded() {
        return slot.needsPreparing;
      },
    };
    slot.preparing = true;
    while (layer.prepare && this.scene && slot.needsPreparing) {
      slot.needsPreparing = false;
      try {
        await runJob(layer.prepare(this.scene, preparation), { priority: "screen", atOnce });
        this.note(slot, "prepare", undefined);
      } catch (error) {
        this.note(slot, "prepare", messageOf(error));
      }
      this.redraw(slot);
      atOnce = false;
    }
    slot.preparing = false;
  }

  private redraw(slot: Slot): void {
    slot.needsDrawing = true;
    if (this.framePending) return;
    this.framePending = true;
    this.host.nextFrame(() => {
      this.framePending = false;
      if (this.scene) this.compose(this.scene);
    });
  }

  private compose(scene: Scene): void {
    const { revision } = chartText;
    const pictures = this.slots.map((slot) => {
      if (slot.layer.followsChartText && chartText.revision !== revision) slot.needsDrawing = true;
      return this.pictureOf(slot, scene);
    });
    const picture = record(scene, (canvas) => pictures.forEach((one) => canvas.drawPicture(one)));
    this.host.present({ picture, projection: scene.projection });
  }

  private pictureOf(slot: Slot, scene: Scene): SkPicture {
    if (slot.picture && !slot.needsDrawing) return slot.picture;
    slot.needsDrawing = false;
    slot.picture?.dispose();
    return (slot.picture = record(scene, (canvas) => {
      // One broken layer must not take the boat or the chart with it.
      try {
        slot.layer.draw(canvas, scene);
        this.note(slot, "draw", undefined);
      } catch (error) {
        this.note(slot, "draw", messageOf(error));
      }
    }));
  }

  private note(slot: Slot, step: keyof Slot["failures"], failure: string | undefined): void {
    if (slot.failures[step] === failure) return;
    slot.failures[step] = failure;
    this.host.report(slot.layer, slot.failures.prepare ?? slot.failures.draw ?? null);
  }
}

function record({ graphics, projection }: Scene, draw: (canvas: SkCanvas) => void): SkPicture {
  const { width, height } = projection.size;
  const recorder = graphics.skia.PictureRecorder();
  draw(recorder.beginRecording(graphics.skia.XYWHRect(0, 0, width, height)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
