import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { runJob } from "@/jobs/runner";
import { Forecast } from "@/weather/forecast";
import { readPoint } from "@/weather/point";
import { corpusPath, describeCorpus } from "@tests/support/corpus";
import { indexOf } from "@tests/support/grib";

const same = (value) => value;
const WAVES = "gfswave-atlantic-jpeg2000.grib2";

describeCorpus("named quantities agree with ecCodes at a grid point", () => {
  test.each([
    ["waveDirectionDeg", WAVES, "shortName=dirpw", 30, -75, same],
    ["wavePeriodS", WAVES, "shortName=perpw", 30, -75, same],
    ["swellHeightM", WAVES, "shortName=swell,level=1", 30, -75, same],
    ["swellDirectionDeg", WAVES, "shortName=swdir,level=1", 30, -75, same],
    ["swellPeriodS", WAVES, "shortName=swper,level=1", 30, -75, same],
    ["cloudPercent", "ecmwf-ifs-global-0p25-ccsds.grib2", "shortName=tcc", 45, -20, (v) => v * 100],
    ["temperatureC", "route-ecmwf-brittany-10d.grb2", "count=1", 48, -5, (v) => v - 273.15],
  ])("%s of %s", async (key, name, where, lat, lon, convert) => {
    const path = corpusPath(`grib/${name}`);
    const options = ["-F", "%.6f", "-w", where, "-l", `${lat},${lon},1`, path];
    const expected = convert(parseFloat(execFileSync("grib_get", options, { encoding: "utf8" })));
    const index = await indexOf(readFileSync(path));
    const forecast = new Forecast([{ id: name, name, index }]);
    const { validTimeMs } = index.fields[0].product;
    expect((await runJob(readPoint(forecast, { lat, lon }, validTimeMs)))[key]).toBeCloseTo(
      expected,
      1,
    );
  });
});
