const { existsSync } = require("node:fs");
const { join } = require("node:path");

function ifPresent(name) {
  const path = join(__dirname, "..", name);
  return existsSync(path) ? path : undefined;
}

/** Finds Firebase's config file for each platform, if the team has added one. */
module.exports = { ios: ifPresent("GoogleService-Info.plist"), android: ifPresent("google-services.json") };
