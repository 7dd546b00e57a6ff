import { readPolarTable } from "@/boat/polar/table";
import { memorySource } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { findRoute } from "@/routing/engine/findRoute";
import { forecastWind } from "@/routing/engine/forecastWind";
import { geoJsonLand } from "@/routing/engine/land/geoJson";
import { Forecast } from "@/weather/forecast";
import { indexGrib } from "@/weather/grib/gribIndex";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";
import { crossesLand, replayHours, tackingSpeed } from "./replay";

const text = (name) => new TextDecoder().decode(corpusBytes(name));

async function requestOf(passage) {
  const index = await runJob(indexGrib(memorySource(corpusBytes(passage.grib))));
  return {
    ...passage,
    departureMs: Date.parse(passage.departure),
    polar: readPolarTable(text(passage.polar)),
    wind: forecastWind(new Forecast([{ id: "a", name: "a", index }])),
    land: passage.land ? [geoJsonLand("land", text(passage.land))] : [],
  };
}

describeCorpus("real passages", () => {
  test.each(corpusJson("routing/cases.json"))("$name", async (passage) => {
    const request = await requestOf(passage);
    const { departureMs, polar, wind } = request;
    const { state, points, etaMs } = await runJob(findRoute(request));

    expect(state).toBe("done");
    expect(points.at(-1)).toMatchObject({ ...passage.to, timeMs: etaMs });
    const sampler = await runJob(wind.sampler(...wind.timeRange));
    const overBest = (hours) => Math.abs(hours / passage.referenceHours - 1);
    const allowed = passage.name.startsWith("round-") ? 0.01 : 0.005;
    // The reference times are those of a boat that may tack along a leg.
    expect(overBest(replayHours(points, polar, sampler, tackingSpeed))).toBeLessThan(allowed);
    expect(overBest((etaMs - departureMs) / 3_600_000)).toBeLessThan(allowed);
    // Holding every heading, 5° from the next, costs the beat across 180° 0.53%.
    const hours = replayHours(points, polar, sampler);
    expect(overBest(hours)).toBeLessThan(passage.name === "antimeridian" ? 0.0055 : allowed);
    expect(Math.abs((etaMs - departureMs) / 3_600_000 / hours - 1)).toBeLessThan(0.003);
    const rings = passage.land ? corpusJson(passage.land).coordinates.flat() : [];
    expect(crossesLand(points, rings)).toBe(false);
  });

  test("in shifting wind from Marseille to Málaga, hour steps lose under 1% to short ones", async () => {
    const request = await requestOf({
      ...corpusJson("routing/cases.json").find(({ name }) => name === "biscay-azores"),
      from: { lat: 43.2, lon: 5.2 },
      to: { lat: 36.65, lon: -4.4 },
    });
    const msTaken = async (stepMin) =>
      (await runJob(findRoute({ ...request, stepMin }))).etaMs - request.departureMs;
    expect(Math.abs((await msTaken(60)) / (await msTaken(15)) - 1)).toBeLessThan(0.01);
  });
});
