import { memorySource } from "@/bytes/source";
import { openKap } from "@/charts/kap/image";
import { runJob } from "@/jobs/runner";

import { writeKap } from "../../../tests/support/kapWriter";
import { expectSame } from "../expect";

export default async function checkKap(): Promise<void> {
  const bytes = writeKap({ bbox: [-1, 179, 1, -179], hasIndex: false });
  const image = await runJob(openKap(memorySource(bytes)));
  const { x, y } = image.toPixel(0, 180);
  expectSame("KAP place", [Math.round(x), Math.round(y)], [32, 24]);
  const pixels = await runJob(image.readWindow(31, 1, 2, 1, "day"));
  expectSame("KAP pixels", Array.from(pixels), [255, 255, 255, 255, 170, 210, 240, 255]);
}
