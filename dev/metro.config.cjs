const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { createProxyMiddleware } = require('http-proxy-middleware');
const { withStyles } = require('../plugins/withStyles.cjs');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// The portal and the API share an origin in production. The proxy keeps that true here.
const proxyApiRequest = createProxyMiddleware({
  target: process.env.DEV_API_URL,
  pathFilter: ['/api/', '/privacy', '/account-deletion'],
});
config.server.enhanceMiddleware = (serveMetroRequest) => (request, response, next) =>
  proxyApiRequest(request, response, () => serveMetroRequest(request, response, next));

module.exports = withStyles(config);
