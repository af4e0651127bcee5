// Gradle does not watch this file: delete android/build after changing it.
module.exports = {
  dependencies: {
    // Its Android half is a stub that does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
