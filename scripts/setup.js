// Installs the packages when they are missing or differ from the lockfile. It runs before
// anything is installed, so it is plain JavaScript with no imports beyond Node's own.
const { spawnSync } = require("node:child_process");
const { existsSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { undoGlobalLink } = require("./undoGlobalLink");

const root = path.resolve(__dirname, "..");
const json = (name) => JSON.parse(readFileSync(path.join(root, name), "utf8"));

function isInstalled() {
  const record = "node_modules/.package-lock.json";
  if (!existsSync(path.join(root, record))) return false;
  const installed = json(record).packages;
  return Object.entries(json("package-lock.json").packages).every(
    ([name, { version, optional }]) => !name || optional || installed[name]?.version === version,
  );
}

undoGlobalLink(root, json("package.json").name);
if (!isInstalled()) {
  console.log("Installing packages…");
  // `npm ci` would throw away what is already there.
  const verb = existsSync(path.join(root, "node_modules")) ? "install --no-save" : "ci";
  // The flags override what an outer `npm install --global` or `--omit=dev` passes down.
  const command = `npm ${verb} --global=false --include=dev --ignore-scripts --loglevel=error`;
  process.exitCode = spawnSync(command, { cwd: root, stdio: "inherit", shell: true }).status ?? 1;
}
