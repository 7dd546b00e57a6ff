import Pbf from "pbf";

export const zigzag = (n) => (n << 1) ^ (n >> 31);

/** A feature's type and commands. `type` is 1 for a point, 2 for a line and 3 for a ring. */
export function outline(type: number, points: number[][]) {
  const [first, ...rest] = points.map((point, i) =>
    [0, 1].map((k) => zigzag(Math.round(point[k]) - Math.round(points[i - 1]?.[k] ?? 0))),
  );
  const lines = rest.length > 0 ? [2 + 8 * rest.length, ...rest.flat()] : [];
  return [type, [9, ...first, ...lines, ...(type === 3 ? [15] : [])]];
}

/** Each feature is its layer, outline and properties. Numbers are 32-bit floats. */
export function vectorTile(features, extent: number) {
  const pbf = new Pbf();
  const message = (tag, write) => pbf.writeMessage(tag, write, null);
  for (const name of new Set(features.map(([layer]) => layer))) {
    message(3, () => {
      pbf.writeStringField(1, name);
      let tags = 0;
      for (const [, [type, geometry], properties = {}] of features.filter(
        ([layer]) => layer === name,
      )) {
        message(2, () => {
          pbf.writePackedVarint(
            2,
            Object.keys(properties).flatMap(() => [tags, tags++]),
          );
          pbf.writeVarintField(3, type);
          pbf.writePackedVarint(4, geometry);
        });
        for (const [key, value] of Object.entries(properties)) {
          pbf.writeStringField(3, key);
          message(4, () =>
            typeof value === "string"
              ? pbf.writeStringField(1, value)
              : pbf.writeFloatField(2, value),
          );
        }
      }
      pbf.writeVarintField(5, extent);
    });
  }
  return pbf.finish();
}
