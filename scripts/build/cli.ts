import { chmodSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import packageJson from "../../package.json";
import { writeNotices } from "./notices";
import { root } from "./tools";

/**
 * Bundles the `fairlead` command. It lands two folders deep, like src/cli/main.ts, so that paths
 * from `__dirname` to the package's root hold in both. Packages that load files of their own
 * cannot be bundled: they are the package's only `dependencies`.
 */
export async function buildCli(): Promise<void> {
  const outfile = path.join(root, packageJson.bin.fairlead);
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: ["src/cli/main.ts"],
    outfile,
    bundle: true,
    metafile: true,
    platform: "node",
    target: "node20",
    external: Object.keys(packageJson.dependencies),
    define: { "import.meta.env": "undefined" },
    banner: { js: "#!/usr/bin/env node" },
    logLevel: "warning",
  });
  chmodSync(outfile, 0o755);
  writeNotices(path.dirname(outfile), Object.keys(metafile.inputs));
}
