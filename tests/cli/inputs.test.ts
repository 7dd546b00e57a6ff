import { createHash } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { gunzipSync } from "node:zlib";

import { unzipSync } from "fflate";

import { openInputs } from "@/cli/inputs";
import { corpusBytes, corpusPath, describeCorpus } from "@tests/support/corpus";

const md5 = (bytes) => createHash("md5").update(bytes).digest("hex");
const digests = async (name) =>
  Promise.all(
    (await openInputs(corpusPath(name))).map(async ({ source }) =>
      md5(await source.read(0, source.size)),
    ),
  );

test("a missing path is named", async () => {
  await expect(openInputs("no-such.grb")).rejects.toThrow("no-such.grb: no such file or folder");
});

test("a cell named by its base file comes with its updates", async () => {
  const folder = mkdtempSync(join(tmpdir(), "cell-"));
  for (const name of ["A.000", "A.001", "A.002", "A.TXT", "B.001"])
    writeFileSync(join(folder, name), name);
  const inputs = await openInputs(join(folder, "A.000"));
  rmSync(folder, { recursive: true });
  expect(inputs.map(({ name }) => basename(name))).toEqual(["A.000", "A.001", "A.002"]);
});

describeCorpus("real archives", () => {
  test("gzip and bzip2 give the bytes that their own tools give", async () => {
    const gz = "grib/arome-ccsds-accumulated.grib2.gz";
    expect(await digests(gz)).toEqual([md5(gunzipSync(corpusBytes(gz)))]);
    expect(await digests("grib/route-zygrib-gfs-us-east-bermuda-8d.grb.bz2")).toEqual([
      "ebfd0003a21831d0daa09ff136f042d4",
    ]);
  });

  test.each(["grib/era5-uk-several-files.zip", "s57/boston/US5BOSCC.zip"])("%s", async (name) => {
    const files = Object.entries(unzipSync(corpusBytes(name))).filter(
      ([path]) => !path.endsWith("/"),
    );
    expect(await digests(name)).toEqual(files.map(([, bytes]) => md5(bytes)));
  });

  test("a folder gives the files in it and in its archives", async () => {
    const names = (await openInputs(corpusPath("s57/boston"))).map(({ name }) => name);
    expect(names).toContainEqual(expect.stringMatching(/^boston\/US5BOSCC\.zip\/.*US5BOSCC\.000$/));
  });
});
