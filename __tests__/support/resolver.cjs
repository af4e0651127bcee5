const resolve = require('react-native/jest/resolver');

// Picks the files that Metro picks.
const packageFilter = manifest =>
  typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) =>
  resolve(request, { ...options, packageFilter });
