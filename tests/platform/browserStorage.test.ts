import fc from "fast-check";

import { blobSource } from "@/platform/browserStorage";

test("reads of two files, in any order and at once, each give their own bytes", async () => {
  const files = [3, 7].map((step) =>
    Buffer.from(new Uint8Array(150_000).map((_, i) => (step * i) % 251)),
  );
  const sources = files.map((bytes) => blobSource(new Blob([bytes])));
  const read = fc.tuple(fc.nat(1), fc.nat(160_000), fc.oneof(fc.nat(99), fc.nat(80_000)));
  const check = async ([file, offset, length]) => {
    const bytes = await sources[file].read(offset, length);
    expect(files[file].subarray(offset, offset + length).equals(bytes)).toBe(true);
  };
  await fc.assert(
    fc.asyncProperty(fc.array(read), async (reads) => {
      for (const each of reads) await check(each);
      await Promise.all(reads.map(check));
    }),
    { seed: 1, numRuns: 30 },
  );
});
