import { encode } from "base64-arraybuffer";

import { apiFetch } from "@/api/client";
import { getHarbourPreview } from "@/api/harbours";
import { catalogueEntry } from "@/charts/harbour/catalogue";
import { harbourTables } from "@/charts/harbour/tables";
import { log } from "@/platform/log";

const MOST_KEPT = 200;
const TIMEOUT_MS = 60_000;
const PNG_IN_BASE64 = "iVBORw0KGg";

const asking = new Map<string, Promise<string | null>>();

/** A data URI. With no server it is the last one fetched, of any edition, or null. Never rejects. */
export function previewOf(id: string): Promise<string | null> {
  const preview = asking.get(id) ?? findPreview(id).finally(() => asking.delete(id));
  asking.set(id, preview);
  return preview;
}

async function findPreview(id: string): Promise<string | null> {
  const editionDate = catalogueEntry(id)?.editionDate ?? null;
  const [kept] = await harbourTables
    .query<{
      editionDate: string | null;
      uri: string;
    }>("SELECT editionDate, uri FROM harbour_previews WHERE id = ?", [id])
    .catch(() => []);
  if (kept && kept.editionDate === editionDate) return kept.uri;
  const uri = await fetchPreview(id).catch(() => null);
  if (!uri) return kept?.uri ?? null;
  await keep(id, editionDate, uri).catch((error) => log.warn("Could not keep a preview", error));
  return uri;
}

async function fetchPreview(id: string): Promise<string | null> {
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), TIMEOUT_MS);
  try {
    const options = { signal: stop.signal, timeoutMs: TIMEOUT_MS };
    const reply = await apiFetch(getHarbourPreview, { params: { id } }, options);
    const png = encode(await reply.arrayBuffer());
    // A marina's login page answers every address.
    return png.startsWith(PNG_IN_BASE64) ? `data:image/png;base64,${png}` : null;
  } finally {
    clearTimeout(timer);
  }
}

function keep(id: string, editionDate: string | null, uri: string): Promise<unknown> {
  return harbourTables.transaction(async (tx) => {
    await tx.query("REPLACE INTO harbour_previews VALUES (?, ?, ?)", [id, editionDate, uri]);
    await tx.query(
      `DELETE FROM harbour_previews WHERE rowid NOT IN
         (SELECT rowid FROM harbour_previews ORDER BY rowid DESC LIMIT ${MOST_KEPT})`,
    );
  });
}
