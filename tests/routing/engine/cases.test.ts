import { readPolarTable } from "@/boat/polar/table";
import { memorySource } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { findRoute } from "@/routing/engine/findRoute";
import { forecastWind } from "@/routing/engine/forecastWind";
import { geoJsonLand } from "@/routing/engine/land/geoJson";
import { Forecast } from "@/weather/forecast";
import { indexGrib } from "@/weather/grib/gribIndex";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";
import { crossesLand, replayHours } from "./replay";

const text = (name) => new TextDecoder().decode(corpusBytes(name));

describeCorpus("real passages", () => {
  test.each(corpusJson("routing/cases.json"))("$name", async (passage) => {
    const index = await runJob(indexGrib(memorySource(corpusBytes(passage.grib))));
    const wind = forecastWind(new Forecast([{ id: "a", name: "a", index }]));
    const polar = readPolarTable(text(passage.polar));
    const land = passage.land ? [geoJsonLand("land", text(passage.land))] : [];
    const departureMs = Date.parse(passage.departure);
    const { state, points, etaMs } = await runJob(
      findRoute({ ...passage, departureMs, polar, wind, land }),
    );

    expect(state).toBe("done");
    expect(points.at(-1)).toMatchObject({ ...passage.to, timeMs: etaMs });
    const hours = replayHours(points, polar, await runJob(wind.sampler(...wind.timeRange)));
    // Beating on headings 5° apart costs this passage 0.52%, however long it is refined.
    const offshore = passage.name === "antimeridian" ? 0.0055 : 0.005;
    const allowed = passage.name.startsWith("round-") ? 0.01 : offshore;
    expect(Math.abs(hours / passage.referenceHours - 1)).toBeLessThan(allowed);
    expect(Math.abs((etaMs - departureMs) / 3_600_000 / hours - 1)).toBeLessThan(0.003);
    const rings = passage.land ? corpusJson(passage.land).coordinates.flat() : [];
    expect(crossesLand(points, rings)).toBe(false);
  });
});
