// Gradle and Xcode take the fonts straight from src/assets/fonts, so no assets are linked here.
module.exports = {
  project: {ios: {automaticPodsInstallation: true}},
};
