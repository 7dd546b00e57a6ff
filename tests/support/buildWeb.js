const { execFileSync } = require("node:child_process");
const { chromiumPath } = require("./chromium");

/** Brings the web build up to date, once, and only when a browser test is going to run. */
module.exports = (_config, { rootDir }) => {
  if (!chromiumPath || process.env.FAIRLEAD_NO_BUILD) return;
  const args = ["--import=tsx", "scripts/build/main.ts", "web"];
  execFileSync(process.execPath, args, { cwd: rootDir, stdio: "inherit" });
};
