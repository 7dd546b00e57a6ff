import { execFileSync, spawnSync } from "node:child_process";

import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import { joinBytes } from "@/bytes/source";
import { noise, text, unpack } from "@tests/support/archives";

const pack = (input, level = 1) => execFileSync("bzip2", [`-${level}`], { input, maxBuffer: 1e8 });
const same = (got, wanted) => expect(Buffer.compare(got, wanted)).toBe(0);
const withProgram = spawnSync("bzip2", ["--help"]).error ? describe.skip : describe;

withProgram("against the bzip2 program", () => {
  const wide = noise(250_000, 3).map((high, at, all) => high * 16 + all[(at * 7) % all.length]);

  test("empty, constant, skewed and random data, over several blocks and streams", async () => {
    const skewed = wide.map((byte, at) => (at % 97 ? byte & 1 : byte));
    const inputs = [text(""), text("a"), new Uint8Array(300_000), skewed, wide];
    const packed = inputs.map((input, i) => pack(input, i % 2 ? 9 : 1));
    const { files, notes } = await unpack(joinBytes([...packed, new Uint8Array(9)]));
    same(files.given, joinBytes(inputs));
    expect(notes).toEqual([]);
  });

  test("runs of every length", async () => {
    const runs = joinBytes(Array.from({ length: 600 }, (_, n) => new Uint8Array(n).fill(n % 5)));
    same((await unpack(pack(runs))).files.given, runs);
  });

  test("a cut anywhere is named as one", async () => {
    const packed = pack(noise(200));
    for (let length = 4; length < packed.length; length++) {
      const said = await unpack(packed.subarray(0, length)).then(({ notes }) => notes[0], String);
      expect(said).toContain("cut off");
    }
  });

  test("damage never gives wrong bytes", async () => {
    const plain = wide.subarray(0, 3000);
    const packed = pack(plain);
    const places = fc.integer({ min: 4, max: packed.length - 1 });
    await fc.assert(
      fc.asyncProperty(places, fc.nat(7), async (at, bit) => {
        const bytes = Uint8Array.from(packed);
        bytes[at] ^= 1 << bit;
        await unpack(bytes).then(
          ({ files }) => same(files.given, plain),
          (error) => expect(error).toBeInstanceOf(InputError),
        );
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});
