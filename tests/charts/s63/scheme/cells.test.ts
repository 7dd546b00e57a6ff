import { createHash, X509Certificate } from "node:crypto";
import fc from "fast-check";
import { zipSync } from "fflate";

import { matchesCrc, readExchangeCatalog } from "@/charts/s57/read/exchangeCatalog";
import { readCell } from "@/charts/s57/read/readCell";
import { blowfish } from "@/charts/s63/scheme/blowfish";
import { decryptCell } from "@/charts/s63/scheme/decrypt";
import { IHO_KEY, isIhoKey, readPublicKey } from "@/charts/s63/scheme/keys";
import { cellKeys, readPermitFile } from "@/charts/s63/scheme/permits";
import { verifySignature } from "@/charts/s63/scheme/signature";
import { asciiBytes } from "@/charts/s63/scheme/text";
import { runJob } from "@/jobs/runner";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";
import {
  encryptCell,
  protectedSet,
  signatureFile,
  TEST_KEYS,
  testAdminKeyFile,
} from "@tests/support/s63";

const plain = asciiBytes("A plain cell. ".repeat(50));
const encrypted = encryptCell(plain);
const signature = signatureFile(encrypted);
const administrator = readPublicKey(testAdminKeyFile());
const codeOf = (job) =>
  runJob(job).then(
    () => 0,
    (error) => error.code ?? error,
  );
const flipped = (bytes, at, bit) => bytes.map((byte, i) => (i === at ? byte ^ (1 << bit) : byte));

test("either key opens a cell, and no other does", async () => {
  for (const key of TEST_KEYS)
    expect(await runJob(decryptCell(encryptCell(plain, key), TEST_KEYS))).toEqual(plain);
  for (const bad of [
    encryptCell(plain, asciiBytes("other")),
    encrypted.subarray(0, 48),
    encrypted.subarray(1),
    flipped(encrypted, 48, 0),
  ]) {
    expect(await codeOf(decryptCell(bad, TEST_KEYS))).toBe(21);
  }
});

test("a cell that unpacks to over 64 MB is refused", async () => {
  const zip = Buffer.from(zipSync({ "A.000": plain }));
  zip.writeUInt32LE(64 * 2 ** 20 + 1, zip.indexOf("PK\x01\x02") + 24);
  await expect(runJob(decryptCell(blowfish(TEST_KEYS[0]).encrypt(zip), TEST_KEYS))).rejects.toThrow(
    "64 MB",
  );
});

test("a made set lists its plain files' checksums", () => {
  const [entry] = readExchangeCatalog(
    protectedSet({ "XX5TEST1.000": plain })["ENC_ROOT/CATALOG.031"],
  );
  expect(entry).toMatchObject({
    path: "XX5TEST1.000",
    kind: "BIN",
    comment: expect.stringMatching("ISDT="),
  });
  expect([matchesCrc(entry, plain), matchesCrc(entry, encrypted)]).toEqual([true, false]);
});

test("each break in the chain has its code", async () => {
  expect(await codeOf(verifySignature(encrypted, signature, administrator))).toBe(0);
  expect(await codeOf(verifySignature(encrypted, signature, IHO_KEY))).toBe(6);
  const firstPair = signature.subarray(0, Buffer.from(signature).indexOf("// Signature part R", 1));
  expect(await codeOf(verifySignature(encrypted, firstPair, administrator))).toBe(7);
  expect(await codeOf(verifySignature(flipped(encrypted, 9, 1), signature, administrator))).toBe(9);
  expect(await codeOf(verifySignature(encrypted, new Uint8Array(0), administrator))).toBe(24);
  expect(() => readPublicKey(signature)).toThrow("SSE 08");
});

test("a signature with one bit changed is refused, unless only its spelling changed", async () => {
  const spelling = (bytes) => Buffer.from(bytes).toString().toUpperCase().replace(/\s/g, "");
  const holds = async (at, bit) => {
    const damaged = flipped(signature, at, bit);
    fc.pre(spelling(damaged) !== spelling(signature));
    expect([6, 7, 9, 24]).toContain(
      await codeOf(verifySignature(encrypted, damaged, administrator)),
    );
  };
  await fc.assert(fc.asyncProperty(fc.nat(signature.length - 1), fc.nat(7), holds), {
    seed: 63,
    numRuns: 300,
  });
});

describeCorpus("the IHO's files", () => {
  const file = (name) => corpusBytes(`s63/iho/${name}`);

  test("the built-in key is the published one", () => {
    expect(readPublicKey(file("IHO.CRT"))).toEqual(IHO_KEY);
    expect(readPublicKey(asciiBytes(new X509Certificate(file("IHO.CRT")).toString()))).toEqual(
      IHO_KEY,
    );
    expect([readPublicKey(file("IHO.PUB")), administrator].map(isIhoKey)).toEqual([true, false]);
    expect(() => readPublicKey(file("IHO.CRT").subarray(0, 400))).toThrow("SSE 08");
  });

  test("the sample certificate verifies, leaving only its absent cell to fail", async () => {
    expect(await codeOf(verifySignature(plain, file("sample-signature.txt"), IHO_KEY))).toBe(9);
    expect(await codeOf(verifySignature(plain, file("sample-signature.txt"), administrator))).toBe(
      6,
    );
  });

  test("GB100002 decrypts and updates", async () => {
    const { iho } = corpusJson("s63/expected.json");
    const { permits, errors } = readPermitFile(file("malformed/PERMIT.TXT"));
    expect(errors.map(({ code }) => code)).toEqual([12]);
    const files: Uint8Array[] = [];
    for (const expected of iho.files) {
      const bytes = await runJob(
        decryptCell(corpusBytes(`s63/${expected.file}`), cellKeys(permits[0], iho.hwId)),
      );
      expect(createHash("sha256").update(bytes).digest("hex")).toBe(expected.plainSha256);
      files.push(bytes);
    }
    const cell = await runJob(readCell(files[0], [files[1]]));
    expect(cell.features).toHaveLength(iho.afterUpdate1.featureCount);
  });
});
