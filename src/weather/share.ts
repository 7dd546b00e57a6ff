import { runJob } from "@/jobs/runner";
import { fileStore } from "@/platform/files";
import { shareFile } from "@/platform/share";
import { inSimplePacking } from "@/weather/greatCircle/share";
import type { GribFile } from "@/weather/gribFiles";
import { openForecast } from "@/weather/store";

/** Kept until the next export, since the other app may still be reading it. */
const EXPORT_PATH = "exports/shared.grb";

export async function shareWeatherFile(file: GribFile): Promise<void> {
  const path = file.isGreatCircle ? await exportSimplyPacked(file) : (file.path ?? "");
  await shareFile(path, sharedName(file.name), "application/octet-stream");
}

async function exportSimplyPacked({ id }: GribFile): Promise<string> {
  const { files } = await runJob(openForecast([id]));
  const bytes = await runJob(inSimplePacking(files[0].index));
  const writer = await fileStore.create(EXPORT_PATH);
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
  return EXPORT_PATH;
}

/** What is stored is unpacked GRIB, and other programs know it by its ending. */
function sharedName(name: string): string {
  const bare = name.replace(/\.(gz|bz2|zip)$/i, "");
  return /\.gri?b[12]?$/i.test(bare) ? bare : `${bare}.grb`;
}
