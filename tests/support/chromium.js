const { existsSync } = require("node:fs");
const path = require("node:path");

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const onPath = (process.env.PATH ?? "")
  .split(path.delimiter)
  .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
const onMac = "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome";

/** The browser that the tests drive, if there is one. FAIRLEAD_CHROMIUM names another. */
exports.chromiumPath = process.env.FAIRLEAD_CHROMIUM || [...onPath, onMac].find(existsSync);
