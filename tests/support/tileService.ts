import { mkdtempSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import sqlite from "node-sqlite3-wasm";

import { storagePath } from "@/platform/nodeStorage";

const EDGE_M = 20037508.3427892;
const scratch = (name) => path.join(mkdtempSync(storagePath("tiles-")), name);

/** The tiles of an MBTiles file, by "z/x/y" with rows from the north. */
export function tilesIn(file) {
  const copy = scratch("copy.mbtiles");
  writeFileSync(copy, readFileSync(file));
  const database = new sqlite.Database(copy);
  const rows = database.all(`SELECT tile_data AS data,
    zoom_level || '/' || tile_column || '/' || ((1 << zoom_level) - 1 - tile_row) AS key FROM tiles`);
  database.close();
  return new Map(rows.map(({ key, data }) => [key, Buffer.from(data)]));
}

export function writeList(list, file = scratch("harbours.json")) {
  const usual = { attribution: "NOAA", licence: "Public domain", editionDate: "2024-05-01" };
  writeFileSync(file, JSON.stringify({ service: { protocol: "xyz" }, ...usual, ...list }));
  return file;
}

/** Its matrices are numbered from zoom 10, and a grid in degrees is listed first. */
export function capabilities({ resource = "", corner = `${-EDGE_M} ${EDGE_M}` } = {}) {
  const set = (name, crs, topLeft) => `<TileMatrixSet><ows:Identifier>${name}</ows:Identifier>
    <ows:SupportedCRS>urn:ogc:def:crs:EPSG::${crs}</ows:SupportedCRS>
    ${[0, 1, 2, 3, 4, 5, 6]
      .map(
        (i) => `<TileMatrix><ows:Identifier>0${i}</ows:Identifier>
        <ScaleDenominator>${545978.7734655447 / 2 ** i}</ScaleDenominator>
        <TopLeftCorner>${topLeft}</TopLeftCorner>
        <TileWidth>256</TileWidth><TileHeight>256</TileHeight></TileMatrix>`,
      )
      .join("")}</TileMatrixSet>`;
  return `<?xml version="1.0"?><Capabilities xmlns:ows="http://www.opengis.net/ows/1.1"><Contents>
    <Layer><ows:Identifier>charts</ows:Identifier><Format>image/png</Format>
    <Style isDefault="true"><ows:Identifier>day</ows:Identifier></Style>
    <TileMatrixSetLink><TileMatrixSet>degrees</TileMatrixSet></TileMatrixSetLink>
    <TileMatrixSetLink><TileMatrixSet>metres</TileMatrixSet></TileMatrixSetLink>
    ${resource && `<ResourceURL format="image/png" resourceType="tile" template="${resource}"/>`}
    </Layer>${set("degrees", 4326, "90 -180")}${set("metres", 3857, corner)}</Contents></Capabilities>`;
}

/** An `answer` for `harbourSource` that serves `tiles` in every protocol. */
export const tileAnswers = (tiles) => (url) => {
  const [, protocol, ...parts] = url.pathname.replace(/\.png$/, "").split("/");
  const asked = Object.fromEntries(url.searchParams);
  const tile = (...key) => {
    const body = tiles.get(key.join("/"));
    return body && { body, type: "image/png" };
  };
  const wmts = (style, set, matrix, row, column) =>
    style === "day" && set === "metres" && tile(Number(matrix) + 10, column, row);

  if (protocol === "xyz") return tile(...parts);
  if (protocol === "tms") return tile(parts[0], parts[1], 2 ** parts[0] - 1 - parts[2]);
  if (url.pathname === "/rest/WMTSCapabilities.xml") {
    const path = "rest/{Style}/{TileMatrixSet}/{TileMatrix}/{TileRow}/{TileCol}.png";
    return { body: capabilities({ resource: `${url.origin}/${path}` }) };
  }
  if (protocol === "rest") return wmts(...parts);
  if (asked.REQUEST === "GetCapabilities") return { body: capabilities() };
  if (asked.REQUEST === "GetTile") {
    return wmts(asked.STYLE, asked.TILEMATRIXSET, asked.TILEMATRIX, asked.TILEROW, asked.TILECOL);
  }
  if (
    asked.REQUEST === "GetMap" &&
    asked[asked.VERSION === "1.3.0" ? "CRS" : "SRS"] === "EPSG:3857"
  ) {
    const [west, south, east, north] = asked.BBOX.split(",").map(Number);
    const side = east - west;
    const key = [
      Math.log2((2 * EDGE_M) / (north - south)),
      (west + EDGE_M) / side,
      (EDGE_M - north) / side,
    ];
    return tile(...key.map((each) => Number(each.toFixed(4))));
  }
};

/** Each way of reaching `tileAnswers`: a name, the path, and the list's `service`. */
export const PROTOCOLS = [
  ["XYZ", "/xyz/{z}/{x}/{y}.png", { protocol: "xyz" }],
  ["XYZ from the south", "/tms/{z}/{x}/{-y}.png", { protocol: "xyz" }],
  ["WMTS by query", "/wmts", { protocol: "wmts", layer: "charts" }],
  ["WMTS by path", "/rest/WMTSCapabilities.xml", { protocol: "wmts", layer: "charts" }],
  ["WMS 1.3.0", "/wms", { protocol: "wms", layers: "charts" }],
  ["WMS 1.1.1", "/wms", { protocol: "wms", layers: "charts", version: "1.1.1" }],
];
