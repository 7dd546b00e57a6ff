import { fileText } from "@/bytes/text";
import { asciiBytes, isDate, upperHex } from "@/charts/s63/scheme/text";

const DSA_OID = "2A8648CE380401";
const VERSION_TAG = 0xa0;
const PEM = /-BEGIN CERTIFICATE-+([^-]+)-/;

/** The contents of each DER value in a row of them. */
function valuesOf(bytes: Uint8Array): Uint8Array[] {
  const values: Uint8Array[] = [];
  for (let at = 0; at + 2 <= bytes.length;) {
    const first = bytes[at + 1];
    const start = at + 2 + (first < 128 ? 0 : first - 128);
    const length =
      first < 128 ? first : bytes.subarray(at + 2, start).reduce((n, byte) => n * 256 + byte, 0);
    if (start + length > bytes.length) break;
    values.push(bytes.subarray(start, start + length));
    at = start + length;
  }
  return values;
}

/** The DSA numbers p, q, g and y and the last day of an X.509 certificate, in DER or PEM. */
export function readCertificate(
  bytes: Uint8Array,
): { numbers: string[]; expiry: string } | undefined {
  try {
    const pem = PEM.exec(fileText(bytes));
    const [body] = valuesOf(valuesOf(pem ? asciiBytes(atob(pem[1].replace(/\s/g, ""))) : bytes)[0]);
    const [, , , validity, , keyInfo] = valuesOf(body).slice(body[0] === VERSION_TAG ? 1 : 0);
    const [algorithm, bits] = valuesOf(keyInfo);
    const [oid, parameters] = valuesOf(algorithm);
    const numbers = [...valuesOf(parameters), ...valuesOf(bits.subarray(1))].map(upperHex);
    const time = new TextDecoder().decode(valuesOf(validity)[1]);
    const century = time.length > 13 ? "" : time < "50" ? "20" : "19";
    const expiry = (century + time).slice(0, 8);
    const isSound = upperHex(oid) === DSA_OID && numbers.length === 4 && isDate(expiry);
    return isSound ? { numbers, expiry } : undefined;
  } catch {
    // A part is missing, so this is no certificate.
    return undefined;
  }
}
