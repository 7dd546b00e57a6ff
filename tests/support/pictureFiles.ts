import { crc32, deflateSync } from "node:zlib";

/** 256 pixels square. Each row of `rows` is a zero, then its places in the palette. */
export function palettePng(palette: Uint8Array, rows: Uint8Array) {
  const chunk = (type, data) => {
    const whole = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
    whole.writeUInt32BE(data.length);
    whole.writeUInt32BE(crc32(whole.subarray(4, -4)), whole.length - 4);
    return whole;
  };
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    chunk("IHDR", Buffer.from("00000100000001000803000000", "hex")),
    chunk("PLTE", palette),
    chunk("IDAT", deflateSync(rows)),
    chunk("IEND", Buffer.alloc(0)),
  ]);
}

/** A grey square on WGS 84, from its north-west corner. The strips come compressed. */
export function writeGeoTiff({
  side,
  corner,
  pixelDeg,
  strips,
  stripRows = side,
  compression = 1,
}) {
  const [shorts, doubles] = [Uint16Array, Float64Array].map((type) => type.of.bind(type));
  const sizes = Uint32Array.from(strips, ({ length }) => length);
  let tagsAt = 8;
  const offsets = sizes.map((size) => (tagsAt += size) - size);
  // prettier-ignore
  const tags = Object.entries({
    256: shorts(side), 257: shorts(side), 258: shorts(8), 259: shorts(compression), 262: shorts(1),
    273: offsets, 277: shorts(1), 278: shorts(stripRows), 279: sizes,
    33550: doubles(pixelDeg, pixelDeg, 0), 33922: doubles(0, 0, 0, corner.lon, corner.lat, 0),
    34735: shorts(1, 1, 0, 2, 1024, 0, 1, 2, 2048, 0, 1, 4326),
  });
  const file = Buffer.concat([
    Buffer.from("II*\0    "),
    ...strips,
    Buffer.alloc(336 + 8 * strips.length),
  ]);
  file.writeUInt32LE(tagsAt, 4);
  let at = file.writeUInt16LE(tags.length, tagsAt);
  let far = at + 12 * tags.length + 4;
  for (const [tag, values] of tags) {
    const bytes = Buffer.from(values.buffer);
    file.writeUInt16LE(Number(tag), at);
    file.writeUInt16LE({ 2: 3, 4: 4, 8: 12 }[values.BYTES_PER_ELEMENT], at + 2);
    file.writeUInt32LE(values.length, at + 4);
    if (bytes.length <= 4) bytes.copy(file, at + 8);
    else {
      file.writeUInt32LE(far, at + 8);
      far += bytes.copy(file, far);
    }
    at += 12;
  }
  return file;
}
