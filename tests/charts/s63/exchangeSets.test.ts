import { zipSync } from "fflate";

import { account } from "@/account/store";
import { InputError } from "@/bytes/errors";
import { chartLibrary, chartReader, loadChartLibrary } from "@/charts/library/store";
import { datedCodes } from "@/charts/s63/expiry";
import { importAdminKey } from "@/charts/s63/store";
import { importFiles, startImports } from "@/files/imports";
import { fileStore } from "@/platform/files";
import { secrets } from "@/platform/secrets";
import { noise, outside, text } from "@tests/support/archives";
import { corpusBytes, describeCorpus } from "@tests/support/corpus";
import { encryptCell, protectedSet } from "@tests/support/s63";
import { charts, clear, contents, TODAY, told, updates, zip } from "@tests/support/s63Library";

const SET = "s63/generated/sets/valid";
const validSet = (prefix = "") => contents(SET, prefix);
const permit = () => outside("PERMIT.TXT", corpusBytes("s63/generated/permits/valid/PERMIT.TXT"));

describeCorpus("large sets and media", () => {
  beforeAll(async () => {
    account.fullUnlocked = true;
    await secrets.setItem("s63Identity", "12345");
    await loadChartLibrary();
    await startImports([chartReader]);
  });
  beforeEach(() => {
    jest.spyOn(Date, "now").mockReturnValue(TODAY);
    importAdminKey(corpusBytes("s63/generated/TESTSA.PUB"));
  });
  afterEach(() => {
    jest.restoreAllMocks();
    return clear();
  });

  const named = (files) => Object.entries(files).map(([name, bytes]) => outside(name, bytes));
  const unbought = (count, prefix = "", bytes = encryptCell(noise(4000))) =>
    Object.fromEntries(
      [...Array(count).keys()].flatMap((i) => {
        const id = `${i}`.padStart(5, "0");
        return ["5", "M"].map((band) => [
          `${prefix}ENC_ROOT/${id}/XX${band}${id}.000`,
          band === "M" ? text("// Signature part R:") : bytes,
        ]);
      }),
    );

  test("a set that lists over 100,000 files gives its permitted cells, and asks for permits", async () => {
    // Each cell has a base, 19 updates and their signatures.
    const files = validSet();
    const cells = unbought(
      2_501,
      "",
      noise(16).map((n) => n + 128),
    );
    for (const [name, bytes] of Object.entries(cells)) {
      for (let n = 0; n < 20; n++) files[name.slice(0, -2) + `${n}`.padStart(2, "0")] = bytes;
    }
    const world = zip(files, "world.zip");
    expect(await told(world)).toMatch(/limit of 100,000 entries. Import your PERMIT.TXT first/);
    expect(await told(world, permit())).toMatch("Copied 3 cells. Left out 2,501 other cells");
    expect(updates()).toEqual([1, 5, 0]);
  }, 120_000);

  test("a deflated set is read like a stored one", async () => {
    const packed = outside("set.zip", zipSync({ ...unbought(30), ...validSet() }));
    expect(await told(packed, permit())).toMatch("Copied 3 cells. Left out 30 other cells");
    expect(updates()).toEqual([1, 5, 0]);
  });

  test.each(["a browser", "a phone"])(
    "only the permitted cells leave a folder on %s",
    async (on) => {
      const files = { ...validSet("usb/"), ...unbought(30, "usb/") };
      const placed = ({ name, source }) => ({
        name,
        source,
        size: source.size,
        async placeAt(path) {
          const writer = await fileStore.create(path);
          await writer.write(files[name]);
          await writer.close();
        },
      });
      const folder = on === "a phone" ? named(files).map(placed) : named(files);
      const create = jest.spyOn(fileStore, "create");
      expect(await told(...folder, permit())).toMatch(
        "usb: Copied 3 cells. Left out 30 other cells",
      );
      const copied = create.mock.calls.map(([path]) => folder[path.split("given-")[1]]?.name ?? "");
      expect(copied.filter((name) => /\/XX/.test(name))).toEqual([]);
      expect(copied.filter((name) => /US5BOSCD\.000/.test(name))).toHaveLength(1);
      expect(updates()).toEqual([1, 5, 0]);
    },
  );

  test("a file of a folder that cannot be copied is named, and the other cells are kept", async () => {
    const placeAt = () => Promise.reject(new InputError("The drive is gone."));
    const folder = named(validSet("usb/")).map((file) =>
      file.name.endsWith("US5BOSCD.001") ? { ...file, size: 1, placeAt } : file,
    );
    expect(await told(...folder, permit())).toMatch(
      "US5BOSCD.001: The file could not be copied. The drive is gone.",
    );
    expect(charts().map(({ status }) => status)).toEqual(["ready", "ready", "ready"]);
  });

  describe.each([
    ["zip", (files) => [zip(files)]],
    ["folder", named],
  ])("media in a %s", (_, given) => {
    const media = { "M1/MEDIA.TXT": text("ZZWK26-26   20260625BASE      M01X01\r\n") };
    const products = (line) => text(`:DATE 20260625 09:00\r\n:ENC\r\n${line},9,0,0,1,1\r\n`);
    const cell = (name) => charts().find((chart) => chart.name === name);

    test("each set's SERIAL.ENC selects its permits", async () => {
      const other = protectedSet({ "XX5OTHER.000": noise(4000) }, { supplier: "YY" });
      const b2 = Object.entries(other).map(([name, bytes]) => [`M1/B2/${name}`, bytes]);
      const files = { ...media, ...validSet("M1/B1/"), ...Object.fromEntries(b2) };
      expect(await told(...given(files), permit())).not.toMatch("MEDIA");
      const suppliers = (name) => new Set(cell(name).protection.sealed.map((f) => f.supplier));
      const first = String.fromCharCode(...files["M1/B1/SERIAL.ENC"].subarray(0, 2));
      expect([suppliers("US5BOSCD"), suppliers("XX5OTHER")]).toEqual([
        new Set([first]),
        new Set(["YY"]),
      ]);
      expect([cell("US5BOSCD").status, cell("XX5OTHER").sse]).toEqual(["ready", [10]]);
      expect(chartLibrary.sets).toHaveLength(1);
    });

    test.each([
      ["an older list", "20250101,1,20260601,6", "20250101,1,20260501,5"],
      ["a list of the same day", "20250101,1,20260601,6", "20250101,1,20260601,5"],
      ["the list before a re-issue", "20260610,1,20260401,6", "20250101,1,20260501,5"],
    ])("the media's PRODUCTS.TXT outweighs %s in a set", async (_name, ofMedia, ofSet) => {
      await importFiles([...given(validSet("M1/B1/")), permit()]);
      const { name, edition } = charts().find(({ updateNumber }) => updateNumber === 5);
      await clear();
      const line = (rest) => products(`${name}.000,${rest.replace(",1,", `,${edition},`)}`);
      const files = {
        ...media,
        "M1/INFO/PRODUCTS.TXT": line(ofMedia),
        ...validSet("M1/B1/"),
        "M1/B1/INFO/PRODUCTS.TXT": line(ofSet),
      };
      await importFiles([...given(files), permit()]);
      expect(charts().filter((chart) => datedCodes(chart, TODAY).includes(27))).toEqual([
        cell(name),
      ]);
    });
  });

  test("a note that a later set of the media brings anew takes the old one's place", async () => {
    const inSet = (folder, name, issued, note) =>
      Object.entries({
        ...protectedSet({ [name]: noise(4000) }, { issued }),
        "ENC_ROOT/XXNOTE01.TXT": text(note),
      }).map(([path, bytes]) => outside(`M1/${folder}/${path}`, bytes));
    await importFiles([
      ...inSet("B1", "XX5OTHER.000", "20260101", "old"),
      ...inSet("B2", "XX5OTHER.001", "20260201", "newer"),
    ]);
    expect(charts()[0].files.find(({ name }) => name === "XXNOTE01.TXT").sizeBytes).toBe(5);
  });
});
