import type { MessageFields } from "@/ais/report";

const ARMOURED = /^[0-W`-w]+$/;
/** The bits that a type must have to hold its position and motion, or its name. */
const LEAST_BITS: Record<number, number> = {
  1: 137,
  2: 137,
  3: 137,
  4: 134,
  5: 232,
  9: 128,
  14: 40,
  18: 133,
  19: 263,
  21: 219,
  24: 132,
  27: 94,
};

class Bits {
  readonly length: number;

  constructor(
    private readonly payload: string,
    fillBits: number,
  ) {
    this.length = payload.length * 6 - fillBits;
  }

  unsigned(start: number, width: number): number {
    let value = 0;
    for (let bit = start, end = start + width; bit < end;) {
      const code = this.payload.charCodeAt((bit / 6) | 0);
      const left = 6 - (bit % 6);
      const taken = left < end - bit ? left : end - bit;
      const six = code - (code > 87 ? 56 : 48);
      value = (value << taken) | ((six >> (left - taken)) & ((1 << taken) - 1));
      bit += taken;
    }
    return value;
  }

  signed(start: number, width: number): number {
    return (this.unsigned(start, width) << (32 - width)) >> (32 - width);
  }

  text(start: number, letters: number): string {
    const end = Math.min(start + letters * 6, this.length);
    let text = "";
    for (let bit = start; bit + 6 <= end; bit += 6) {
      const code = this.unsigned(bit, 6);
      text += String.fromCharCode(code < 32 ? code + 64 : code);
    }
    return text;
  }
}

const placeAt = (bits: Bits, start: number) => ({
  lon: bits.signed(start, 28) / 600_000,
  lat: bits.signed(start + 28, 27) / 600_000,
});

/** Classes A and B lay these out alike, from different starts. */
const motionAt = (bits: Bits, start: number, status?: number) => ({
  status,
  speed: bits.unsigned(start, 10) / 10,
  lon: bits.signed(start + 11, 28) / 600_000,
  lat: bits.signed(start + 39, 27) / 600_000,
  course: bits.unsigned(start + 66, 12) / 10,
  heading: bits.unsigned(start + 78, 9),
});

function bodyOf(type: number, bits: Bits): MessageFields {
  switch (type) {
    case 4:
      return placeAt(bits, 79);
    case 5:
      return {
        callsign: bits.text(70, 7),
        name: bits.text(112, 20),
        destination: bits.text(302, 20),
      };
    case 9:
      return { ...motionAt(bits, 50), speed: bits.unsigned(50, 10), heading: null };
    case 14:
      return { text: bits.text(40, 161) };
    case 18:
      return motionAt(bits, 46);
    case 19:
      return { ...motionAt(bits, 46), name: bits.text(143, 20) };
    case 21:
      return { ...placeAt(bits, 164), name: bits.text(43, 20) + bits.text(272, 14) };
    case 24:
      return (
        [{ name: bits.text(40, 20) }, { callsign: bits.text(90, 7) }][bits.unsigned(38, 2)] ?? {}
      );
    case 27:
      return {
        status: bits.unsigned(40, 4),
        lon: bits.signed(44, 18) / 600,
        lat: bits.signed(62, 17) / 600,
        speed: bits.unsigned(79, 6),
        course: bits.unsigned(85, 9),
      };
    default:
      return motionAt(bits, 50, bits.unsigned(38, 4));
  }
}

/** Unpacks a whole message (ITU-R M.1371). Null if it is damaged, cut short or of another type. */
export function unpackPayload(payload: string, fillBits: number): MessageFields | null {
  if (!ARMOURED.test(payload)) return null;
  const bits = new Bits(payload, fillBits);
  const type = bits.unsigned(0, 6);
  if (!(bits.length >= LEAST_BITS[type])) return null;
  const fields = bodyOf(type, bits);
  fields.type = type;
  fields.mmsi = bits.unsigned(8, 30);
  return fields;
}
