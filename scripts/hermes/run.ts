import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { build } from "esbuild";

const root = path.resolve(__dirname, "../..");
const BIN_FOLDERS: Partial<Record<NodeJS.Platform, string>> = { darwin: "osx", win32: "win64" };
const hermes = path.join(
  root,
  `node_modules/hermes-engine-cli/${BIN_FOLDERS[process.platform] ?? "linux64"}-bin/hermes`,
);

/**
 * Runs a module on Hermes, the phone's engine: calls its default export with `input`, which
 * travels as JSON, and throws unless that finishes well. Imports resolve from the project's root.
 */
export async function runOnHermes(source: string, input: unknown = null): Promise<void> {
  const folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-hermes-"));
  const file = path.join(folder, "program.js");
  const doneMark = "__finished__";
  try {
    const start = `
      Promise.resolve(${JSON.stringify(input)}).then(program.default).then(
        function () { print("${doneMark}"); },
        function (error) { print(error && error.stack || error); });`;
    writeFileSync(file, `${await compile(source)}\n${start}`);
    const run = spawnSync(hermes, ["-O", "-w", "-gc-max-heap=2G", file], { encoding: "utf8" });
    if (run.error) throw run.error;
    process.stdout.write(run.stdout.replace(new RegExp(`${doneMark}\r?\n`), ""));
    process.stderr.write(run.stderr.slice(0, 2000));
    // Hermes exits with 0 after a rejected or forgotten promise.
    if (run.status !== 0 || !run.stdout.includes(doneMark)) throw new Error("Failed on Hermes");
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Bundles, then lowers the syntax as Metro does for this version of Hermes. */
async function compile(source: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: `import "./scripts/hermes/shims";\n${source}`, resolveDir: root },
    absWorkingDir: root,
    bundle: true,
    write: false,
    format: "iife",
    globalName: "program",
    platform: "browser",
    conditions: ["react-native"],
    target: "es2022",
    define: {
      __DEV__: "false",
      "process.env.NODE_ENV": '"production"',
      "import.meta.env": "undefined",
    },
    logLevel: "silent",
  });
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- slow to load, and untyped
  return require("@babel/core").transformSync(outputFiles[0].text, {
    filename: path.join(root, "program.js"),
    cwd: root,
    configFile: false,
    babelrc: false,
    compact: false,
    sourceType: "script",
    caller: { name: "metro", platform: "ios", isDev: false },
    presets: [
      [
        "babel-preset-expo",
        {
          unstable_transformProfile: "hermes-v0",
          enableBabelRuntime: false,
          worklets: false,
          reanimated: false,
        },
      ],
    ],
  }).code;
}
