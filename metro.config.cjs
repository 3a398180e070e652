const { getDefaultConfig } = require('expo/metro-config');
const { withStyles } = require('./plugins/withStyles.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.minifierPath = require.resolve('./plugins/minifyFinalModule.cjs');

module.exports = withStyles(config);
