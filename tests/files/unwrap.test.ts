import { gzipSync } from "node:zlib";

import fc from "fast-check";
import { Zip, ZipDeflate, zipSync } from "fflate";

import { InputError } from "@/bytes/errors";
import { joinBytes, memorySource, viewOf } from "@/bytes/source";
import { streamOf } from "@/files/archive/stream";
import { listZip } from "@/files/archive/zipDirectory";
import { Workspace } from "@/files/workspace";
import { runJob } from "@/jobs/runner";
import { contentOf, list, noise, text, unpack } from "@tests/support/archives";

/** "wind " 50,000 times, in three blocks. */
const BZIP2 = Buffer.from(
  "QlpoMTFBWSZTWQ43ANUAnDgRgEAABCEAgCAAUGaAKUjMKgqPlQVGlQVGlQVGaVBUcYoKyTKayGabtOgDqVCMAgAAIQgEAQACQUomgUqMYVBUeKgqOKgqOlQVGlQVHGKCskyms8F1q7YAnF4jAIAACEIBAEAAkFKJoFKjGChUeFCo6pCo6pCo0UKjhdyRThQkMHAO7UA=",
  "base64",
);
/** Zip64 records throughout, with one deflated and one bzip2 entry. */
const ZIP64 = Buffer.from(
  "UEsDBC0AAAAIABUwJl6uWqlU//////////8FABQAYS50eHQBABAAZAAAAAAAAAAKAAAAAAAAACvPzEtRKKctAQBQSwMELgAAAAwAFTAmXkjLXQ7//////////wUAFABiLnR4dAEAEABkAAAAAAAAADEAAAAAAAAAQlpoOTFBWSZTWbi69eIAADGRgEAABiAEACAAMM0AUqMfJhMJpNJwu5IpwoSFxdevEFBLAQItAy0AAAAIABUwJl6uWqlU//////////8FABQAAAAAAAAAAACAAQAAAABhLnR4dAEAEABkAAAAAAAAAAoAAAAAAAAAUEsBAi4DLgAAAAwAFTAmXkjLXQ7//////////wUAHAAAAAAAAAAAAIAB/////2IudHh0AQAYAGQAAAAAAAAAMQAAAAAAAABBAAAAAAAAAFBLBgYsAAAAAAAAAC0ALQAAAAAAAAAAAAIAAAAAAAAAAgAAAAAAAACWAAAAAAAAAKkAAAAAAAAAUEsGBwAAAAA/AQAAAAAAAAEAAABQSwUGAAAAAAIAAgD//////////wAA",
  "base64",
);

const [A, B] = [noise(300_000, 1), noise(200_000, 2)];
const same = (got, wanted) => expect(Buffer.compare(got, wanted)).toBe(0);

/** As a server writes it on the fly: each entry's sizes follow its data. */
function streamedZip(files) {
  const parts = [];
  const zip = new Zip((_, part) => parts.push(part));
  for (const [name, bytes] of Object.entries(files)) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return joinBytes(parts);
}

describe("gzip", () => {
  test("joined members and padding read as one file", async () => {
    const bytes = joinBytes([gzipSync(A), gzipSync(B), new Uint8Array(40_000)]);
    const { files, notes } = await unpack(bytes, "gfs.grb.gz");
    same(files["gfs.grb"], joinBytes([A, B]));
    expect(notes).toEqual([]);
  });

  test("a member may end anywhere near the edge of a read", async () => {
    for (let length = 4055; length < 4090; length++) {
      const first = noise(length);
      const stored = gzipSync(first, { level: 0 });
      same((await unpack(stored)).files.given, first);
      const { files, notes } = await unpack(joinBytes([stored, gzipSync(text("end"))]));
      same(files.given, joinBytes([first, text("end")]));
      expect(notes).toEqual([]);
    }
  });

  test("a cut-off file keeps its start and says so", async () => {
    const { files, notes } = await unpack(gzipSync(A).subarray(0, 100_000));
    expect(files.given.length).toBeGreaterThan(150_000);
    same(files.given, A.subarray(0, files.given.length));
    expect(notes).toEqual([expect.stringContaining("cut off")]);
  });

  test("a changed byte fails the CRC", async () => {
    const bytes = gzipSync(A, { level: 0 });
    bytes[5000] ^= 1;
    await expect(unpack(bytes)).rejects.toThrow("damaged");
  });
});

describe("bzip2", () => {
  test("joined streams read as one file", async () => {
    same((await unpack(joinBytes([BZIP2, BZIP2]), "a.bz2")).files.a, text("wind ".repeat(100_000)));
  });

  test("a cut-off file keeps its whole blocks", async () => {
    const { files, notes } = await unpack(BZIP2.subarray(0, -20));
    expect(files.given.length).toBeGreaterThan(199_000);
    expect(notes).toEqual([expect.stringContaining("cut off")]);
  });
});

describe("zip", () => {
  test("nested archives open, and a file manager's clutter is left out", async () => {
    const inner = zipSync({ "b.gz": gzipSync(B) });
    const bytes = zipSync({
      "Île/a": A,
      "in.zip": [inner, { level: 0 }],
      "__MACOSX/._a": text("x"),
    });
    const { files } = await unpack(bytes, "z");
    expect(Object.keys(files)).toEqual(["z/Île/a", "z/in.zip/b"]);
    same(files["z/Île/a"], A);
    same(files["z/in.zip/b"], B);
  });

  test("zip64", async () => {
    const { files, notes } = await unpack(ZIP64, "z");
    expect(`${files["z/a.txt"]}${files["z/b.txt"]}`).toBe("wind ".repeat(20) + "tide ".repeat(20));
    expect(notes).toEqual([]);
  });

  test.each([
    ["sizes first", zipSync],
    ["sizes after the data", streamedZip],
  ])("a cut-off zip with %s keeps what arrived", async (_, pack) => {
    const { files, notes } = await unpack(pack({ a: A, b: B }).subarray(0, -50_000), "z");
    same(files["z/a"], A);
    expect(files["z/b"].length).toBeGreaterThan(50_000);
    same(files["z/b"], B.subarray(0, files["z/b"].length));
    expect(notes).toEqual([expect.stringContaining("cut off")]);
  });

  test("a damaged entry fails alone", async () => {
    const bytes = zipSync({ a: A, b: B }, { level: 0 });
    bytes[5000] ^= 1;
    const { found } = await list(bytes);
    await expect(contentOf(found[0])).rejects.toThrow("damaged");
    same(await contentOf(found[1]), B);
  });

  test("a password is named", async () => {
    const bytes = zipSync({ a: text("secret") });
    bytes[Buffer.from(bytes).indexOf("PK\x01\x02") + 8] |= 1;
    await expect(unpack(bytes)).rejects.toThrow("password");
  });
});

describe("limits", () => {
  test.each(["../a", "x/../../a", "/etc/a", "C:\\a", "..\\a"])(
    "entry %s is refused",
    async (name) => {
      await expect(list(zipSync({ [name]: text("x") }))).rejects.toThrow("leaves its folder");
    },
  );

  test("three levels open and four do not", async () => {
    const three = zipSync({ a: gzipSync(gzipSync(text("x"))) });
    expect(`${(await unpack(three)).files["given/a"]}`).toBe("x");
    await expect(list(gzipSync(three))).rejects.toThrow("limit of 3 levels");
  });

  test("a plain zip of over 100,000 files is refused from its directory, and any of millions", async () => {
    const files = Object.fromEntries([...Array(100_001).keys()].map((i) => [`f${i}`, text("x")]));
    const plain = memorySource(zipSync(files, { level: 0 }));
    const read = jest.fn(plain.read);
    await expect(runJob(listZip({ size: plain.size, read }))).rejects.toThrow("100,000 entries");
    expect(read.mock.calls.length).toBeLessThan(20);

    const millions = Buffer.from(ZIP64);
    viewOf(millions).setUint32(millions.indexOf("PK\x06\x06") + 32, 5e6, true);
    await expect(list(millions)).rejects.toThrow("500,000 for S-63");
  }, 60_000);

  test("the 100,001st file is not extracted", async () => {
    const workspace = Object.assign(new Workspace("test/full"), { unpackedFiles: 99_999 });
    const extract = () => runJob(workspace.unpack(streamOf(memorySource(text("x")))));
    await extract();
    await expect(extract()).rejects.toThrow("100,000 entries");
  });

  test("a stated count or size is refused before unpacking", async () => {
    const many = Buffer.from(ZIP64);
    viewOf(many).setUint32(many.indexOf("PK\x06\x06") + 32, 100_001, true);
    await expect(list(many)).rejects.toThrow("100,000 entries");

    const large = Buffer.from(ZIP64);
    viewOf(large).setUint32(large.indexOf("PK\x01\x02") + 46 + "a.txt".length + 8, 3, true);
    await expect(unpack(large)).rejects.toThrow("8 GB");
  });
});

test("a spoilt archive gives an InputError or true bytes, never wrong ones", async () => {
  const plain = text("wind ".repeat(50_000));
  const archives = [gzipSync(plain), BZIP2, zipSync({ a: plain }), streamedZip({ a: plain })];
  const spoilt = fc.tuple(fc.constantFrom(...archives), fc.nat(), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(spoilt, async ([archive, place, flip]) => {
      const at = 4 + (place % (archive.length - 4));
      const bytes = Uint8Array.from(flip < 64 ? archive.subarray(0, at) : archive);
      bytes[at] ^= flip;
      const result = await unpack(bytes).catch(
        (error) => void expect(error).toBeInstanceOf(InputError),
      );
      for (const content of Object.values(result?.files ?? {})) {
        same(content, result.notes.length > 0 ? plain.subarray(0, content.length) : plain);
      }
    }),
    { seed: 2, numRuns: 200 },
  );
});
