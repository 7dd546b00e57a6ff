import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import fc from "fast-check";
import { InputError } from "@/bytes/errors";
import { joinBytes } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { jpeg2000 } from "@/weather/grib/packings/jpeg2000/unpack";
import { unpackField } from "@/weather/grib/values";
import { gridOf, indexOf, message } from "@tests/support/grib";

const folder = mkdtempSync(path.join(tmpdir(), "jpeg2000-"));
afterAll(() => rmSync(folder, { recursive: true }));
const run = (tool, words) =>
  execFileSync(tool, words.split(" "), { cwd: folder, encoding: "utf8", stdio: "pipe" });
const read = (name) => new Uint8Array(readFileSync(path.join(folder, name)));
const write = (name, bytes) => writeFileSync(path.join(folder, name), bytes);
const describeWith = (tool) => (spawnSync(tool, ["-h"]).error ? describe.skip : describe);

const PLAIN = { reference: 0, binaryScale: 0, decimalScale: 0, bits: 16 };
const decode = (bytes, count, header = PLAIN) =>
  runJob(jpeg2000(header, joinBytes([bytes, new Uint8Array(4)]), count));
const worstGap = (found, wanted) =>
  wanted.reduce((gap, value, i) => Math.max(gap, Math.abs(value - found[i])), 0);

test("a constant field has no image", async () => {
  const values = await decode(new Uint8Array(0), 3, { ...PLAIN, bits: 0, reference: 7 });
  expect([...values]).toEqual([7, 7, 7]);
});

describeWith("grib_set")("fields that ecCodes repacks", () => {
  test.each([1, 2, 8, 12, 16, 23, 25])("%i bits", async (bits) => {
    const swell = (lat, lon) => 5 + 4 * Math.sin(lat * lon);
    write("in.grb2", message(swell, { grid: gridOf(10, 0, 50, 70, 1) }));
    run("grib_set", `-r -s bitsPerValue=${bits} in.grb2 wide.grb2`);
    run("grib_set", "-r -s packingType=grid_jpeg wide.grb2 out.grb2");
    const rows = run("grib_get_data", "-F %.9g out.grb2").trim().split("\n").slice(1);
    const index = await indexOf(read("out.grb2"));
    expect(index.fields[0].packing).toMatchObject({ kind: "2.40", bits });
    const { values } = await runJob(unpackField(index, index.fields[0]));
    expect(
      worstGap(
        values,
        rows.map((row) => Number(row.trim().split(/\s+/)[2])),
      ),
    ).toBeLessThan(1e-6);
  });
});

describeWith("opj_compress")("images that OpenJPEG writes", () => {
  const COUNT = 93 * 71;
  const source = Uint16Array.from({ length: COUNT }, (_, i) =>
    i % 93 < 30 ? 9 : 30000 + 20000 * Math.sin(i / 15) + ((i * i) % 251),
  );
  function encode(options, name = "out.j2k", shape = "93,71") {
    write("in.rawl", source);
    run("opj_compress", `-i in.rawl -F ${shape},1,16,u -o ${name} ${options}`);
    return read(name);
  }

  test.each(
    [
      ["-n 1"],
      ["-n 6", "out.jp2"],
      ["-n 1", "out.j2k", `${COUNT},1`],
      ["-n 3 -t 23,35 -d 5,3 -T 2,1 -TP R -PLT"],
      ["-b 4,256 -SOP -EPH -r 20,5,1"],
      ["-n 3 -POC T1=0,0,1,2,1,CPRL/T1=2,0,1,3,1,LRCP"],
      ...["LRCP", "RLCP", "RPCL", "PCRL", "CPRL"].map((order) => [
        `-n 3 -p ${order} -c [32,16],[8,16] -b 8,8 -r 9,3,1 -t 50,50 -d 3,7`,
      ]),
      ...[1, 2, 4, 8, 16, 32, 63].map((style) => [`-M ${style} -r 9,3,1`]),
    ].map((row) => [row]),
  )("%s is lossless", async (row) => {
    expect(worstGap(await decode(encode(...row), COUNT), source)).toBe(0);
  });

  test.each([
    ["-r 8", 0],
    ["-I -r 8 -n 3 -t 23,35 -d 5,3", 1],
  ])("%s is within %i of OpenJPEG", async (options, gap) => {
    const values = await decode(encode(options), COUNT);
    run("opj_decompress", "-i out.j2k -o back.rawl");
    expect(worstGap(values, new Uint16Array(read("back.rawl").buffer))).toBeLessThanOrEqual(gap);
  });

  // OpenJPEG's own decoder rounds a constant of the filter, so the source is the better judge.
  test("the 9/7 wavelet at full rate gives back the source", async () => {
    expect(worstGap(await decode(encode("-I"), COUNT), source)).toBeLessThanOrEqual(1);
  });

  test("an image relabelled as 32 bits deep keeps every step", async () => {
    const bytes = encode("-n 4");
    bytes[42] = 31;
    const header = { ...PLAIN, bits: 32, reference: 2 ** 15 - 2 ** 31 };
    expect(worstGap(await decode(bytes, COUNT, header), source)).toBe(0);
  });

  test("damage gives an InputError or finite values, and a cut is always refused", async () => {
    const whole = encode("-n 3 -t 50,50 -r 40,20 -c [32,32]");
    const edit = fc.tuple(fc.oneof(fc.nat(150), fc.nat(whole.length - 1)), fc.nat(255));
    const property = fc.asyncProperty(
      fc.array(edit, { maxLength: 3 }),
      fc.nat(whole.length - 3),
      async (edits, cut) => {
        await expect(decode(whole.subarray(0, cut), COUNT)).rejects.toThrow(InputError);
        const bytes = whole.slice();
        for (const [at, byte] of edits) bytes[at] = byte;
        const outcome = await decode(bytes, COUNT).catch((error) => error);
        if (outcome instanceof Float32Array) expect(outcome.every(Number.isFinite)).toBe(true);
        else expect(outcome).toBeInstanceOf(InputError);
      },
    );
    await fc.assert(property, { seed: 40, numRuns: 300 });
  });
});
