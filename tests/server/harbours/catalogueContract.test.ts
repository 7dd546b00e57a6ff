import { catalogueCharts } from "@/server/harbours/sources/catalogue";
import { corpusBytes } from "@tests/support/corpus";
import { catalogueXml, chartXml } from "@tests/support/harbourCatalogue";
import { harbourContract } from "@tests/support/harbourContract";
import { harbourSource, IMPATIENT } from "@tests/support/harbourSource";

harbourContract("A chart catalogue", async (context) => {
  const remote = await harbourSource();
  const kap = corpusBytes("raster/golfe_morbihan_A1.kap");
  const publish = (bytes, date) =>
    remote.put(
      "/list.xml",
      catalogueXml(chartXml("A1", remote.put("/files/a.kap", bytes), { date })),
    );
  const url = publish(kap, "2024-01-01T00:00:00Z");
  return {
    charts: catalogueCharts({ ...IMPATIENT, url, refreshMs: 0, retries: 1 }, context),
    at: { lat: 47.651, lon: -2.939 },
    newEdition: () => publish(Buffer.concat([kap, Buffer.alloc(4)]), "2025-01-01T00:00:00Z"),
    goDown: () => remote.fail("down", { times: Infinity }),
    remote,
    filesPath: "/files/",
  };
});
