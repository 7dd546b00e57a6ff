// Searches for what S-63 forbids an app to store.
import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

/** The cells' keys in every usual spelling, and the marks of a plain cell, its zip and a picture. */
export function tracesOf(cells) {
  const keys = cells.flatMap(({ cellKey1, cellKey2 }) => [cellKey1, cellKey2]);
  return [
    ...keys.flatMap((hex) => {
      const raw = Buffer.from(hex, "hex");
      return [raw, hex, hex.toLowerCase(), raw.join(), raw.toString("base64")];
    }),
    "DSID",
    "PK\x03\x04",
    Buffer.from("89504e47", "hex"),
    "JFIF",
    "WEBP",
    "iVBORw0KGgo",
  ];
}

const digestOf = (bytes) => createHash("sha256").update(bytes).digest("hex");

function shippedDigests() {
  const web = process.env.FAIRLEAD_WEB_DIR ?? path.resolve(__dirname, "../../dist/web");
  const files = readdirSync(web, { recursive: true })
    .map((name) => path.join(web, name))
    .filter((file) => statSync(file).isFile());
  return new Set(files.map((file) => digestOf(readFileSync(file))));
}

/** Runs in the page. Gives each item's name and its content in base64. */
async function readEverything() {
  const items = [];
  const add = async (name, content) => {
    const reader = new FileReader();
    reader.readAsDataURL(new Blob([content]));
    await new Promise((resolve) => (reader.onload = resolve));
    items.push([name, reader.result.split(",")[1] ?? ""]);
  };
  const addValue = async (name, value) => {
    const isBytes =
      value instanceof Blob || value instanceof ArrayBuffer || ArrayBuffer.isView(value);
    if (isBytes || typeof value !== "object") return add(name, value);
    const parts =
      value instanceof Map || value instanceof Set ? value.values() : Object.values(value ?? {});
    for (const part of parts) await addValue(name, part);
    await add(name, JSON.stringify(value));
  };
  const addFolder = async (name, folder) => {
    for await (const [child, handle] of folder.entries()) {
      if (handle.kind === "file") await add(`${name}/${child}`, await handle.getFile());
      else await addFolder(`${name}/${child}`, handle);
    }
  };
  const resultOf = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });

  await addFolder("OPFS", await navigator.storage.getDirectory());
  await add("localStorage", Object.entries(localStorage).join());
  await add("sessionStorage", Object.entries(sessionStorage).join());
  for (const { name } of await indexedDB.databases()) {
    const database = await resultOf(indexedDB.open(name));
    for (const store of database.objectStoreNames) {
      const values = await resultOf(database.transaction(store).objectStore(store).getAll());
      await addValue(`IndexedDB/${name}/${store}`, values);
    }
    database.close();
  }
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const request of await cache.keys()) {
      await add(`Cache ${request.url}`, await (await cache.match(request)).blob());
    }
  }
  return items;
}

/** All that the browser stores for the app, but for exact copies of the app's own files. */
export async function browserStorage({ page }) {
  const shipped = shippedDigests();
  return (await page.evaluate(readEverything))
    .map(([name, base64]) => ({ name, bytes: Buffer.from(base64, "base64") }))
    .filter(({ bytes }) => !shipped.has(digestOf(bytes)));
}
