// Android's map needs a Google key, which stays out of the repository. Without one, tracks are drawn as outlines.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

module.exports = ({ config }) => ({
  ...config,
  plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
});
