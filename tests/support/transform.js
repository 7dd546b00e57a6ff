const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const { transformSync, version } = require("esbuild");

const self = version + readFileSync(__filename, "utf8");
const IS_MODULE = /^\s*(import[\s{*"']|export[\s{*])|[;}]export\s?[{*]/m;

/**
 * Strips types for tests that run on plain Node, many times faster than Babel, and turns packages
 * that ship only ES modules into CommonJS.
 */
module.exports = {
  getCacheKey: (source, file) =>
    createHash("sha1")
      .update(self + file)
      .update(source)
      .digest("hex"),
  process(source, sourcefile) {
    const loader = /\.(tsx?)$/.exec(sourcefile)?.[1] ?? "js";
    // PGlite's CommonJS build calls import(), which Jest's sandbox lacks.
    if (sourcefile.endsWith(".cjs")) {
      const code = source.replace(/\bimport\(/g, "importByRequire(");
      return { code: `${code}\nasync function importByRequire(name) { return require(name); }` };
    }
    if (loader === "js" && !IS_MODULE.test(source)) return { code: source };
    return transformSync(source, {
      sourcefile,
      loader,
      format: "cjs",
      target: "node20",
      jsx: "automatic",
      sourcemap: "inline",
      supported: { "dynamic-import": false },
    });
  },
};
