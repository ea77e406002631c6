const { expo } = require('../app.json');

const iconPath = require.resolve('../assets/icon.png');

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: iconPath,
  android: { package: expo.android.package },
  // Config plugins affect native builds only, and this project runs in Expo Go or a browser.
  plugins: [],
  web: { output: 'single', favicon: iconPath },
};
