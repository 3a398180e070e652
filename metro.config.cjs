const { getDefaultConfig } = require('expo/metro-config');
const { withStyles } = require('./plugins/withStyles.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.minifierPath = require.resolve('./plugins/minifyFinalModule.cjs');
// Skips Metro's slow renaming of each module's parameters, which that minifier does as well.
config.transformer.optimizationSizeLimit = 0;

module.exports = withStyles(config);
