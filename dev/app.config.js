const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  web: { favicon: '../assets/icon.png' },
  plugins: [],
};
