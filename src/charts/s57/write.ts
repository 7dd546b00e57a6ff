import { attributeCode, classCode } from "@/charts/s57/catalogue";

/** A tag and its bytes, without the terminator. */
export type Field = [string, number[]];
export type LonLat = number[];
type Values = Record<string, string | number>;

export const u16 = (value: number) => [value & 255, (value >> 8) & 255];
export const u32 = (value: number) => [...u16(value), ...u16(value >> 16)];
export const chars = (text: string) => [...text].map((letter) => letter.charCodeAt(0));
const padded = (value: number, width: number) => String(value).padStart(width, "0");

function record(fields: Field[], kind = "D"): number[] {
  let directory = "";
  let area: number[] = [];
  for (const [tag, bytes] of fields) {
    directory += tag + padded(bytes.length + 1, 6) + padded(area.length, 6);
    area = area.concat(bytes, 0x1e);
  }
  const start = 25 + directory.length;
  const length = start + area.length > 99_999 ? 0 : start + area.length;
  return chars(
    `${padded(length, 5)} ${kind}     ${padded(start, 5)}   6604${directory}\x1e`,
  ).concat(area);
}

export function iso8211(records: Field[][]): Uint8Array {
  const description = record([["0000", chars("S-57")]], "L");
  return Uint8Array.from(description.concat(...records.map((fields) => record(fields))));
}

export function attributeField(tag: string, values: Values): Field {
  const encode = (text: string) => (tag === "NATF" ? chars(text).flatMap(u16) : chars(text));
  const pairs = Object.entries(values).map(([name, value]) => [
    ...u16(attributeCode(name) ?? Number(name.slice(1))),
    ...encode(`${value}\x1f`),
  ]);
  return [tag, pairs.flat()];
}

export function coordinateField(points: LonLat[]): Field {
  const rows = points.map(([lon, lat, depth]) => [
    lat * 1e6,
    lon * 1e6,
    ...(depth === undefined ? [] : [depth * 10]),
  ]);
  return [points[0]?.length === 3 ? "SG3D" : "SG2D", rows.flat().map(Math.round).flatMap(u32)];
}

/** `instruction` 1 inserts, 2 deletes and 3 modifies. */
export function vectorId(kind: number, id: number, version = 1, instruction = 1): Field {
  return ["VRID", [kind, ...u32(id), ...u16(version), instruction]];
}

export function featureId(
  id: number,
  name: string,
  primitive: number,
  version = 1,
  instruction = 1,
): Field {
  const code = classCode(name) ?? Number(name.slice(1));
  const group = primitive === 3 && /^(DEPARE|DRGARE|LNDARE|UNSARE)$/.test(name) ? 1 : 2;
  return ["FRID", [100, ...u32(id), primitive, group, ...u16(code), ...u16(version), instruction]];
}

export interface Header {
  name?: string;
  edition?: number;
  update?: number;
  isUpdate?: boolean;
  date?: string;
  scale?: number;
}

/** A base or update file round the given records. National text is UCS-2. */
export function s57File(records: Field[][], header: Header = {}): Uint8Array {
  const { name = "XX5TEST1", edition = 1, update = 0, date = "20260101", scale = 20_000 } = header;
  const { isUpdate = update > 0 } = header;
  const text = `${name}.${padded(isUpdate ? update : 0, 3)}\x1f${edition}\x1f${update}\x1f${date}${date}03.1`;
  const identity: Field[] = [
    ["DSID", [10, ...u32(1), isUpdate ? 2 : 1, 5, ...chars(text)]],
    ["DSSI", [2, 1, 2, ...[0, 0, records.length, 0, 0, 0, 0, 0].flatMap(u32)]],
  ];
  const parameters: Field = [
    "DSPM",
    [20, ...u32(1), 2, 16, 12, ...u32(scale), 1, 1, 1, 1, ...u32(1e6), ...u32(10), 0x1f],
  ];
  return iso8211([identity, ...(isUpdate ? [] : [[parameters]]), ...records]);
}

/** Give one geometry. Points are longitude and latitude, and for soundings depth. */
export interface Drawn {
  class: string;
  attributes?: Values;
  national?: Values;
  point?: LonLat;
  soundings?: LonLat[];
  line?: LonLat[];
  /** Each without its closing point. */
  rings?: LonLat[][];
}

/** A cell of the given features. Feature n, from 1, is record n, and so is the nth edge. */
export function writeCell(features: Drawn[], header?: Header): Uint8Array {
  const vectors: Field[][] = [];
  let [nodes, edges] = [0, 0];
  const node = (kind: number, points: LonLat[]) => {
    vectors.push([vectorId(kind, ++nodes), coordinateField(points)]);
    return [kind, ...u32(nodes)];
  };
  const edge = (points: LonLat[], usage: number) => {
    const ends = [points[0], points[points.length - 1]].map((end, at) => [
      ...node(120, [end]),
      255,
      255,
      at + 1,
      255,
    ]);
    vectors.push([
      vectorId(130, ++edges),
      ["VRPT", ends.flat()],
      coordinateField(points.slice(1, -1)),
    ]);
    return [130, ...u32(edges), 1, usage, 255];
  };
  const records = features.map(
    (
      { class: name, attributes = {}, national = {}, point, soundings, line, rings },
      at,
    ): Field[] => [
      featureId(at + 1, name, rings ? 3 : line ? 2 : 1),
      ["FOID", [...u16(1), ...u32(at + 1), ...u16(1)]],
      attributeField("ATTF", attributes),
      attributeField("NATF", national),
      [
        "FSPT",
        rings?.flatMap((ring, hole) => edge([...ring, ring[0]], hole ? 2 : 1)) ??
          (line ? edge(line, 255) : [...node(110, soundings ?? [point ?? [0, 0]]), 255, 255, 255]),
      ],
    ],
  );
  return s57File([...vectors, ...records], header);
}

/** A clockwise ring. */
export function boxRing(west: number, south: number, east: number, north: number): LonLat[] {
  return [
    [west, south],
    [west, north],
    [east, north],
    [east, south],
  ];
}
