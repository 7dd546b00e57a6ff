import { proxy, ref } from "valtio/vanilla";

import { checkPolarSize, readPolar, startsLikePolar } from "@/boat/polar/formats";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import type { Polar } from "@/boat/polar/polar";
import { messageOf } from "@/bytes/errors";
import { baseName } from "@/bytes/names";
import { withoutDamaged } from "@/files/damaged";
import { featureTables } from "@/files/database";
import { reportProblem } from "@/files/imports";
import type { FileReader } from "@/files/reader";
import { awaited } from "@/jobs/job";
import { filtered } from "@/jobs/lists";
import { persisted } from "@/settings/persisted";

const tables = featureTables("polars", [
  `CREATE TABLE polars (
     id TEXT PRIMARY KEY, name TEXT NOT NULL,
     twsBins TEXT NOT NULL, twaBins TEXT NOT NULL, speeds TEXT NOT NULL)`,
]);

/** The imported polars, oldest first. */
export const polarLibrary = proxy({ polars: [] as Polar[] });

/** The Boat sheet's choice. */
export const polarChoice = proxy({ polarId: null as string | null });

const allPolars = (): Polar[] => [...polarLibrary.polars, ...GENERIC_POLARS];

export const polarWithId = (id: string | null): Polar | null =>
  allPolars().find((polar) => polar.id === id) ?? null;

export const boatPolar = (): Polar | null => polarWithId(polarChoice.polarId);

const ROWS = {
  tables,
  table: "polars",
  columns: ["twsBins", "twaBins", "speeds"],
  noun: "polar",
  advice: "Import it again.",
};

/** Never rejects: a failure shows in the import banner. */
export async function loadPolars(): Promise<void> {
  await persisted("polar", polarChoice);
  try {
    await withoutDamaged(ROWS, async (sound) => {
      const rows = await tables.query<Record<keyof Polar, string>>(
        `SELECT * FROM polars WHERE ${sound} ORDER BY rowid`,
      );
      polarLibrary.polars = rows.map(({ id, name, twsBins, twaBins, speeds }) =>
        ref<Polar>({
          id,
          name,
          twsBins: JSON.parse(twsBins),
          twaBins: JSON.parse(twaBins),
          speeds: JSON.parse(speeds),
        }),
      );
    });
  } catch (error) {
    reportProblem("Storage", messageOf(error));
  }
}

export async function deletePolar(id: string): Promise<void> {
  await tables.query("DELETE FROM polars WHERE id = ?", [id]);
  polarLibrary.polars = polarLibrary.polars.filter((polar) => polar.id !== id);
  if (polarChoice.polarId === id) polarChoice.polarId = null;
}

/** A second file of one name is numbered, so that the two can be told apart. */
function freeName(path: string): string {
  const stem = baseName(path).replace(/(.)\.[a-z]+$/i, "$1");
  const taken = new Set(allPolars().map(({ name }) => name));
  let name = stem;
  for (let n = 2; taken.has(name); n++) name = `${stem} (${n})`;
  return name;
}

export const polarReader: FileReader = {
  kind: "polars",
  tables,
  isNamedLike: (name) => /\.pol$/i.test(name),

  *claim(files) {
    return (yield* filtered(files, ({ head }) => startsLikePolar(head))).map((file) => [file]);
  },

  *read([file], { id }) {
    checkPolarSize(file.size ?? 0);
    const { source } = yield* file.extract();
    checkPolarSize(source.size);
    const table = readPolar(yield* awaited(source.read(0, source.size)));
    const name = freeName(file.name);
    const figures = [table.twsBins, table.twaBins, table.speeds].map((it) => JSON.stringify(it));
    return {
      save: (tx) => tx.query("INSERT INTO polars VALUES (?, ?, ?, ?, ?)", [id, name, ...figures]),
      publish() {
        polarLibrary.polars.push(ref({ id, name, ...table }));
        polarChoice.polarId ??= id;
      },
    };
  },
};
