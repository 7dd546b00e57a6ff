// A chart supplier for tests: makes permits and protected sets from plain cells. Runs on Hermes too.
import { sha1 } from "@noble/hashes/legacy";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils";
import CRC32 from "crc-32";
import { zipSync } from "fflate";

import { blowfish } from "@/charts/s63/scheme/blowfish";
import { inverse, numberOf } from "@/charts/s63/scheme/dsa";
import { IHO_KEY } from "@/charts/s63/scheme/keys";
import { crcHex } from "@/charts/s63/scheme/permits";
import { signatureName } from "@/charts/s63/scheme/signature";
import { asciiBytes, upperHex } from "@/charts/s63/scheme/text";

import { chars, iso8211, u32 } from "@/charts/s57/write";

export const TEST_HW_ID = "12345";
export const TEST_KEYS = [hexToBytes("0102030405"), hexToBytes("A1B2C3D4E5")];

const [p, q, g] = [IHO_KEY.p, IHO_KEY.q, IHO_KEY.g].map(numberOf);
const [ADMIN_SECRET, SUPPLIER_SECRET] = [0x1234567n, 0x7654321n];

function powerOfG(exponent: bigint) {
  let power = 1n;
  for (const bit of exponent.toString(2)) power = (power * power * (bit === "1" ? g : 1n)) % p;
  return power;
}

function item(header: string, value: bigint, digits: number) {
  const hex = value.toString(16).toUpperCase().padStart(digits, "0");
  return `// ${header}\r\n${hex.replace(/(.{4})(?=.)/g, "$1 ")}.\r\n`;
}

const keyText = (secret: bigint) =>
  item("BIG p", p, 128) +
  item("BIG q", q, 40) +
  item("BIG g", g, 128) +
  item("BIG y", powerOfG(secret), 128);

function signed(bytes: Uint8Array, secret: bigint) {
  const digest = numberOf(bytesToHex(sha1(bytes)));
  const k = ((digest * secret) % (q - 1n)) + 1n;
  const r = powerOfG(k) % q;
  const s = (inverse(k, q) * (digest + secret * r)) % q;
  return item("Signature part R:", r, 40) + item("Signature part S:", s, 40);
}

/** The .PUB file of the administrator who certifies this supplier. */
export const testAdminKeyFile = () => asciiBytes(keyText(ADMIN_SECRET));

export function signatureFile(encrypted: Uint8Array) {
  const key = keyText(SUPPLIER_SECRET);
  return asciiBytes(
    signed(encrypted, SUPPLIER_SECRET) + signed(asciiBytes(key), ADMIN_SECRET) + key,
  );
}

export const encryptCell = (plain: Uint8Array, key = TEST_KEYS[0], name = "CELL.000") =>
  blowfish(key).encrypt(zipSync({ [name]: [plain, { mtime: "2026-01-01" }] }));

export function permitLine(
  cell: string,
  { expiry = "20991231", hwId = TEST_HW_ID, keys = TEST_KEYS, supplier = "ZZ", service = 0 } = {},
) {
  const cipher = blowfish(asciiBytes(hwId + hwId[0]));
  const start = cell + expiry + keys.map((key) => upperHex(cipher.encrypt(key))).join("");
  return `${start}${upperHex(cipher.encrypt(hexToBytes(crcHex(start))))},${service},,${supplier},`;
}

export const permitFile = (lines: string[]) =>
  asciiBytes([":DATE 20260101 09:00", ":VERSION 2", ":ENC", ...lines, ":ECS", ""].join("\r\n"));

/** Paths and their bytes, from plain files named like "XX5TEST1.000". */
export function protectedSet(
  files: Record<string, Uint8Array>,
  { supplier = "ZZ", issued = "20260101", edition = 1, key = TEST_KEYS[0] } = {},
) {
  const set: Record<string, Uint8Array> = {
    "SERIAL.ENC": asciiBytes(`${supplier}WK01-26   ${issued}BASE      02.00B01X01\x0b\r\n`),
  };
  const records = Object.entries(files).map(([name, plain], index): [string, number[]][] => {
    const encrypted = encryptCell(plain, key, name);
    set[`ENC_ROOT/${name}`] = encrypted;
    set[`ENC_ROOT/${signatureName(name)}`] = signatureFile(encrypted);
    const crc = upperHex(Uint8Array.from(u32(CRC32.buf(plain)).reverse()));
    const comment = `VERSION=1.0,EDTN=${edition},UPDN=${Number(name.slice(-3))},ISDT=${issued};`;
    const fields = [
      `CD${String(index + 1).padStart(10, "0")}${name}`,
      "",
      "V01X01",
      "BIN",
      "",
      "",
      "",
      crc,
      comment,
      "",
    ];
    return [["CATD", chars(fields.join("\x1f"))]];
  });
  set["ENC_ROOT/CATALOG.031"] = iso8211(records);
  return set;
}
