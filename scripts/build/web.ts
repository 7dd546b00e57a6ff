import * as fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { isHashedName, webFolder } from "@/server/launcher/folders";
import { writeWebStatic } from "../webStatic";
import { writeNotices } from "./notices";
import { filesUnder, fingerprint, root, runNode } from "./tools";

const STAMP = "build-id.txt";
const WORKER = "service-worker.js";
const COMPRESSIBLE = /\.(js|mjs|css|wasm|ttf)$/;
/** Shipped beside Metro's bundles. */
const UNBUNDLED = ["node_modules/canvaskit-wasm", "node_modules/@sqlite.org/sqlite-wasm"];
const INPUTS = [
  ...fs
    .readdirSync(path.join(root, "src"))
    .map((name) => `src/${name}`)
    .filter((name) => name !== "src/cli"),
  ...["assets", "generated", "public", "scripts/build", "scripts/webStatic.ts", "index.web.ts"],
  ...["app.config.ts", "babel.config.js", "metro.config.js", "package-lock.json"],
];

/** Exports the web app, unless the one in place was made from the same sources. */
export async function buildWeb(): Promise<void> {
  const target = webFolder();
  const id = fingerprint(INPUTS);
  const stamp = path.join(target, STAMP);
  if (fs.existsSync(stamp)) {
    if (fs.readFileSync(stamp, "utf8") === id) return;
  } else if (fs.existsSync(target) && fs.readdirSync(target).length > 0) {
    throw new Error(`${target} holds files that are not a web build, so it was left alone.`);
  }

  console.log("Building the web app…");
  // Expo exports only inside the project, and a failed build must leave the last one standing.
  fs.mkdirSync(path.join(root, ".cache"), { recursive: true });
  const draft = fs.mkdtempSync(path.join(root, ".cache/web-"));
  try {
    const cli = require.resolve("expo/bin/cli");
    await runNode([cli, "export", "--platform=web", "--source-maps", `--output-dir=${draft}`]);
    fs.rmSync(path.join(draft, "metadata.json"), { force: true });
    await writeWebStatic(draft);
    writeNotices(draft, [...takeSourceMaps(draft), ...UNBUNDLED]);
    addServiceWorker(draft, id);
    await compress(draft);
    fs.writeFileSync(path.join(draft, STAMP), id);
    fs.rmSync(target, { recursive: true, force: true });
    fs.cpSync(draft, target, { recursive: true });
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
}

/** Removes the source maps, which are made only to learn which files went into the bundles. */
function takeSourceMaps(folder: string): string[] {
  const maps = filesUnder(folder).filter((name) => name.endsWith(".js.map"));
  return maps.flatMap((name) => {
    const [map, script] = [name, name.slice(0, -4)].map((each) => path.join(folder, each));
    const sources = sourcesOf(JSON.parse(fs.readFileSync(map, "utf8")));
    fs.rmSync(map);
    const code = fs.readFileSync(script, "utf8");
    fs.writeFileSync(script, code.replace(/^\/\/# (sourceMappingURL|debugId)=.*$/gm, ""));
    return sources;
  });
}

type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function sourcesOf(map: SourceMap): string[] {
  return "sections" in map ? map.sections.flatMap((part) => sourcesOf(part.map)) : map.sources;
}

/** Only an exported app gets one: under the development server it would serve stale code. */
function addServiceWorker(folder: string, id: string): void {
  const page = path.join(folder, "index.html");
  // Late, so that filling the cache does not compete with the first picture. A link that drops
  // meanwhile would leave no offline copy, so its return tries again.
  const register = `<script>
    for (const event of ["load", "online"]) addEventListener(event, () => setTimeout(
      () => navigator.serviceWorker?.register("/${WORKER}").catch(console.warn), 2000));
  </script>`;
  fs.writeFileSync(page, fs.readFileSync(page, "utf8").replace("</body>", `${register}</body>`));

  const paths = filesUnder(folder).map((name) => encodeURI(`/${name}`));
  const build = {
    id,
    hashed: paths.filter(isHashedName),
    named: paths.filter((name) => !isHashedName(name)),
  };
  const code = fs.readFileSync(path.join(__dirname, "serviceWorker.js"), "utf8");
  fs.writeFileSync(path.join(folder, WORKER), `const BUILD = ${JSON.stringify(build)};\n${code}`);
}

/** Once here, instead of on every request. */
async function compress(folder: string): Promise<void> {
  const files = filesUnder(folder).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    files.map(async (name) => {
      const file = path.join(folder, name);
      fs.writeFileSync(`${file}.gz`, await promisify(gzip)(fs.readFileSync(file), { level: 4 }));
    }),
  );
}
