const { expo } = require('../app.json');

// Config plugins and launcher icons apply only to native builds, which are made from the root.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  platforms: expo.platforms,
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { ...expo.web, favicon: require.resolve(`../${expo.web.favicon}`) },
  plugins: [],
  extra: { serverUrl: process.env.DEV_SERVER_URL },
};
