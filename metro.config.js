const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// An inlined require is a function call at every use, which would slow the core's inner loops.
const coreDirectory = path.join(__dirname, 'src', 'music');
const blockList = Object.fromEntries(
  readdirSync(coreDirectory, { recursive: true }).map((name) => [
    path.join(coreDirectory, name),
    true,
  ]),
);

// Other modules are evaluated on first use, so a launch skips the editor and its sheets.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
