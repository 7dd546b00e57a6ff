import { chmodSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { build, type Plugin } from "esbuild";
import packageJson from "../../package.json";
import { writeNotices } from "./notices";
import { root } from "./tools";

/** What the source and its CommonJS packages expect, and an ES module lacks. */
const COMMON_JS_NAMES = `#!/usr/bin/env node
import { createRequire as requireFrom } from "node:module";
const require = requireFrom(import.meta.url), __dirname = import.meta.dirname;`;

/** Half of zod is its messages in other languages, which `z` keeps a bundler from dropping. */
const englishZod: Plugin = {
  name: "english-zod",
  setup(bundler) {
    bundler.onLoad({ filter: /zod[\\/]v4[\\/]locales[\\/]index\.js$/ }, () => ({
      contents: 'export { default as en } from "./en.js";',
    }));
  },
};

/**
 * Bundles the `fairlead` command, split at each `import()` so that a command reads only its own
 * code. It lands two folders deep, like src/cli/main.ts, so that paths from `__dirname` to the
 * package's root hold in both. Packages that load files of their own cannot be bundled: they are
 * the package's only `dependencies`.
 */
export async function buildCli(): Promise<void> {
  const main = path.join(root, packageJson.bin.fairlead);
  const outdir = path.dirname(main);
  rmSync(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: ["src/cli/main.ts"],
    outdir,
    bundle: true,
    splitting: true,
    format: "esm",
    metafile: true,
    platform: "node",
    target: "node20",
    external: Object.keys(packageJson.dependencies),
    define: { "import.meta.env": "undefined" },
    banner: { js: COMMON_JS_NAMES },
    plugins: [englishZod],
    logLevel: "warning",
  });
  writeFileSync(path.join(outdir, "package.json"), JSON.stringify({ type: "module" }));
  chmodSync(main, 0o755);
  writeNotices(outdir, Object.keys(metafile.inputs));
}
