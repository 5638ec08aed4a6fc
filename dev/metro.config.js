const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withUniwindConfig } = require('uniwind/metro')

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.dirname(__dirname)]

module.exports = withUniwindConfig(config, {
  // Uniwind resolves this from the working directory, which is the project's root.
  cssEntryFile: './dev/page/page.css',
})
