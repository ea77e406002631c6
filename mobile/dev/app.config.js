const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  // Config plugins affect native builds only, and this project runs in Expo Go or a browser.
  plugins: [],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
