import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";

import fc from "fast-check";
import { zipSync } from "fflate";

import { polarReader } from "@/boat/polar/store";
import { joinBytes } from "@/bytes/source";
import { openGrib } from "@/cli/gribFile";
import { importFiles, startImports } from "@/files/imports";
import { gpxReader } from "@/routes/gpx/reader";
import { createGribReader } from "@/weather/gribReader";
import { noise, outside, text, unpack } from "@tests/support/archives";
import { message } from "@tests/support/grib";

const [A, B, C] = [0, 3, 6].map((hour) =>
  message((lat, lon) => Math.sin(lat * lon + hour) + 2, { hour }),
);
const ALL = joinBytes([A, B, C]);
const PAGE = text("<!DOCTYPE html><html><body>Sign in</body></html>");
const BULLETIN = text("\x01\r\r\n042\r\r\nHJXA88 EGRR 010000\r\r\n");

const base64 = (bytes) => Buffer.from(bytes).toString("base64");
const wrapped = (bytes, width = 76) =>
  base64(bytes).replace(new RegExp(`.{${width}}`, "g"), "$&\r\n");
const part = ([name, bytes]) =>
  `--b\r\nContent-Type: application/octet-stream;\r\n name="${name}"\r\nContent-Transfer-Encoding: base64\r\n\r\n${wrapped(bytes)}\r\n`;
const mail = (files) =>
  `Subject: GRIB\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n--b\r\n\r\nYour forecast\r\n${Object.entries(files).map(part).join("")}--b--\r\n`;

function patched(bytes, change) {
  const copy = Buffer.from(bytes);
  change(copy);
  return copy;
}
const zipped = zipSync({ "a.grb": joinBytes([ALL, ALL]) });
const directoryAt = Buffer.from(zipped).indexOf("PK\x01\x02");
const stating = (size) => patched(zipped, (zip) => zip.writeUInt32LE(size, directoryAt + 24));
const hugeGrid = patched(A, (bytes) => {
  bytes.writeUInt32BE(64e6, 37 + 6);
  for (const at of [30, 34]) bytes.writeUInt32BE(8000, 37 + at);
});

const folder = mkdtempSync(path.join(tmpdir(), "fairlead-test-"));
let entry;
beforeAll(() => startImports([createGribReader((file) => (entry = file)), gpxReader, polarReader]));
afterAll(() => rmSync(folder, { recursive: true }));

async function inApp(bytes) {
  await importFiles([outside("given.grb", bytes)]);
  return { steps: entry.steps, said: entry.message ?? "" };
}

async function onCommandLine(bytes) {
  const file = path.join(folder, "given.grb");
  writeFileSync(file, bytes);
  const stderr = jest.spyOn(process.stderr, "write").mockImplementation(() => true);
  try {
    const { index } = await openGrib(file);
    return { steps: index.fields.length, said: stderr.mock.calls.join("") };
  } catch (error) {
    return { steps: 0, said: error.message };
  } finally {
    stderr.mockRestore();
  }
}

describe.each([
  ["the app", inApp],
  ["the command line", onCommandLine],
])("%s", (_, open) => {
  test.each([
    ["bare base64", text(base64(ALL)), 3, /^$/],
    [
      "base64 among words",
      text(`\ufeffForecast:\n\n${wrapped(gzipSync(ALL))}\n\n-- \nSent by satellite.`),
      3,
      /^$/,
    ],
    ["base64 of a bulletin", text(wrapped(joinBytes([BULLETIN, ALL]))), 3, /^$/],
    ["base64 in a zip", zipSync({ "a.txt": text(wrapped(ALL)) }), 3, /^$/],
    [
      "an e-mail",
      text(mail({ "a.grb": A, "b.zip": zipSync({ B, C }), "c.txt": text("Hi") })),
      3,
      /^$/,
    ],
    ["a cut-off e-mail", text(mail({ A, B, C }).slice(0, -100)), 2, /e-mail is cut off/],
    [
      "a damaged attachment",
      text(mail({ "a.grb": A, B }).replace("R1JJ", "R1?J")),
      1,
      /a\.grb: The base64 text is damaged/,
    ],
    ["an e-mail with no file", text(mail({})), 0, /no file attached/],
    ["bulletins", joinBytes([BULLETIN, A, BULLETIN, B, BULLETIN]), 2, /^$/],
    ["a zip of several", zipSync({ A, B, C }), 3, /^$/],
    ["a page in a zip", zipSync({ A, "b.grb": PAGE }), 1, /b\.grb: This is an HTML/],
    ["a page", PAGE, 0, /HTML web page/],
    ["a cut-off file", ALL.subarray(0, -50), 2, /cut off after 2 fields/],
    ["cut-off gzip", gzipSync(ALL).subarray(0, -80), 2, /cut off after 2 fields/],
    ["a cut-off zip", zipSync({ ALL }).subarray(0, -150), 2, /cut off after 2 fields/],
    ["too many points", hugeGrid, 0, /50 million/],
    ["a zip of over 2 GB", stating(3e9), 0, /2 GB/],
    ["deep nesting", gzipSync(gzipSync(gzipSync(gzipSync(A)))), 0, /3 levels/],
    ["a name that leaves", zipSync({ "../a.grb": A }), 0, /leaves its folder/],
  ])("%s", async (_, bytes, steps, said) => {
    expect(await open(bytes)).toEqual({ steps, said: expect.stringMatching(said) });
  });
});

test("a GRIB over 2 GB is refused before it is copied", async () => {
  const read = jest.fn(async () => A);
  await importFiles([{ name: "large", source: { size: 3e9, read } }]);
  expect(entry).toMatchObject({ status: "error", message: expect.stringContaining("2 GB") });
  expect(read).toHaveBeenCalledTimes(1);
});

test("base64 of any length and width gives back its bytes", () =>
  fc.assert(
    fc.asyncProperty(fc.nat(40_000), fc.integer({ min: 32, max: 999 }), async (length, width) => {
      const bytes = joinBytes([A, noise(length)]);
      expect(Buffer.compare((await unpack(text(wrapped(bytes, width)))).files.given, bytes)).toBe(
        0,
      );
      expect(Buffer.compare((await unpack(text(mail({ a: bytes })))).files["given/a"], bytes)).toBe(
        0,
      );
    }),
    { seed: 4, numRuns: 30 },
  ));

describe.each([
  ["gpx", '<gpx><wpt lat="50" lon="-4"/></gpx>'],
  ["pol", "TWA\\TWS\t6\t12\n45\t4\t6\n90\t5\t7\n150\t3\t6\n"],
])("a zip of two .%s files", (ending, content) => {
  const files = { [`a.${ending}`]: text(content), [`b.${ending}`]: text(content) };
  const zip = Buffer.from(zipSync(files, { level: 0 }));
  const inSecond = zip.lastIndexOf(content) + 20;

  test.each([
    ["one is damaged", patched(zip, (bytes) => (bytes[inSecond] ^= 1)), `b.${ending}`],
    ["it is cut off", zip.subarray(0, zip.indexOf("PK\x03\x04", 4) + 10), "cut off"],
  ])("says so when %s", async (_, bytes, words) => {
    const { entries, problems } = await importFiles([outside("two.zip", bytes)]);
    expect(entries).toHaveLength(1);
    expect(problems.map(({ message }) => message)).toEqual([expect.stringContaining(words)]);
  });
});
