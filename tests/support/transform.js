const { transformSync } = require("esbuild");

/** Strips types for tests that run on plain Node, many times faster than Babel. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: "ts",
      format: "cjs",
      target: "node20",
      sourcemap: "inline",
      supported: { "dynamic-import": false },
    }),
};
