import { createHash } from "node:crypto";
import { readFile, rm, stat } from "node:fs/promises";

import { InputError, messageOf } from "@/bytes/errors";
import { scaleAtZoom } from "@/map/camera";
import type { HarbourCharts, Listing, SourceContext } from "@/server/harbours/harbourCharts";
import { type TileLocator, wmsLocator, xyzLocator } from "@/server/harbours/sources/tilesAddress";
import { fetchPicture, pacer } from "@/server/harbours/sources/tilesFetch";
import { countTiles } from "@/server/harbours/sources/tilesGrid";
import {
  type HarbourList,
  type ListedHarbour,
  readHarbourList,
  type TileService,
} from "@/server/harbours/sources/tilesList";
import { packTiles } from "@/server/harbours/sources/tilesPack";
import { capabilitiesAddress, wmtsLocator } from "@/server/harbours/sources/tilesWmts";
import { type Ask, upstream, type UpstreamSettings } from "@/server/harbours/upstream";

export interface TileSettings extends UpstreamSettings {
  /** The operator's list of harbours. */
  listFile: string;
  /** For one harbour, over all its zooms. */
  mostTiles?: number;
  /** For all harbours together. */
  requestsPerSecond?: number;
}

const MOST_TILE_BYTES = 4 * 2 ** 20;
const MOST_CAPABILITIES_BYTES = 32 * 2 ** 20;

/** Harbours cut from an XYZ, WMTS or WMS service, each packed as MBTiles. */
export function tileCharts(settings: TileSettings, { log }: SourceContext): HarbourCharts {
  const { url, listFile, mostTiles = 1000, requestsPerSecond = 4 } = settings;
  const source = upstream(settings);
  const pace = pacer(requestsPerSecond);
  let held: { stamp: string; list: HarbourList; listings: Listing[] } | undefined;
  let lastFault = "";

  const excessOf = (harbour: ListedHarbour) =>
    countTiles(harbour) > mostTiles &&
    `${harbour.name} takes ${countTiles(harbour)} tiles, and this server's limit is ${mostTiles}.`;

  /** Follows the file's changes. An edit that breaks it leaves the last good list in use. */
  async function current() {
    try {
      const { mtimeMs, size } = await stat(listFile);
      const stamp = `${mtimeMs} ${size}`;
      if (held?.stamp === stamp) return held;
      const list = readHarbourList(await readFile(listFile));
      for (const excess of list.harbours.map(excessOf)) if (excess) log.warn(excess);
      lastFault = "";
      held = { stamp, list, listings: list.harbours.map((each) => listingOf(each, list, url)) };
    } catch (error) {
      if (lastFault !== messageOf(error)) log.warn((lastFault = messageOf(error)));
      if (!held) throw error;
    }
    return held;
  }

  async function locatorOf(service: TileService, ask: Ask): Promise<TileLocator> {
    if (service.protocol === "xyz") return xyzLocator(url);
    if (service.protocol === "wms") return wmsLocator(url, service);
    const { body } = await source.bytes(capabilitiesAddress(url), {
      ...ask,
      mostBytes: MOST_CAPABILITIES_BYTES,
    });
    return wmtsLocator(url, service, new TextDecoder().decode(body));
  }

  return {
    list: async () => (await current()).listings,
    describe: async (id) => (await current()).listings.find((each) => each.id === id),

    async deliver(id, { to, signal }) {
      const { service, harbours, attribution, licence, editionDate } = (await current()).list;
      const harbour = harbours.find((each) => each.id === id);
      if (!harbour) throw new InputError("The chart source has no such harbour.");
      const excess = excessOf(harbour);
      if (excess) throw new InputError(excess);

      const ask = { signal, pace, mostBytes: MOST_TILE_BYTES };
      const locate = await locatorOf(service, ask);
      const credits = { attribution, licence, version: harbour.editionDate ?? editionDate };
      await rm(to, { force: true });
      await packTiles(to, harbour, credits, async (tile) => {
        const address = locate(tile);
        return address ? fetchPicture(source, address, tile, ask) : null;
      });
      return { fileName: `${id}.mbtiles` };
    },
  };
}

function listingOf(harbour: ListedHarbour, list: HarbourList, url: string): Listing {
  const { id, name, country = null, bounds, maxZoom, editionDate = list.editionDate } = harbour;
  const { service, attribution, licence } = list;
  const recipe = JSON.stringify([url, service, harbour, attribution, licence, editionDate]);
  return {
    id,
    name,
    country,
    bbox: bounds,
    scale: Math.round(scaleAtZoom((bounds[0] + bounds[2]) / 2, maxZoom)),
    editionDate,
    sizeBytes: null,
    format: "mbtiles",
    attribution,
    licence,
    revision: createHash("sha256").update(recipe).digest("hex"),
  };
}
