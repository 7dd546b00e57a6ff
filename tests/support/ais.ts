import { sentence } from "@tests/support/nmea";

/** Armours [value, width] pairs. */
export function payloadOf(fields) {
  const bits = fields
    .map(([value, width]) =>
      BigInt.asUintN(width, BigInt(Math.round(value)))
        .toString(2)
        .padStart(width, "0"),
    )
    .join("");
  const codes = bits.match(/.{1,6}/g).map((six) => parseInt(six.padEnd(6, "0"), 2));
  return String.fromCharCode(...codes.map((code) => code + (code < 40 ? 48 : 56)));
}

export const textFields = (text) => [...text].map((letter) => [letter.charCodeAt(0) & 63, 6]);

export function positionPayload({
  mmsi,
  lat,
  lon,
  sogKn = 0,
  cogDeg = 0,
  headingDeg = 511,
  status = 0,
}) {
  return payloadOf([
    [1, 6],
    [0, 2],
    [mmsi, 30],
    [status, 4],
    [128, 8],
    [sogKn * 10, 10],
    [0, 1],
    [lon * 6e5, 28],
    [lat * 6e5, 27],
    [cogDeg * 10, 12],
    [headingDeg, 9],
    [0, 31],
  ]);
}

export const namePayload = (mmsi, name) =>
  payloadOf([[24, 6], [0, 2], [mmsi, 30], [0, 2], ...textFields(name.padEnd(20, "@"))]);
export const vdmFields = (payload, address = "AIVDM") => [address, "1", "1", "", "A", payload, "0"];
export const vdm = (payload) => sentence(vdmFields(payload).join(","));
