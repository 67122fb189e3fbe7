// A debug build requests `index` from Metro's project root, so this serves the dev entry.
module.exports = {
  ...require('@turnout/mobile/metro.config.cjs'),
  projectRoot: __dirname,
};
