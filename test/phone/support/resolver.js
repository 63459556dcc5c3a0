const reactNative = require('@react-native/jest-preset/jest/resolver');
const worklets = require('react-native-worklets/jest/resolver');
const importOnly = require('../../support/jestResolver');

const within = (outer, inner) => (request, options) =>
  outer(request, {
    ...options,
    defaultResolver: (name, changed) => inner(name, { ...changed, defaultResolver: options.defaultResolver }),
  });

module.exports = within(worklets, within(reactNative, importOnly));
