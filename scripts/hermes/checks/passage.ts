import { decode } from "base64-arraybuffer";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import { memorySource } from "@/bytes/source";
import { baseLand } from "@/charts/base/land";
import { runJob } from "@/jobs/runner";
import { findRoute } from "@/routing/engine/findRoute";
import { forecastWind } from "@/routing/engine/forecastWind";
import { Forecast } from "@/weather/forecast";
import { indexGrib } from "@/weather/grib/gribIndex";
import { readPoint } from "@/weather/point";
import { sampleForecast } from "@/weather/sample";
import { expectBetween, expectSame, type SmokeInput } from "../expect";

const NOW_MS = Date.UTC(2026, 4, 1, 12);
/** Off Falmouth and in the Bay of Audierne, with Brittany between them. */
const FROM = { lat: 50.05, lon: -4.95 };
const TO = { lat: 47.85, lon: -4.55 };

/** Writes the sample forecast, decodes it, and routes on it round the base chart's land. */
export default async function checkPassage({ baseChart }: SmokeInput): Promise<void> {
  const index = await runJob(indexGrib(memorySource(await runJob(sampleForecast(NOW_MS)))));
  const forecast = new Forecast([{ id: "sample", name: "Sample", index }]);
  const { wind } = await runJob(readPoint(forecast, FROM, NOW_MS));
  expectBetween("wind in knots", wind?.speedKn ?? NaN, 1, 45);

  const chart = memorySource(new Uint8Array(decode(baseChart)));
  const request = {
    from: FROM,
    to: TO,
    departureMs: NOW_MS,
    stepMin: 60,
    polar: GENERIC_POLARS[0],
    wind: forecastWind(forecast),
    land: [baseLand(async () => chart)],
  };
  const route = await runJob(findRoute(request));
  expectSame("outcome", route.outcome, "arrived");
  expectBetween("hours", ((route.etaMs ?? NaN) - NOW_MS) / 3_600_000, 15, 72);
  const offFinistere = route.points.find(({ lat }) => lat < 48.4)?.lon ?? NaN;
  expectBetween("longitude off Finistère", offFinistere, -7, -4.77);

  const inland = await runJob(findRoute({ ...request, to: { lat: 48.3, lon: -3.5 } }));
  expectSame("outcome inland", inland.outcome, "destinationOnLand");
}
