import { cpSync, rmSync } from "node:fs";

import { folderCharts } from "@/server/harbours/sources/folder";
import { cellOf } from "@tests/support/cells";
import { corpusBytes, corpusPath } from "@tests/support/corpus";
import { harbourContract } from "@tests/support/harbourContract";

harbourContract(
  "A folder",
  ({ folder, ...context }) => {
    const cell = "s57/chesapeake/US4MD81M";
    const copy = (filter?) => cpSync(corpusPath(cell), folder, { recursive: true, filter });
    copy((file) => !file.endsWith(".003"));
    const [south, west, north, east] = cellOf(corpusBytes(`${cell}/US4MD81M.000`)).bbox;
    return {
      charts: folderCharts({ dir: folder, rescanMs: 0 }, context),
      at: { lat: (south + north) / 2, lon: (west + east) / 2 },
      newEdition: () => copy((file) => !/\.(00[012]|TXT)$/.test(file)),
      goDown: () => rmSync(folder, { recursive: true }),
    };
  },
  { isRemote: false },
);
