import fc from "fast-check";

import { cellKeys, readPermitFile } from "@/charts/s63/scheme/permits";
import { readProducts, readSerial } from "@/charts/s63/scheme/setFiles";
import { asciiBytes, upperHex } from "@/charts/s63/scheme/text";
import { userPermit } from "@/charts/s63/scheme/userPermit";
import { runJob } from "@/jobs/runner";
import { permitFile, permitLine, TEST_HW_ID } from "@tests/support/s63";

const EXAMPLE = "NO4D061320000830BEB9BFE3C7C6CE68B16411FD09F96982795C77B204F54D48";
const lines = ["XX5TEST1", "XX5TEST2"].map((cell) => permitLine(cell));

test("the standard's user permits", () => {
  expect(userPermit("12348", "98765", "01")).toBe("73871727080876A07E450C043031");
  expect(userPermit("12345", "10121", "10")).toBe("66B5CBFDF7E4139D5B6086C23130");
  expect(() => userPermit("1234", "98765", "01")).toThrow("SSE 18");
});

test("the standard's cell permit opens on its own device alone", () => {
  expect(cellKeys({ text: EXAMPLE }, "12348").map(upperHex)).toEqual(["C1CB518E9C", "421571CC66"]);
  expect(() => cellKeys({ text: EXAMPLE }, "12345")).toThrow("SSE 13 (NO4D0613)");
});

test.each([
  ["lower case", (text) => text.toLowerCase()],
  ["CR", (text) => text.replaceAll("\r\n", "\r")],
  ["LF and blank lines", (text) => text.replaceAll("\r", "\n")],
  ["a byte order mark", (text) => `\ufeff${text}`],
  ["spaces", (text) => text.replaceAll(",", " , ")],
])("a permit file with %s reads like a clean one", (_, change) => {
  const clean = permitFile(lines);
  const read = readPermitFile(Buffer.from(change(Buffer.from(clean).toString())));
  expect(read).toEqual(readPermitFile(clean));
  expect(read.permits).toHaveLength(2);
});

test("an impossible date and an empty file are named", () => {
  const { errors } = readPermitFile(permitFile([permitLine("XX5TEST1", { expiry: "20270230" })]));
  expect(errors[0].message).toMatch("SSE 12 (XX5TEST1, line 4)");
  expect(readPermitFile(permitFile([])).errors[0].code).toBe(11);
});

test("a file of countless lines is refused whole, with the limit", () => {
  const { permits, errors } = readPermitFile(Buffer.from(lines[0] + "\nx".repeat(100_001)));
  expect(permits).toEqual([]);
  expect(errors.map(String)).toEqual([expect.stringContaining("limit of 100,000 lines")]);
});

test("a damaged permit is refused, spoils no other, and shows no secret", () => {
  const damage = fc.tuple(fc.nat(63), fc.constantFrom("", "0", "7", "F", "Z", ",", ":", "00"));
  const holds = ([at, put]) => {
    const line = lines[0].slice(0, at) + put + lines[0].slice(at + 1);
    fc.pre(line !== lines[0]);
    const { permits, errors } = readPermitFile(permitFile([line, lines[1]]));
    const opened = permits.filter((permit) => {
      try {
        return cellKeys(permit, TEST_HW_ID);
      } catch (error) {
        errors.push(error);
      }
    });
    expect(opened.map(({ cell }) => cell)).toEqual(["XX5TEST2"]);
    expect(errors).toHaveLength(1);
    expect(errors[0].message).toMatch(/^SSE 1[23]/);
    expect(errors[0].message).not.toMatch(/[0-9A-F]{10}|12345/);
  };
  fc.assert(fc.property(damage, holds), { seed: 63, numRuns: 300 });
});

test("the files that describe a set", async () => {
  const serial = readSerial(asciiBytes("ZZWK27-26   20260701UPDATE    02.00U01X01\x0b\r\n"));
  expect(serial).toEqual({ supplier: "ZZ", week: "WK27-26", date: "20260701", isUpdate: true });
  expect(() => readSerial(asciiBytes("?"))).toThrow("SERIAL.ENC is damaged");
  expect(
    await runJob(
      readProducts(
        asciiBytes(":ENC\nxx5test1.000,20250923,5,20260623,1,9\nXX5TEST2.000,20251124,0,,,7"),
      ),
    ),
  ).toEqual([
    { cell: "XX5TEST1", issued: "20250923", edition: 5, update: 1, updated: "20260623" },
    { cell: "XX5TEST2", issued: "20251124", edition: 0, update: 0 },
  ]);
});

test("a long product list saved as UTF-16 is read to its end", async () => {
  const list = Array.from({ length: 1000 }, (_, i) => `XX5A${1000 + i}.000,20250923,5,,,9`);
  const bytes = Buffer.from(`\ufeff${list.join("\r\n")}`, "utf16le");
  expect(await runJob(readProducts(bytes))).toHaveLength(1000);
});
