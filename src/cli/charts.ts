import { InputError } from "@/bytes/errors";
import { baseName } from "@/bytes/names";
import type { ByteSource } from "@/bytes/source";
import type { ChartInfo, OpenFile } from "@/charts/chart";
import { type Shelf } from "@/charts/library/importer";
import { describeCharts } from "@/charts/library/importers";
import { byName } from "@/charts/library/sets";
import { standInForDevice } from "@/charts/s63/keyring";
import { importAdminKey, resetAdminKey } from "@/charts/s63/store";
import { asOf } from "@/charts/s63/expiry";
import { findInputs, openInputs } from "@/cli/inputs";
import { aboutFile, runWithProgress } from "@/cli/output";
import type { FoundFile } from "@/files/unwrap";
import { newId } from "@/platform/ids";

const MAX_KEY_BYTES = 64 * 1024;

/** What opens S-63 charts. */
export interface ProtectionOptions {
  permit?: string;
  hwId?: string;
  adminKey?: string;
  today?: number;
}

/** The charts in some files, folders and archives, read as one import. Some may be in error. */
export async function loadCharts(
  paths: readonly string[],
  { permit, hwId, adminKey, today = Date.now() }: ProtectionOptions = {},
): Promise<{ charts: ChartInfo[]; openFile: OpenFile }> {
  standInForDevice({ hwId: hwId ?? null, nowMs: today });
  if (!adminKey) resetAdminKey();
  else {
    const [{ source }] = await openInputs(adminKey);
    await aboutFile(adminKey, async () =>
      importAdminKey(await source.read(0, MAX_KEY_BYTES), today),
    );
  }
  const problems: string[] = [];
  const files: FoundFile[][] = [];
  for (const path of permit ? [...paths, permit] : paths)
    files.push(await findInputs(path, problems));

  const sources = new Map<string, ByteSource>();
  const openFile: OpenFile = async ({ path }) => sources.get(path) as ByteSource;
  const shelf: Shelf = {
    installed: [],
    openFile,
    *take(file) {
      const [{ source }, path] = [yield* file.extract(), newId()];
      sources.set(path, source);
      return { name: baseName(file.name), path, sizeBytes: source.size };
    },
    tell: (name, message) => problems.push(`${name}: ${message}`),
    alsoSave() {},
  };
  const arrivals = await runWithProgress("Reading", describeCharts(files.flat(), shelf));
  if (paths.length > 0 && arrivals.length === 0) {
    throw new InputError(problems[0] ?? `${paths.join(", ")}: no chart that Fairlead reads.`);
  }
  for (const problem of problems) process.stderr.write(`warning: ${problem}\n`);
  return { charts: arrivals.map(({ chart }) => asOf(chart, today)).sort(byName), openFile };
}
