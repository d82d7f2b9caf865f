module.exports = {
  dependencies: {
    // On an iPhone it reaches only accessories that Apple has licensed, and crashes at start-up unless one is named.
    'react-native-bluetooth-classic': { platforms: { ios: null } },
  },
};
