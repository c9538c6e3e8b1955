const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const SERVER_DIRECTORY = path.resolve(__dirname, "../server");

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("pmtiles");
  config.resolver.sourceExts.push("sql");
  config.resolver.blockList.push(new RegExp(`^${SERVER_DIRECTORY.replace(/\W/g, "\\$&")}`));
  return config;
}

module.exports = { createMetroConfig };
