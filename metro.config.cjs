const { getDefaultConfig } = require('expo/metro-config');
const { withStyles } = require('./plugins/withStyles.cjs');

module.exports = withStyles(getDefaultConfig(__dirname));
