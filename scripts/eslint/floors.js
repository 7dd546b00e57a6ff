const path = require("node:path");

/** From the bottom up. A folder imports from the floors below it, and from its own. */
const FLOORS = [
  ["geo", "units", "bytes", "jobs"],
  ["ui", "api", "platform"],
  ["map", "account", "transfers", "files", "settings"],
  ["weather", "charts", "tides", "routes", "position", "boat"],
  ["anchor", "startline", "routing", "instruments", "ais", "simulation"],
  ["home"],
  ["app", "cli", "server"],
];

const src = path.resolve(__dirname, "../../src");
const floorOf = (folder) => FLOORS.findIndex((floor) => floor.includes(folder));

/** Which folders of a floor each folder imports, from a quick scan of the sources. */
let neighbours;
function scanNeighbours() {
  const { readdirSync, readFileSync } = require("node:fs");
  const found = new Map(FLOORS.flat().map((folder) => [folder, new Set()]));
  for (const name of readdirSync(src, { recursive: true }).filter((n) => /\.tsx?$/.test(n))) {
    const [from] = name.split(path.sep);
    for (const [, to] of readFileSync(path.join(src, name), "utf8").matchAll(/"@\/(\w+)\//g)) {
      if (to !== from && floorOf(to) === floorOf(from)) found.get(from)?.add(to);
    }
  }
  return found;
}

function reaches(from, to, seen = new Set()) {
  neighbours ??= scanNeighbours();
  if (seen.has(from)) return false;
  seen.add(from);
  return [...neighbours.get(from)].some((next) => next === to || reaches(next, to, seen));
}

function faultOf(from, target) {
  if (target.startsWith(".")) {
    return /\.(json|bin|png|ttf|wav)$/.test(target) ? undefined : "Import source files through @/.";
  }
  const to = /^@\/([^/]+)/.exec(target)?.[1];
  if (!to || to === from || floorOf(to) < 0) return undefined;
  if (floorOf(to) > floorOf(from))
    return `${from}/ may not import ${to}/, which is on a higher floor.`;
  if (floorOf(to) === floorOf(from) && reaches(to, from))
    return `${from}/ and ${to}/ import each other.`;
  return undefined;
}

exports.FLOORS = FLOORS;
exports.floorsRule = {
  create(context) {
    const [from] = path.relative(src, context.filename).split(path.sep);
    if (floorOf(from) < 0) {
      const message = `Give ${from}/ a floor in scripts/eslint/floors.js.`;
      return { Program: (node) => context.report({ node, message }) };
    }
    const check = (node) => {
      const message = typeof node?.value === "string" && faultOf(from, node.value);
      if (message) context.report({ node, message });
    };
    return {
      "ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration": (node) =>
        check(node.source),
      "CallExpression[callee.name='require']": (node) => check(node.arguments[0]),
    };
  },
};
