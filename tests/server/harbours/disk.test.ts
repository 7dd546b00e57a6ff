import { mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { sweepScratch, withScratch, writeWhole } from "@/server/harbours/disk";

test("what a killed process left is swept, but not a record or work under way", async () => {
  const folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-scratch-"));
  const record = path.join(folder, "index.json");
  await writeWhole(record, "{}");
  await withScratch(folder, (left) =>
    withScratch(folder, async (inUse) => {
      for (const file of [left, inUse]) writeFileSync(file, "chart");
      for (const file of [left, record]) utimesSync(file, 0, 0);
      await sweepScratch(folder);
      expect(readdirSync(folder).sort()).toEqual([path.basename(inUse), "index.json"]);
    }),
  );
  expect(readdirSync(folder)).toEqual(["index.json"]);
  rmSync(folder, { recursive: true });
});
