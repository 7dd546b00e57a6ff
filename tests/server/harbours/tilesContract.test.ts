import { tileCharts } from "@/server/harbours/sources/tiles";
import { corpusPath } from "@tests/support/corpus";
import { harbourContract } from "@tests/support/harbourContract";
import { harbourSource, IMPATIENT } from "@tests/support/harbourSource";
import { PROTOCOLS, tileAnswers, tilesIn, writeList } from "@tests/support/tileService";

const bounds = { south: 43.078, west: -70.728, north: 43.084, east: -70.718 };
const harbours = [{ id: "portsmouth", name: "Portsmouth", minZoom: 14, bounds }];
const PATIENCE = { ...IMPATIENT, retries: 1 };

for (const [name, address, service] of [PROTOCOLS[0], PROTOCOLS[3], PROTOCOLS[4]]) {
  harbourContract(name, async (context) => {
    const tiles = tilesIn(corpusPath("mbtiles/derived_portsmouth_sparse.mbtiles"));
    const remote = await harbourSource(tileAnswers(tiles));
    const listFile = writeList({ service, harbours });
    const settings = { ...PATIENCE, url: remote.url + address, listFile, requestsPerSecond: 1000 };
    return {
      charts: tileCharts(settings, context),
      at: { lat: 43.081, lon: -70.722 },
      remote,
      filesPath: service.protocol === "wmts" ? "/rest/day" : address.slice(0, 4),
      newEdition() {
        tiles.delete("16/19893/24060");
        writeList({ service, harbours, editionDate: "2025-02-01" }, listFile);
      },
      goDown: () => remote.fail("down", { times: Infinity }),
    };
  });
}
