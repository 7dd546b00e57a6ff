const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The base chart is a binary asset.
config.resolver.assetExts.push("bin");

// Builds write to these folders while Metro crawls the project.
const escaped = __dirname.replace(/[^\w]/g, "\\$&");
config.resolver.blockList = [config.resolver.blockList ?? []]
  .flat()
  .concat(new RegExp(`^${escaped}[\\\\/](\\.cache|dist)[\\\\/]`));

// The default is in the system's temporary folder, which is shared and gets emptied.
const CacheStore = config.cacheStores[0].constructor;
config.cacheStores = [new CacheStore({ root: path.join(__dirname, ".cache/metro") })];

module.exports = config;
